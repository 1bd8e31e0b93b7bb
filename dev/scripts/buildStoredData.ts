import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as flushTasks } from 'node:timers/promises';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { encodePolicyFile } from '../../src/services/ios/encodePolicyFile';
import { pickBorrowApp, startBorrow } from '../../src/store/borrow/commands';
import { pauseFocus } from '../../src/store/focus/commands';
import { guideMarked } from '../../src/store/preferences/slice';
import { setFilter, setOpenMode } from '../../src/store/social/commands';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createSelection } from '../../test/protection/drafts';
import { StoreDriver } from '../../test/protection/StoreDriver';
import type { Scenario } from '../Scenario';
import { feedbackInEveryStatus } from '../scenarios/feedback';
import { weeksOfUse } from '../scenarios/insights';
import { entryNeedingSetup, severalDesigns } from '../scenarios/launcher';
import {
  changeDelay,
  eveningBlock,
  focusApps,
  hourCooldown,
  requestedUnlock,
  runningFocus,
} from '../scenarios/protection';
import { alwaysAvailableApps } from '../scenarios/rules';
import { instagramPause } from '../scenarios/social';

const OUTPUT_DIRECTORY = path.join(__dirname, `../../test/storedData/version${MIGRATIONS.length}`);

const pausedFocusAndBorrow: Scenario = async (store, services) => {
  await runningFocus(store, services);
  await store.dispatch(pauseFocus());
  services.screenTime.setNextPickerResult(createSelection('app:Chess'));
  await store.dispatch(pickBorrowApp());
  await store.dispatch(startBorrow({ appToken: 'app:Reddit', minutes: 5 }));
};

const changedSettings: Scenario = async store => {
  await store.dispatch(setFilter('youtube', 'feed', false));
  await store.dispatch(setOpenMode('youtube', 'inApp'));
  store.dispatch(guideMarked({ guideName: 'widget', isDone: true }));
};

const SCENARIOS = [
  weeksOfUse,
  entryNeedingSetup,
  severalDesigns,
  instagramPause,
  changedSettings,
  eveningBlock,
  alwaysAvailableApps,
  focusApps,
  hourCooldown,
  pausedFocusAndBorrow,
  changeDelay,
  requestedUnlock,
  feedbackInEveryStatus,
];

/** Writes what a phone holds under the current schema version. Never run it again for a released version. */
async function buildStoredData(): Promise<void> {
  const services = createFakeServices();
  const { screenTime, launcher, secureStorage, sqlFile } = services;
  // The smallest page size keeps the committed file small.
  sqlFile.connection.exec('PRAGMA page_size = 512');
  const app = new StoreDriver(services, flushTasks);
  await app.open();
  for (const scenario of SCENARIOS) {
    await scenario(app.store, services);
    await flushTasks();
  }
  await app.close();
  // The app is closed, so this breach is in monitor.json only.
  screenTime.emitThreshold('video');

  const policy = screenTime.getPolicy();
  const jsonFiles = {
    'launcher.json': launcher.getLauncherFile(),
    'policy.json': policy && encodePolicyFile(policy),
    'grant.json': { version: 1, ...screenTime.getGrant() },
    'monitor.json': { version: 1, events: await screenTime.readEvents() },
    'plan.json': JSON.parse((await secureStorage.getItem('plan')) ?? ''),
  };
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  sqlFile.connection.run('VACUUM INTO ?', [path.join(OUTPUT_DIRECTORY, 'quietline.db')]);
  for (const [fileName, content] of Object.entries(jsonFiles)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(content, null, 2)}\n`);
  }
}

buildStoredData();
