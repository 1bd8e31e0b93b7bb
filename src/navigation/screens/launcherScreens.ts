import type { ScreenDefinitions } from '../ScreenDefinitions';

export const launcherScreens: ScreenDefinitions = {};
