import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { addWeeks, getWeekStart } from '../../src/domain/insights/calendar';
import { recordPauseOutcome } from '../../src/store/app/recordPauseOutcome';
import { startBorrow } from '../../src/store/borrow/commands';
import { acknowledgeFocus, startFocus } from '../../src/store/focus/commands';
import { saveCheckIn } from '../../src/store/insights/checkInCommands';
import { refreshCalmDays } from '../../src/store/insights/refreshCalmDays';
import { saveDailyLimit } from '../../src/store/rules/commands';
import { synchronizeProtection } from '../../src/store/rules/synchronizeProtection';
import type { CheckInDraft } from '../../src/types/insights';
import { getLocalDate } from '../../src/utils/localTime';
import { createLimitDraft } from '../../test/protection/drafts';
import { seedHistory } from '../benchmarks/seedHistory';
import type { Scenario } from '../Scenario';
import { onboarded } from './launcher';
import { activePlan, activeProtection, videoLimit, workBlock } from './protection';

interface SampleDay {
  focusMinutes?: number;
  focusLabel?: string;
  borrowCount?: number;
  reachesLimit?: boolean;
}

const HISTORY_DAY_COUNT = 40;

/** By the number of days before today. */
const SAMPLE_DAYS: Record<number, SampleDay> = {
  27: { reachesLimit: true },
  16: { borrowCount: 2 },
  10: { reachesLimit: true },
  9: { focusMinutes: 25, borrowCount: 1, reachesLimit: true },
  8: { focusMinutes: 50 },
  7: { focusMinutes: 90, borrowCount: 2 },
  5: { focusMinutes: 45 },
  2: { focusMinutes: 50 },
  1: { focusMinutes: 90, borrowCount: 1 },
  0: { focusMinutes: 25 },
};

/** Newest first, from last week. */
const SAMPLE_CHECK_INS: CheckInDraft[] = [
  { mood: 4, note: 'Read every evening. The phone stayed in the kitchen.', changes: ['focus'] },
  { mood: 2, note: '', changes: ['timeBlock', 'filters'] },
  { mood: 5, note: 'Away for a few days and barely looked at it.', changes: [] },
  { mood: 3, note: 'Mornings are fine now, late nights less so.', changes: ['dailyLimit'] },
];

function recordSampleDay({
  focusMinutes,
  focusLabel = 'Write the report',
  borrowCount = 0,
  reachesLimit,
}: SampleDay): Scenario {
  return async (store, { clock, screenTime }) => {
    const advanceMinutes = (minutes: number) => {
      clock.advance(minutes * MINUTE_MS);
      return store.dispatch(synchronizeProtection());
    };
    if (focusMinutes) {
      await store.dispatch(startFocus({ minutes: focusMinutes, label: focusLabel }));
      await advanceMinutes(focusMinutes);
      await store.dispatch(acknowledgeFocus());
    }
    for (let borrowIndex = 0; borrowIndex < borrowCount; borrowIndex++) {
      await store.dispatch(startBorrow({ appToken: 'app:Reddit', minutes: 5 }));
      await advanceMinutes(70);
    }
    if (reachesLimit) {
      screenTime.emitThreshold('video');
      await advanceMinutes(1);
    }
  };
}

/** Onboarded 19 days ago, on the free plan, and not opened since. Use it in place of `onboarded`. */
export const idleWeeks: Scenario = async (store, services) => {
  services.clock.advance(-19 * DAY_MS);
  await onboarded(store, services);
  await store.dispatch(refreshCalmDays());
  services.clock.advance(19 * DAY_MS);
};

/** Forty days with the plan, rules, Focus, Borrows, pauses and check-ins. Use it in place of `onboarded`. */
export const weeksOfUse: Scenario = async (store, services) => {
  const { clock, generateId } = services;
  const now = clock.now();
  const moveToDay = (age: number) => clock.setTime(now - age * DAY_MS - 2 * HOUR_MS);

  moveToDay(HISTORY_DAY_COUNT);
  for (const scenario of [onboarded, activeProtection, workBlock, videoLimit]) {
    await scenario(store, services);
  }
  for (const [age, day] of Object.entries(SAMPLE_DAYS).reverse()) {
    moveToDay(Number(age));
    await activePlan(store, services);
    await recordSampleDay(day)(store, services);
  }
  clock.setTime(now);

  for (let pauseIndex = 0; pauseIndex < 9; pauseIndex++) {
    await store.dispatch(recordPauseOutcome({ id: generateId(), backedOut: pauseIndex % 3 > 0 }));
  }
  const weekStart = getWeekStart(getLocalDate(now, clock.getTimeZone()));
  for (const [index, draft] of SAMPLE_CHECK_INS.entries()) {
    await store.dispatch(saveCheckIn(addWeeks(weekStart, -index - 1), draft));
  }
};

/** A reached limit and a completed session today, both with the longest name. Follows `activeProtection`. */
export const longestRecordNames: Scenario = async (store, services) => {
  const name = 'Wednesday Morning Commute Maps';
  await store.dispatch(saveDailyLimit(createLimitDraft({ name, minutes: 135 })));
  await recordSampleDay({ focusMinutes: 175, focusLabel: `${name} and Notes`, reachesLimit: true })(
    store,
    services,
  );
};

export const oneWeekOfHeavyUse: Scenario = seedHistory(7);
export const tenYearsOfHeavyUse: Scenario = seedHistory(3653);
