import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PresetName } from '../../constants/launcher';
import type { EntryDraft } from '../../types/launcher';

export type GuideName = 'widget' | 'homeScreen';

export interface OnboardingProgress {
  step: 'apps' | 'preset' | 'guide';
  entryDrafts: EntryDraft[];
  presetName: PresetName;
}

export interface Preferences {
  isGuideDone: Record<GuideName, boolean>;
  homeDesignId: string | null;
  onboarding: OnboardingProgress;
}

const initialState: Preferences = {
  isGuideDone: { widget: false, homeScreen: false },
  homeDesignId: null,
  onboarding: { step: 'apps', entryDrafts: [], presetName: 'Ink' },
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    guideMarked(state, action: PayloadAction<{ guideName: GuideName; isDone: boolean }>) {
      state.isGuideDone[action.payload.guideName] = action.payload.isDone;
    },
    homeDesignChosen(state, action: PayloadAction<string>) {
      state.homeDesignId = action.payload;
    },
    onboardingProgressed(state, action: PayloadAction<Partial<OnboardingProgress>>) {
      Object.assign(state.onboarding, action.payload);
    },
  },
});

export const { guideMarked, homeDesignChosen, onboardingProgressed } = preferencesSlice.actions;
