import type { FeatureLifecycle } from '../types';

export const planLifecycle: FeatureLifecycle = {};
