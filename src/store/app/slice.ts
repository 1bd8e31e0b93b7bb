import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppRoute } from '../../types/routes';

interface AppState {
  onboardingCompletedAt: number | null;
  isConnected: boolean;
  /** A screen that a link, a notification or a thunk asked for and the navigator has not opened yet. */
  pendingRoute: AppRoute | null;
  toastMessage: string | null;
}

const initialState: AppState = {
  onboardingCompletedAt: null,
  isConnected: true,
  pendingRoute: null,
  toastMessage: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    onboardingCompletionLoaded(state, action: PayloadAction<number | null>) {
      state.onboardingCompletedAt = action.payload;
    },
    onboardingCompleted(state, action: PayloadAction<number>) {
      state.onboardingCompletedAt = action.payload;
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isConnected = action.payload;
    },
    navigationRequested(state, action: PayloadAction<AppRoute>) {
      state.pendingRoute = action.payload;
    },
    navigationHandled(state) {
      state.pendingRoute = null;
    },
    toastRequested(state, action: PayloadAction<string>) {
      state.toastMessage = action.payload;
    },
    toastDismissed(state) {
      state.toastMessage = null;
    },
  },
});

export const {
  onboardingCompletionLoaded,
  onboardingCompleted,
  connectionChanged,
  navigationRequested,
  navigationHandled,
  toastRequested,
  toastDismissed,
} = appSlice.actions;

/** Dispatched once at launch and on every return to the foreground. */
export const appForegrounded = createAction('app/foregrounded');

/** Stops this store and starts a new one from the database. */
export const restartRequested = createAction('app/restartRequested');
