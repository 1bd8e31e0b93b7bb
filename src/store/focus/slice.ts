import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_RECORDS } from '../../domain/rules/defaultRecords';
import { protectionRecordsChanged } from '../rules/events';

export const focusSlice = createSlice({
  name: 'focus',
  initialState: {
    focusSettings: DEFAULT_RECORDS.focusSettings,
    latestSession: DEFAULT_RECORDS.latestSession,
  },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(protectionRecordsChanged, (state, { payload }) => {
      state.focusSettings = payload.focusSettings;
      state.latestSession = payload.latestSession;
    }),
});
