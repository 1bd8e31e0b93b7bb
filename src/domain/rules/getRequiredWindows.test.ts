import {
  createBlockSelection,
  createPolicy,
  createPolicyBlock,
  createPolicyLimit,
} from '../../../test/fakes/screenTime/policyFactories';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { PolicyLimit } from '../../types/screenTime';
import { getRequiredWindows } from './getRequiredWindows';

const NOW = Date.parse('2027-01-11T23:59Z');
const GRANT = { appToken: 'app:Instagram', endsAt: NOW + MINUTE_MS };
const FOCUS = { endsAt: NOW + 180 * MINUTE_MS, selection: createBlockSelection() };

function getDayWindow(...limits: PolicyLimit[]) {
  return getRequiredWindows(createPolicy({ limits }), null, NOW).find(({ name }) => name.startsWith('day_'));
}

test('requires no window without rules, Focus or a grant', () => {
  expect(getRequiredWindows(createPolicy(), null, NOW)).toEqual([]);
});

test('requires no window once enforcement has ended', () => {
  const policy = createPolicy({ enforcementEndsAt: NOW, blocks: [createPolicyBlock()] });

  expect(getRequiredWindows(policy, GRANT, NOW)).toEqual([]);
});

test('shares one window between blocks with equal times', () => {
  const policy = createPolicy({
    blocks: [createPolicyBlock({ days: [1] }), createPolicyBlock({ days: [2] })],
  });

  const names = getRequiredWindows(policy, null, NOW).map(window => window.name);

  expect(names.filter(name => name.startsWith('block_'))).toEqual(['block_1320_360']);
});

test('requires 20 windows for 14 block windows, a limit, Focus and a grant', () => {
  const blocks = Array.from({ length: 14 }, (_, startMinute) => createPolicyBlock({ startMinute }));
  const policy = createPolicy({ blocks, limits: [createPolicyLimit()], focus: FOCUS });

  expect(new Set(getRequiredWindows(policy, GRANT, NOW).map(window => window.name)).size).toBe(20);
});

test('backdates a one-minute grant across midnight and adds a backup of one day', () => {
  const [primary, backup] = getRequiredWindows(createPolicy(), GRANT, NOW);

  expect(primary?.schedule).toEqual({ type: 'once', startsAt: NOW - 15 * MINUTE_MS, endsAt: GRANT.endsAt });
  expect(backup?.schedule).toEqual({
    type: 'once',
    startsAt: NOW + 2 * MINUTE_MS,
    endsAt: NOW + 2 * MINUTE_MS + DAY_MS,
  });
});

test('starts the window of the longest Focus session in the past', () => {
  const [primary] = getRequiredWindows(createPolicy({ focus: FOCUS }), null, NOW);

  expect(primary?.schedule).toEqual({ type: 'once', startsAt: NOW - MINUTE_MS, endsAt: FOCUS.endsAt });
});

test('returns equal windows while time passes', () => {
  const policy = createPolicy({ focus: FOCUS, limits: [createPolicyLimit()] });

  expect(getRequiredWindows(policy, GRANT, NOW + 59_000)).toEqual(getRequiredWindows(policy, GRANT, NOW));
});

test('omits the windows of an expired grant', () => {
  expect(getRequiredWindows(createPolicy(), GRANT, GRANT.endsAt)).toEqual([]);
});

test.each([
  [30, [15, 24, 30]],
  [2, [1, 2]],
  [1, [1]],
])('gives a limit of %i minutes the thresholds %j', (minutes, expectedMinutes) => {
  const window = getDayWindow(createPolicyLimit({ minutes }));

  expect(window?.thresholds.map(threshold => threshold.thresholdMinutes)).toEqual(expectedMinutes);
});

test('gives a limit with an empty selection no threshold', () => {
  expect(getDayWindow(createPolicyLimit({ selection: createBlockSelection() }))?.thresholds).toEqual([]);
});

test.each([{ minutes: 31 }, { selectionRevision: 2 }])(
  'renames the day window after the change %j',
  changes => {
    expect(getDayWindow(createPolicyLimit(changes))?.name).not.toBe(getDayWindow(createPolicyLimit())?.name);
  },
);

test('keeps the name of the day window when limits are reordered', () => {
  const limits = [createPolicyLimit({ id: 'a' }), createPolicyLimit({ id: 'b' })];

  expect(getDayWindow(...limits)?.name).toBe(getDayWindow(...limits.reverse())?.name);
});
