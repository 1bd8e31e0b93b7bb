import type { FeatureLifecycle } from '../types';

export const focusLifecycle: FeatureLifecycle = {};
