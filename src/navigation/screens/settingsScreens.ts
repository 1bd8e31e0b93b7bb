import type { ScreenDefinitions } from '../ScreenDefinitions';

export const settingsScreens: ScreenDefinitions = {};
