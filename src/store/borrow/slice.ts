import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_RECORDS } from '../../domain/rules/defaultRecords';
import { protectionRecordsChanged } from '../rules/events';

export const borrowSlice = createSlice({
  name: 'borrow',
  initialState: {
    borrowSettings: DEFAULT_RECORDS.borrowSettings,
    rememberedTokens: DEFAULT_RECORDS.rememberedTokens,
    recentGrants: DEFAULT_RECORDS.recentGrants,
  },
  reducers: {},
  extraReducers: builder =>
    builder.addCase(protectionRecordsChanged, (state, { payload }) => {
      state.borrowSettings = payload.borrowSettings;
      state.rememberedTokens = payload.rememberedTokens;
      state.recentGrants = payload.recentGrants;
    }),
});
