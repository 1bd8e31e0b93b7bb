import type { Scenario } from '../../../dev/Scenario';
import {
  activePlan,
  activeProtection,
  eveningBlock,
  expiredPlan,
  focusApps,
  lateEvening,
  reachedVideoLimit,
  revokedPermission,
  runningBorrow,
  runningFocus,
  videoLimit,
  workBlock,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection } from '../../../test/protection/drafts';
import { parseTime, startTestApp } from '../../../test/protection/TestApp';
import { pauseFocus } from '../focus/commands';
import type { AppThunk } from '../types';
import { saveTimeBlock, setMasterEnabled, setRuleEnabled } from './commands';
import { selectHasActiveRule, selectPlatformClosure, selectRuleStatus, selectStatusLine } from './selectors';

const toScenario =
  (command: AppThunk<Promise<unknown>>): Scenario =>
  async store => {
    await store.dispatch(command);
  };

const EVENING = [activeProtection, eveningBlock];
const rulesOff = toScenario(setMasterEnabled(false));
const eveningOff = toScenario(setRuleEnabled('evening', false));
const emptyBlock = toScenario(saveTimeBlock(createBlockDraft({ selection: createBlockSelection() })));
const midnight = parseTime('01-21 00:00');
const morning = parseTime('01-21 06:00');

test.each<[object, Scenario[]]>([
  [{ status: 'noRules' }, []],
  [{ status: 'inactive', reason: 'noPlan', since: null }, [eveningBlock]],
  [{ status: 'inactive', reason: 'planExpired', since: parseTime('01-19 12:00') }, [...EVENING, expiredPlan]],
  [{ status: 'inactive', reason: 'permissionNeeded', since: null }, [activePlan, eveningBlock]],
  [
    { status: 'inactive', reason: 'permissionRevoked', since: parseTime('12:00') },
    [...EVENING, revokedPermission],
  ],
  [
    { status: 'inactive', reason: 'masterOff', since: parseTime('12:00') },
    [...EVENING, rulesOff, lateEvening, rulesOff],
  ],
  [{ status: 'needsApps' }, [activeProtection, emptyBlock]],
  [{ status: 'allRulesOff' }, [...EVENING, eveningOff]],
  [{ status: 'nextBlock', name: 'Evening', startsAt: parseTime('22:00') }, EVENING],
  [
    { status: 'nextBlock', name: 'Deep work', startsAt: parseTime('01-21 09:00') },
    [activeProtection, workBlock, lateEvening],
  ],
  [{ status: 'blockActive', name: 'Evening', endsAt: morning }, [...EVENING, lateEvening]],
  [{ status: 'limitsCounting', limitCount: 1 }, [activeProtection, videoLimit]],
  [{ status: 'limitReached', name: 'Video' }, [...EVENING, reachedVideoLimit]],
  [{ status: 'borrowing', endsAt: parseTime('23:05') }, [...EVENING, lateEvening, runningBorrow]],
  [{ status: 'focusRunning', endsAt: parseTime('12:25') }, [runningFocus]],
  [{ status: 'focusPaused' }, [runningFocus, toScenario(pauseFocus())]],
])('the status line is %j', async (expectedLine, scenarios) => {
  const app = await startTestApp(scenarios);

  expect(app.select(selectStatusLine)).toEqual(expectedLine);
});

test.each<[object, boolean, Scenario[]]>([
  [{ status: 'scheduled', startsAt: parseTime('22:00') }, true, EVENING],
  [{ status: 'blocking', endsAt: morning }, true, [...EVENING, lateEvening]],
  [{ status: 'off' }, false, [...EVENING, eveningOff]],
  [{ status: 'inactive' }, false, [...EVENING, rulesOff]],
  [{ status: 'needsApps' }, false, [activeProtection, emptyBlock]],
])('a block that is %j counts as an active rule: %s', async (expectedStatus, isActive, scenarios) => {
  const app = await startTestApp(scenarios);

  expect([app.select(selectRuleStatus, 'evening'), app.select(selectHasActiveRule)]).toEqual([
    expectedStatus,
    isActive,
  ]);
});

describe('selectPlatformClosure', () => {
  test.each([
    ['instagram', { source: 'timeBlock', name: 'Evening', endsAt: morning }],
    ['youtube', { source: 'dailyLimit', name: 'Video', endsAt: midnight }],
    ['reddit', { source: 'focus', name: 'Focus', endsAt: parseTime('23:25') }],
    ['facebook', null],
  ] as const)('reports %s as %j', async (platform, expectedClosure) => {
    const app = await startTestApp([...EVENING, lateEvening, reachedVideoLimit, focusApps, runningFocus]);

    expect(app.select(selectPlatformClosure, platform)).toEqual(expectedClosure);
  });

  test.each<[string, Scenario[]]>([
    ['outside the block', EVENING],
    ['without the plan', [eveningBlock, lateEvening]],
    ['while rules are off', [...EVENING, lateEvening, rulesOff]],
    ['while its block is off', [...EVENING, lateEvening, eveningOff]],
  ])('leaves a platform open %s', async (_name, scenarios) => {
    const app = await startTestApp(scenarios);

    expect(app.select(selectPlatformClosure, 'instagram')).toBeNull();
  });

  test('opens the platforms of a paused Focus session', async () => {
    const app = await startTestApp([activeProtection, focusApps, runningFocus, toScenario(pauseFocus())]);

    expect(app.select(selectPlatformClosure, 'reddit')).toBeNull();
  });

  test.each([
    ['adds a block that follows without a gap', 480, parseTime('01-21 08:00')],
    ['has no end when blocks cover the whole week', 1320, null],
  ])('%s', async (_name, endMinute, endsAt) => {
    const app = await startTestApp([...EVENING, lateEvening]);
    const values = { id: 'day', startMinute: 360, endMinute, selection: createBlockSelection() };
    await app.dispatch(saveTimeBlock(createBlockDraft({ ...values, blockedPlatforms: ['instagram'] })));

    expect(app.select(selectPlatformClosure, 'instagram')).toMatchObject({ endsAt });
  });
});

test.each([
  ['loses', '03-27 23:00', '03-28 05:00'],
  ['gains', '10-30 22:00', '10-31 06:00'],
])('a block ends at 06:00 local time on the night that %s an hour', async (_name, time, utcEndTime) => {
  const app = await startTestApp(EVENING, { startTime: new Date(parseTime(time)).toISOString() });

  expect(app.select(selectStatusLine)).toMatchObject({ endsAt: parseTime(utcEndTime) });
});
