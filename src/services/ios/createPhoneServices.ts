import type { Services } from '../Services';
import { createEventLog } from '../shared/eventLog';
import { createFeedbackApi } from '../shared/feedbackApi';
import { generateId } from '../shared/generateId';
import { network } from '../shared/network';
import { openSqlDriver } from '../shared/sqlite';
import { appActivity } from './appActivity';
import { clock } from './clock';
import { deviceInfo } from './deviceInfo';
import { EdgeFade } from './EdgeFade';
import { haptics } from './haptics';
import { launcher } from './launcher';
import { logFile } from './logFile';
import { notifications } from './notifications';
import { plan } from './plan';
import { reviewPrompt } from './reviewPrompt';
import { screenTime } from './screenTime';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { SiteView } from './SiteView';
import { getFeedbackServerUrl } from './system';
import { systemLinks } from './systemLinks';
import { TimePicker } from './TimePicker';
import { TokenLabel } from './TokenLabel';
import { UsageChart } from './UsageChart';
import { websiteData } from './websiteData';

export function createPhoneServices(): Services {
  return {
    openSqlDriver,
    generateId,
    appActivity,
    clock,
    deviceInfo,
    eventLog: createEventLog(logFile, clock),
    feedbackApi: createFeedbackApi({ serverUrl: getFeedbackServerUrl(), deviceInfo, allowsHttp: __DEV__ }),
    haptics,
    launcher,
    network,
    notifications,
    plan,
    reviewPrompt,
    screenTime,
    secureStorage,
    sharing,
    systemLinks,
    websiteData,
    views: { EdgeFade, SiteView, TimePicker, TokenLabel, UsageChart },
  };
}
