import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LauncherData } from '../../types/launcher';

const initialState: LauncherData = { entries: [], designs: [] };

export const launcherSlice = createSlice({
  name: 'launcher',
  initialState,
  reducers: {
    launcherLoaded: (_state, action: PayloadAction<LauncherData>) => action.payload,
    launcherSaved: (_state, action: PayloadAction<LauncherData>) => action.payload,
  },
});

export const { launcherLoaded, launcherSaved } = launcherSlice.actions;
