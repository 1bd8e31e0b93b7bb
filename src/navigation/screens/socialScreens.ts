import { BrowserScreen } from '../../screens/social/BrowserScreen';
import { FirstOpenChoiceScreen } from '../../screens/social/FirstOpenChoiceScreen';
import { SLIDE_UP, type ScreenDefinitions } from '../ScreenDefinitions';

export const socialScreens: ScreenDefinitions = {
  // The edge swipe goes back in the page's history instead of closing the browser.
  Browser: { getComponent: () => BrowserScreen, options: { ...SLIDE_UP, gestureEnabled: false } },
  FirstOpenChoice: { getComponent: () => FirstOpenChoiceScreen, options: SLIDE_UP },
};
