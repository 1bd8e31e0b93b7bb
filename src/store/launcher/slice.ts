import { createSlice } from '@reduxjs/toolkit';

export const launcherSlice = createSlice({ name: 'launcher', initialState: {}, reducers: {} });
