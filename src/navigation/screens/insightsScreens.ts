import { CheckInListScreen } from '../../screens/insights/CheckInListScreen';
import { CheckInScreen } from '../../screens/insights/CheckInScreen';
import type { ScreenDefinitions } from '../ScreenDefinitions';

export const insightsScreens: ScreenDefinitions = {
  CheckIn: { getComponent: () => CheckInScreen },
  CheckInList: { getComponent: () => CheckInListScreen },
};
