import type { FeatureLifecycle } from '../types';

export const insightsLifecycle: FeatureLifecycle = {};
