import { createSlice } from '@reduxjs/toolkit';

export const socialSlice = createSlice({ name: 'social', initialState: {}, reducers: {} });
