import type { Services } from '../src/services/Services';
import { createFeedbackApi } from '../src/services/shared/feedbackApi';
import { generateId } from '../src/services/shared/generateId';
import { network as browserNetwork } from '../src/services/shared/network';
import { openSqlDriver } from '../src/services/shared/sqlite';
import { createFakePlatform, type FakePlatform } from '../test/fakes/createFakePlatform';
import { createFakeClock } from '../test/fakes/FakeClock';
import { EdgeFade } from './views/EdgeFade';
import { SiteView } from './views/SiteView';
import { TimePicker } from './views/TimePicker';
import { TokenLabel } from './views/TokenLabel';
import { UsageChart } from './views/UsageChart';

const DEV_SERVER_URL = 'http://127.0.0.1:3000';

export type PreviewServices = FakePlatform & Services;

export function createPreviewServices(): PreviewServices {
  const clock = createFakeClock(localStorage, {
    startTime: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    readBaseTime: Date.now,
  });
  const platform = createFakePlatform(localStorage, clock);

  setInterval(platform.screenTime.deliverDueCallbacks, 1000);
  browserNetwork.subscribe(platform.network.setIsConnected);
  // Leaving the tab stands for leaving the app.
  document.addEventListener('visibilitychange', () => platform.appActivity.setIsActive(!document.hidden));

  return {
    ...platform,
    openSqlDriver,
    generateId,
    feedbackApi: createFeedbackApi({
      // The end-to-end test stores the address of its own server under this key.
      serverUrl: localStorage.getItem('feedbackServerUrl') ?? DEV_SERVER_URL,
      deviceInfo: platform.deviceInfo,
      allowsHttp: true,
    }),
    views: { EdgeFade, SiteView, TimePicker, TokenLabel, UsageChart },
  };
}
