import type { FeatureLifecycle } from '../types';

export const feedbackLifecycle: FeatureLifecycle = {};
