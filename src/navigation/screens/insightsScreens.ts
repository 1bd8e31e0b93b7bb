import type { ScreenDefinitions } from '../ScreenDefinitions';

export const insightsScreens: ScreenDefinitions = {};
