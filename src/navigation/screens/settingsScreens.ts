import { FeedbackListScreen } from '../../screens/feedback/FeedbackListScreen';
import { FeedbackScreen } from '../../screens/feedback/FeedbackScreen';
import { LegalScreen } from '../../screens/settings/LegalScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import type { ScreenDefinitions } from '../ScreenDefinitions';

export const settingsScreens: ScreenDefinitions = {
  Feedback: { getComponent: () => FeedbackScreen },
  FeedbackList: { getComponent: () => FeedbackListScreen },
  Legal: { getComponent: () => LegalScreen },
  Licenses: { getComponent: () => LicensesScreen },
};
