import type { FeatureLifecycle } from '../types';

export const launcherLifecycle: FeatureLifecycle = {};
