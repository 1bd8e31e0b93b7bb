import type { ScreenDefinitions } from '../ScreenDefinitions';

export const homeScreens: ScreenDefinitions = {};
