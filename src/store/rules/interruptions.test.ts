import type { Scenario } from '../../../dev/Scenario';
import {
  activeProtection,
  eveningBlock,
  focusApps,
  lateEvening,
  runningBorrow,
  runningFocus,
  videoLimit,
} from '../../../dev/scenarios/protection';
import { crashAfterCalls } from '../../../test/protection/crashAfterCalls';
import { createBlockDraft, createBlockSelection } from '../../../test/protection/drafts';
import { startTestApp, type TestApp } from '../../../test/protection/TestApp';
import { endBorrow, startBorrow } from '../borrow/commands';
import { pauseFocus, startFocus } from '../focus/commands';
import type { AppThunk } from '../types';
import { saveTimeBlock, setMasterEnabled } from './commands';
import { selectProtectionState } from './selectors';
import { synchronizeProtection } from './synchronizeProtection';

const BLOCKING_EVENING = [activeProtection, eveningBlock, videoLimit, focusApps, lateEvening];
const redditBlock = createBlockDraft({ endMinute: 420, selection: createBlockSelection('app:Reddit') });

const CHANGES: [string, Scenario[], AppThunk<Promise<unknown>>][] = [
  ['editing a block', [], saveTimeBlock(redditBlock)],
  ['turning rules off during a grant', [runningBorrow], setMasterEnabled(false)],
  ['starting a Borrow', [], startBorrow({ appToken: 'app:Instagram', minutes: 5 })],
  ['ending a Borrow', [runningBorrow], endBorrow()],
  ['starting Focus during a grant', [runningBorrow], startFocus({ minutes: 25 })],
  ['pausing Focus', [runningFocus], pauseFocus()],
];

/** One closed app for each call of `action` before which the process can die. */
async function* crashAtEveryStep(scenarios: Scenario[], action: (app: TestApp) => unknown) {
  for (let callCount = 0; ; callCount += 1) {
    const app = await startTestApp(scenarios);
    if (!(await crashAfterCalls(app, callCount, () => action(app)))) {
      expect(callCount).toBeGreaterThan(3);
      return;
    }
    yield app;
  }
}

describe.each(CHANGES)('a crash at any step of %s', (_name, extraScenarios, command) => {
  const scenarios = [...BLOCKING_EVENING, ...extraScenarios];
  const runCommand = (app: TestApp) => app.store.dispatch(command);

  /** What `read` gives without the change and with the whole change. */
  async function readWholeOutcomes<Outcome>(read: (app: TestApp) => Promise<Outcome>) {
    const unchangedOutcome = await read(await startTestApp(scenarios));
    const changedApp = await startTestApp(scenarios);
    await changedApp.dispatch(command);
    return [unchangedOutcome, await read(changedApp)];
  }

  test('leaves the old or the new records, with matching shields and activities, after a launch', async () => {
    const launchAndRead = async (app: TestApp) => {
      await app.restart();
      const { screenTime } = app.services;
      const windowNames = (await screenTime.listWindows()).sort();
      return [selectProtectionState(app.state), screenTime.getShieldSet(), windowNames];
    };
    const wholeOutcomes = await readWholeOutcomes(launchAndRead);

    for await (const app of crashAtEveryStep(scenarios, runCommand)) {
      expect(wholeOutcomes).toContainEqual(await launchAndRead(app));
    }
  });

  test('leaves shields that start and stop on time if the app is never opened', async () => {
    const readLaterShields = async (app: TestApp) => {
      await app.close();
      return ['23:06', '23:26', '01-21 06:01', '01-21 07:01', '01-21 22:01'].map(time => {
        app.advanceTo(time);
        return app.services.screenTime.getShieldSet();
      });
    };
    const wholeOutcomes = await readWholeOutcomes(readLaterShields);

    for await (const app of crashAtEveryStep(scenarios, runCommand)) {
      expect(wholeOutcomes).toContainEqual(await readLaterShields(app));
    }
  });
});

test('a crash at any step of the import leaves each breach recorded exactly once', async () => {
  const importTwoBreaches = (app: TestApp) => {
    app.services.screenTime.restartProcess();
    app.services.screenTime.emitThreshold('video');
    app.advanceMinutes(24 * 60);
    app.services.screenTime.emitThreshold('video');
    app.store.dispatch(synchronizeProtection());
  };

  for await (const app of crashAtEveryStep(BLOCKING_EVENING, importTwoBreaches)) {
    await app.open();

    expect((await app.readHistory()).breaches.map(breach => breach.localDate)).toEqual([
      '2027-01-20',
      '2027-01-21',
    ]);
  }
});
