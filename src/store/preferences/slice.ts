import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type GuideName = 'widget' | 'homeScreen';

export interface Preferences {
  isGuideDone: Record<GuideName, boolean>;
  homeDesignId: string | null;
}

const initialState: Preferences = {
  isGuideDone: { widget: false, homeScreen: false },
  homeDesignId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    guideMarked(state, action: PayloadAction<{ guideName: GuideName; isDone: boolean }>) {
      state.isGuideDone[action.payload.guideName] = action.payload.isDone;
    },
  },
});

export const { guideMarked } = preferencesSlice.actions;
