import type { FeatureLifecycle } from '../types';

export const rulesLifecycle: FeatureLifecycle = {};
