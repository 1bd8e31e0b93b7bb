import { createSlice } from '@reduxjs/toolkit';

export const focusSlice = createSlice({ name: 'focus', initialState: {}, reducers: {} });
