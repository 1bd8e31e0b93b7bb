import { createFakePlanService, type FakePlanService } from '../../dev/FakePlanService';
import type { AppActivity } from '../../src/services/AppActivity';
import type { DeviceInfo } from '../../src/services/DeviceInfo';
import type { Services } from '../../src/services/Services';
import { createEventLog } from '../../src/services/shared/eventLog';
import type { SystemLinks } from '../../src/services/SystemLinks';
import { createEmitter } from './createEmitter';
import type { FakeClock } from './FakeClock';
import { createFakeLauncherService, type FakeLauncherService } from './FakeLauncherService';
import { createFakeLogFile } from './FakeLogFile';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './FakeNetworkStatus';
import { createFakeNotificationService, type FakeNotificationService } from './FakeNotificationService';
import { createFakeScreenTimeService, type FakeScreenTimeService } from './FakeScreenTimeService';
import type { FakeStorage } from './FakeStorage';

/** Calls whose only effect is outside the app. */
interface RecordedCalls {
  haptics: string[];
  openedExternalUrls: string[];
  openSettingsCount: number;
  removedDomains: string[];
  removeAllWebsiteDataCount: number;
  reviewRequestCount: number;
  sharedWallpaperColors: string[];
}

/** The services that tests and the preview replace in the same way, with their controls. */
export interface FakePlatform extends Omit<
  Services,
  'openSqlDriver' | 'generateId' | 'feedbackApi' | 'views'
> {
  appActivity: AppActivity & { setIsActive(isActive: boolean): void };
  clock: FakeClock;
  deviceInfo: DeviceInfo & { setFontScale(fontScale: number): void };
  launcher: FakeLauncherService;
  network: FakeNetworkStatus;
  notifications: FakeNotificationService;
  plan: FakePlanService;
  screenTime: FakeScreenTimeService;
  systemLinks: SystemLinks & { openAppWithUrl(url: string): void };
  calls: RecordedCalls;
}

export function createFakePlatform(storage: FakeStorage, clock: FakeClock): FakePlatform {
  const activityChanges = createEmitter<boolean>();
  const incomingUrls = createEmitter<string>();
  let fontScale = 1;
  const calls: RecordedCalls = {
    haptics: [],
    openedExternalUrls: [],
    openSettingsCount: 0,
    removedDomains: [],
    removeAllWebsiteDataCount: 0,
    reviewRequestCount: 0,
    sharedWallpaperColors: [],
  };

  return {
    calls,
    clock,
    appActivity: { subscribe: activityChanges.subscribe, setIsActive: activityChanges.emit },
    deviceInfo: {
      appVersion: '1.0.0',
      buildNumber: '1',
      deviceModel: 'iPhone 16',
      systemVersion: '26.2',
      getFontScale: () => fontScale,
      setFontScale(newFontScale) {
        fontScale = newFontScale;
      },
    },
    eventLog: createEventLog(createFakeLogFile(storage), clock),
    haptics: {
      playSelection: () => calls.haptics.push('selection'),
      playImpact: () => calls.haptics.push('impact'),
      playSuccess: () => calls.haptics.push('success'),
    },
    launcher: createFakeLauncherService(storage),
    network: createFakeNetworkStatus(storage),
    notifications: createFakeNotificationService(storage, clock),
    plan: createFakePlanService(storage, clock),
    reviewPrompt: {
      async requestReview() {
        calls.reviewRequestCount += 1;
      },
    },
    screenTime: createFakeScreenTimeService(storage, clock),
    secureStorage: {
      getItem: async key => storage.getItem(`secure.${key}`),
      setItem: async (key, value) => storage.setItem(`secure.${key}`, value),
    },
    sharing: {
      async shareWallpaper(color) {
        calls.sharedWallpaperColors.push(color);
      },
    },
    systemLinks: {
      subscribeToUrls: incomingUrls.subscribe,
      openAppWithUrl: incomingUrls.emit,
      async openExternalUrl(url) {
        calls.openedExternalUrls.push(url);
      },
      async openSettings() {
        calls.openSettingsCount += 1;
      },
    },
    websiteData: {
      async removeForDomains(domains) {
        calls.removedDomains.push(...domains);
      },
      async removeAll() {
        calls.removeAllWebsiteDataCount += 1;
      },
    },
  };
}
