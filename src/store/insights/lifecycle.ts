import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, onboardingCompleted } from '../app/slice';
import { protectionHistoryChanged } from '../rules/events';
import { selectProtectionState } from '../rules/selectors';
import type { FeatureLifecycle } from '../types';
import { readSummary } from './readSummary';
import { refreshCalmDays } from './refreshCalmDays';
import { summaryLoaded } from './slice';

const isRefreshTrigger = isAnyOf(appForegrounded, onboardingCompleted, protectionHistoryChanged);

export const insightsLifecycle: FeatureLifecycle = {
  async load({ database, dispatch, services }) {
    dispatch(summaryLoaded(await database.runTransaction(sql => readSummary(sql, services.clock))));
  },
  start({ startListening }) {
    startListening({
      predicate: (action, state, previousState) =>
        isRefreshTrigger(action) || selectProtectionState(state) !== selectProtectionState(previousState),
      effect: (_action, { dispatch, getOriginalState }) => dispatch(refreshCalmDays(getOriginalState())),
    });
  },
};
