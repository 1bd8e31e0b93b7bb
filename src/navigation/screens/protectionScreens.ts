import { PlanScreen } from '../../screens/plan/PlanScreen';
import { AlwaysAvailableScreen } from '../../screens/rules/AlwaysAvailableScreen';
import { ChangeDelayScreen } from '../../screens/rules/changeDelay/ChangeDelayScreen';
import { UnlockScreen } from '../../screens/rules/changeDelay/UnlockScreen';
import { DailyLimitEditorScreen } from '../../screens/rules/editor/DailyLimitEditorScreen';
import { TimeBlockEditorScreen } from '../../screens/rules/editor/TimeBlockEditorScreen';
import { ChooseAppsScreen } from '../../screens/rules/setup/ChooseAppsScreen';
import { PermissionScreen } from '../../screens/rules/setup/PermissionScreen';
import { SetupResultScreen } from '../../screens/rules/setup/SetupResultScreen';
import { SLIDE_UP, type ScreenDefinitions } from '../ScreenDefinitions';

export const protectionScreens: ScreenDefinitions = {
  TimeBlockEditor: { getComponent: () => TimeBlockEditorScreen },
  DailyLimitEditor: { getComponent: () => DailyLimitEditorScreen },
  AlwaysAvailable: { getComponent: () => AlwaysAvailableScreen },
  ChangeDelay: { getComponent: () => ChangeDelayScreen },
  Unlock: { getComponent: () => UnlockScreen, options: SLIDE_UP },
  Plan: { getComponent: () => PlanScreen, options: SLIDE_UP },
  Permission: { getComponent: () => PermissionScreen },
  ChooseApps: { getComponent: () => ChooseAppsScreen },
  SetupResult: { getComponent: () => SetupResultScreen },
};
