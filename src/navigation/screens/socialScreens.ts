import type { ScreenDefinitions } from '../ScreenDefinitions';

export const socialScreens: ScreenDefinitions = {};
