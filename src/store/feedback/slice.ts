import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedbackStatusChange } from '../../database/feedbackRepository';
import type { Feedback } from '../../types/feedback';

interface FeedbackState {
  /** Newest first. */
  items: Feedback[];
  isSending: boolean;
}

const initialState: FeedbackState = { items: [], isSending: false };

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    feedbackLoaded(state, action: PayloadAction<Feedback[]>) {
      state.items = action.payload;
    },
    feedbackAdded(state, action: PayloadAction<Feedback>) {
      state.items.unshift(action.payload);
    },
    feedbackStatusChanged(state, { payload }: PayloadAction<FeedbackStatusChange>) {
      state.items = state.items.map(item => (item.id === payload.id ? { ...item, ...payload } : item));
    },
    sendingStarted(state) {
      state.isSending = true;
    },
    sendingEnded(state) {
      state.isSending = false;
    },
  },
});

export const { feedbackLoaded, feedbackAdded, feedbackStatusChanged, sendingStarted, sendingEnded } =
  feedbackSlice.actions;
