import type { FeatureLifecycle } from '../types';

export const borrowLifecycle: FeatureLifecycle = {};
