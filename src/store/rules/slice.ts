import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_RECORDS } from '../../domain/rules/defaultRecords';
import { protectionRecordsChanged } from './events';

export const rulesSlice = createSlice({
  name: 'rules',
  initialState: {
    rulesSettings: DEFAULT_RECORDS.rulesSettings,
    timeBlocks: DEFAULT_RECORDS.timeBlocks,
    dailyLimits: DEFAULT_RECORDS.dailyLimits,
    reachedThresholds: DEFAULT_RECORDS.reachedThresholds,
    isRequestingAuth: false,
    isPickerOpen: false,
    /** Screen Time and SQLite may differ until a retry succeeds. */
    isSyncFailing: false,
  },
  reducers: {
    authRequestStarted(state) {
      state.isRequestingAuth = true;
    },
    authRequestEnded(state) {
      state.isRequestingAuth = false;
    },
    pickerOpened(state) {
      state.isPickerOpen = true;
    },
    pickerClosed(state) {
      state.isPickerOpen = false;
    },
    syncEnded(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.isSyncFailing = action.payload.hasFailed;
    },
  },
  extraReducers: builder =>
    builder.addCase(protectionRecordsChanged, (state, { payload }) => {
      state.rulesSettings = payload.rulesSettings;
      state.timeBlocks = payload.timeBlocks;
      state.dailyLimits = payload.dailyLimits;
      state.reachedThresholds = payload.reachedThresholds;
    }),
});

export const { authRequestStarted, authRequestEnded, pickerOpened, pickerClosed, syncEnded } =
  rulesSlice.actions;
