import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DateRange } from '../../domain/insights/calendar';
import type { LocalDate } from '../../types/time';
import { pauseOutcomeRecorded } from '../app/recordPauseOutcome';

/** What the streaks and the check-in offer need. Its size does not depend on the length of the history. */
export interface InsightsSummary {
  /** Null until the first calm-day row is stored. */
  recordedRange: DateRange | null;
  /** Newest first. */
  latestNonCalmDates: LocalDate[];
  longestEndedStreak: number;
  /** The current week's Monday, if that week has a check-in. */
  checkedInWeekStart: LocalDate | null;
}

interface InsightsState extends InsightsSummary {
  /** Increases when the history in SQLite may have changed, so that screens query it again. */
  revision: number;
  hasRefreshFailed: boolean;
}

const initialState: InsightsState = {
  recordedRange: null,
  latestNonCalmDates: [],
  longestEndedStreak: 0,
  checkedInWeekStart: null,
  revision: 0,
  hasRefreshFailed: false,
};

export const insightsSlice = createSlice({
  name: 'insights',
  initialState,
  reducers: {
    summaryLoaded: (state, action: PayloadAction<InsightsSummary>) => ({
      ...state,
      ...action.payload,
      revision: state.revision + 1,
    }),
    refreshEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasRefreshFailed = action.payload.hasFailed;
    },
  },
  extraReducers: builder =>
    builder.addCase(pauseOutcomeRecorded, state => {
      state.revision += 1;
    }),
});

export const { summaryLoaded, refreshEnded } = insightsSlice.actions;
