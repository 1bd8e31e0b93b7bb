import type { ScreenDefinitions } from '../ScreenDefinitions';

export const protectionScreens: ScreenDefinitions = {};
