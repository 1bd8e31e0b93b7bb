import { BorrowScreen } from '../../screens/borrow/BorrowScreen';
import { BorrowSettingsScreen } from '../../screens/borrow/BorrowSettingsScreen';
import { FocusScreen } from '../../screens/focus/FocusScreen';
import { FocusSettingsScreen } from '../../screens/focus/FocusSettingsScreen';
import { ConnectionGuideScreen } from '../../screens/guides/ConnectionGuideScreen';
import { HomeScreenGuideScreen } from '../../screens/guides/HomeScreenGuideScreen';
import { WidgetGuideScreen } from '../../screens/guides/WidgetGuideScreen';
import { SLIDE_UP, type ScreenDefinitions } from '../ScreenDefinitions';

export const homeScreens: ScreenDefinitions = {
  WidgetGuide: { getComponent: () => WidgetGuideScreen },
  HomeScreenGuide: { getComponent: () => HomeScreenGuideScreen },
  ConnectionGuide: { getComponent: () => ConnectionGuideScreen },
  Focus: { getComponent: () => FocusScreen, options: SLIDE_UP },
  FocusSettings: { getComponent: () => FocusSettingsScreen },
  Borrow: { getComponent: () => BorrowScreen },
  BorrowSettings: { getComponent: () => BorrowSettingsScreen },
};
