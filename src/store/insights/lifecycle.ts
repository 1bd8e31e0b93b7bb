import type { FeatureLifecycle } from '../types';
import { readSummary } from './readSummary';
import { summaryLoaded } from './slice';

export const insightsLifecycle: FeatureLifecycle = {
  async load({ database, dispatch, services }) {
    dispatch(summaryLoaded(await database.runTransaction(sql => readSummary(sql, services.clock))));
  },
};
