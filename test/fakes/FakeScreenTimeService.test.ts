import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getRequiredWindows } from '../../src/domain/rules/getRequiredWindows';
import { UNAUTHORIZED_ERROR_CODE } from '../../src/services/ScreenTimeService';
import type { ActivityWindow } from '../../src/types/screenTime';
import { createFakeClock } from './FakeClock';
import { createFakeScreenTimeService } from './FakeScreenTimeService';
import { createMemoryStorage } from './FakeStorage';
import {
  createBlockSelection,
  createPolicy,
  createPolicyBlock,
  createPolicyLimit,
} from './screenTime/policyFactories';

const NIGHT_POLICY = createPolicy({ blocks: [createPolicyBlock()], limits: [createPolicyLimit()] });

async function createFixture(time: string, policy = NIGHT_POLICY) {
  const storage = createMemoryStorage();
  const clock = createFakeClock(storage, { startTime: Date.parse(`2027-01-11T${time}Z`), timeZone: 'UTC' });
  const screenTime = createFakeScreenTimeService(storage, clock);
  await screenTime.requestAuth();
  await screenTime.savePolicy(policy);
  await Promise.all(getRequiredWindows(policy, null, clock.now()).map(screenTime.schedule));

  async function borrowInstagram(minutes: number) {
    const grant = { appToken: 'app:Instagram', endsAt: clock.now() + minutes * MINUTE_MS };
    await Promise.all(getRequiredWindows(createPolicy(), grant, clock.now()).map(screenTime.schedule));
    await screenTime.unshield(grant.appToken);
  }

  return { storage, clock, screenTime, borrowInstagram };
}

function createDailyWindow(startMinute: number, endMinute: number): ActivityWindow {
  return {
    name: `block_${startMinute}_${endMinute}`,
    schedule: { type: 'daily', startMinute, endMinute },
    thresholds: [],
  };
}

test('starts and ends a block from callbacks alone', async () => {
  const { clock, screenTime } = await createFixture('21:00');

  const states = [0, 1, 7, 1, 16].map(hours => {
    clock.advance(hours * HOUR_MS);
    return screenTime.isShielded('app:Instagram');
  });

  expect(states).toEqual([false, true, true, false, true]);
});

test('keeps a grant open after a dropped callback until the backup window starts', async () => {
  const { clock, screenTime, borrowInstagram } = await createFixture('23:00');
  await borrowInstagram(2);
  screenTime.setCallbackFault(({ windowName }) => (windowName.startsWith('borrow_') ? [] : [0]));

  clock.advance(2 * MINUTE_MS);
  expect(screenTime.isShielded('app:Instagram')).toBe(false);
  clock.advance(MINUTE_MS);
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('evaluates every call at the boundary of an early callback', async () => {
  const { clock, screenTime } = await createFixture('21:00');
  screenTime.setCallbackFault(() => [-MINUTE_MS]);

  clock.advance(59 * MINUTE_MS);
  await screenTime.savePolicy(NIGHT_POLICY);

  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('repeats and delays a callback', async () => {
  const { clock, screenTime } = await createFixture('21:00');
  const delays: number[] = [];
  screenTime.subscribeToCallbacks(({ deliveredAt, boundaryAt }) => delays.push(deliveredAt - boundaryAt));
  screenTime.setCallbackFault(() => [0, 5000]);

  clock.advance(61 * MINUTE_MS);

  expect(delays).toEqual([0, 5000]);
});

test('shields a reached limit until midnight', async () => {
  const { clock, screenTime } = await createFixture('23:00');

  screenTime.emitThreshold('video');
  expect(screenTime.isShielded('app:YouTube')).toBe(true);
  clock.advance(HOUR_MS);
  expect(screenTime.isShielded('app:YouTube')).toBe(false);
});

test('keeps its shields but reads notDetermined when recreated from storage', async () => {
  const { storage, clock } = await createFixture('23:00');

  const screenTime = createFakeScreenTimeService(storage, clock);

  expect(await screenTime.getAuthStatus()).toBe('notDetermined');
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('rejects unshield without a Borrow window', async () => {
  const { screenTime } = await createFixture('23:00');

  await expect(screenTime.unshield('app:Instagram')).rejects.toThrow('Borrow window');
});

test('rejects an interval under 15 minutes', async () => {
  const { screenTime } = await createFixture('12:00');

  await expect(screenTime.schedule(createDailyWindow(0, 14))).rejects.toThrow('15 minutes');
});

test('rejects a 21st activity', async () => {
  const { screenTime } = await createFixture('12:00', createPolicy());
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => screenTime.schedule(createDailyWindow(index, 60))),
  );

  await expect(screenTime.schedule(createDailyWindow(20, 60))).rejects.toThrow('maximum of 20');
});

test.each([
  [50, true],
  [51, false],
])('with %i application tokens, isShielded is %s', async (tokenCount, expectedResult) => {
  const applicationTokens = Array.from({ length: tokenCount }, (_, index) => `app:${index}`);
  const block = createPolicyBlock({ selection: createBlockSelection({ applicationTokens }) });

  const { screenTime } = await createFixture('23:00', createPolicy({ blocks: [block] }));

  expect(screenTime.isShielded('app:0')).toBe(expectedResult);
});

test('rejects schedule as unauthorized after a revocation', async () => {
  const { screenTime } = await createFixture('23:00');

  screenTime.revokeAuth();

  await expect(screenTime.schedule(createDailyWindow(0, 60))).rejects.toMatchObject({
    code: UNAUTHORIZED_ERROR_CODE,
  });
});

test('voids tokens at a revocation until the picker returns them again', async () => {
  const { screenTime } = await createFixture('23:00');
  screenTime.revokeAuth();
  await screenTime.requestAuth();
  await screenTime.savePolicy(NIGHT_POLICY);

  expect(screenTime.isShielded('app:Instagram')).toBe(false);
  await screenTime.pickSelection(createBlockSelection(), 'Apps');
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('delivers block callbacks by the new wall clock after a change of time zone', async () => {
  const { clock, screenTime } = await createFixture('12:00');

  clock.setTimeZone('Asia/Tokyo');
  clock.advance(HOUR_MS);

  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('emitExpiry ends the grant and notifies the app', async () => {
  const { screenTime, borrowInstagram } = await createFixture('23:00');
  const listener = jest.fn();
  screenTime.subscribeToExpiry(listener);
  await borrowInstagram(5);

  screenTime.emitExpiry();

  expect(screenTime.isShielded('app:Instagram')).toBe(true);
  expect(listener).toHaveBeenCalled();
});

test('rejects only the next call of a method', async () => {
  const { screenTime } = await createFixture('12:00');

  screenTime.rejectNextCall('readEvents');

  await expect(screenTime.readEvents()).rejects.toThrow('Injected failure');
  await expect(screenTime.readEvents()).resolves.toEqual([]);
});

test('changes the installation id on a restore to a new phone', async () => {
  const { screenTime } = await createFixture('23:00');
  const previousId = await screenTime.getInstallationId();

  screenTime.restoreToNewPhone();

  expect(await screenTime.getInstallationId()).not.toBe(previousId);
  expect(await screenTime.listWindows()).toEqual([]);
});
