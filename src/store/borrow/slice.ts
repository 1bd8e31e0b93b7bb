import { createSlice } from '@reduxjs/toolkit';

export const borrowSlice = createSlice({ name: 'borrow', initialState: {}, reducers: {} });
