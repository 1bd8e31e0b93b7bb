import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import { appSlice } from './app/slice';
import { borrowSlice } from './borrow/slice';
import { feedbackSlice } from './feedback/slice';
import { focusSlice } from './focus/slice';
import { insightsSlice } from './insights/slice';
import { launcherSlice } from './launcher/slice';
import { planSlice } from './plan/slice';
import { preferencesSlice, type Preferences } from './preferences/slice';
import { rulesSlice } from './rules/slice';
import { socialSlice } from './social/slice';

const reducers = {
  app: appSlice.reducer,
  borrow: borrowSlice.reducer,
  feedback: feedbackSlice.reducer,
  focus: focusSlice.reducer,
  insights: insightsSlice.reducer,
  launcher: launcherSlice.reducer,
  plan: planSlice.reducer,
  preferences: preferencesSlice.reducer,
  rules: rulesSlice.reducer,
  social: socialSlice.reducer,
};

export type RootState = { [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]> };

export function createRootReducer(persistConfig: PersistConfig<Preferences>): Reducer<RootState> {
  // The cast hides redux-persist's private `_persist` key from the state's type.
  const preferences = persistReducer(persistConfig, reducers.preferences) as unknown as Reducer<Preferences>;
  return combineReducers({ ...reducers, preferences });
}
