import type { SqlDriver } from '../database/SqlDriver';
import type { AppActivity } from './AppActivity';
import type { Clock } from './Clock';
import type { DeviceInfo } from './DeviceInfo';
import type { EventLog } from './EventLog';
import type { FeedbackApi } from './FeedbackApi';
import type { Haptics } from './Haptics';
import type { LauncherService } from './LauncherService';
import type { NativeViews } from './NativeViews';
import type { NetworkStatus } from './NetworkStatus';
import type { NotificationService } from './NotificationService';
import type { PlanService } from './PlanService';
import type { ReviewPrompt } from './ReviewPrompt';
import type { ScreenTimeService } from './ScreenTimeService';
import type { SecureStorage } from './SecureStorage';
import type { SharingService } from './SharingService';
import type { SystemLinks } from './SystemLinks';
import type { WebsiteData } from './WebsiteData';

/** Everything that the app needs from its platform. Each entry point builds one and passes it to `App`. */
export interface Services {
  openSqlDriver(): Promise<SqlDriver>;
  generateId(): string;
  appActivity: AppActivity;
  clock: Clock;
  deviceInfo: DeviceInfo;
  eventLog: EventLog;
  feedbackApi: FeedbackApi;
  haptics: Haptics;
  launcher: LauncherService;
  network: NetworkStatus;
  notifications: NotificationService;
  plan: PlanService;
  reviewPrompt: ReviewPrompt;
  screenTime: ScreenTimeService;
  secureStorage: SecureStorage;
  sharing: SharingService;
  systemLinks: SystemLinks;
  websiteData: WebsiteData;
  views: NativeViews;
}
