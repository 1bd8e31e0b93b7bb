import { UnlockScreen } from '../../screens/rules/UnlockScreen';
import { SLIDE_UP, type ScreenDefinitions } from '../ScreenDefinitions';

export const protectionScreens: ScreenDefinitions = {
  Unlock: { getComponent: () => UnlockScreen, options: SLIDE_UP },
};
