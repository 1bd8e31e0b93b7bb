import { createSlice } from '@reduxjs/toolkit';

export const insightsSlice = createSlice({ name: 'insights', initialState: {}, reducers: {} });
