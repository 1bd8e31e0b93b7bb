import type { FeatureLifecycle } from '../types';

export const socialLifecycle: FeatureLifecycle = {};
