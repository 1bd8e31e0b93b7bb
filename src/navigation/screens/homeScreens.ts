import { ConnectionGuideScreen } from '../../screens/guides/ConnectionGuideScreen';
import { HomeScreenGuideScreen } from '../../screens/guides/HomeScreenGuideScreen';
import { WidgetGuideScreen } from '../../screens/guides/WidgetGuideScreen';
import type { ScreenDefinitions } from '../ScreenDefinitions';

export const homeScreens: ScreenDefinitions = {
  WidgetGuide: { getComponent: () => WidgetGuideScreen },
  HomeScreenGuide: { getComponent: () => HomeScreenGuideScreen },
  ConnectionGuide: { getComponent: () => ConnectionGuideScreen },
};
