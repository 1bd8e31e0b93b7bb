import { createSlice } from '@reduxjs/toolkit';

export const rulesSlice = createSlice({ name: 'rules', initialState: {}, reducers: {} });
