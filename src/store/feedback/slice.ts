import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedbackStatusChange } from '../../database/feedbackRepository';
import type { Feedback } from '../../types/feedback';

interface FeedbackState {
  /** Newest first. */
  items: Feedback[];
  /** The item whose request is in progress. */
  sendingId: string | null;
}

const initialState: FeedbackState = { items: [], sendingId: null };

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
    feedbackRequestStarted(state, action: PayloadAction<string>) {
      state.sendingId = action.payload;
    },
    feedbackRequestEnded(state) {
      state.sendingId = null;
    },
  },
});

export const {
  feedbackLoaded,
  feedbackAdded,
  feedbackStatusChanged,
  feedbackRequestStarted,
  feedbackRequestEnded,
} = feedbackSlice.actions;
