import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '../../src/constants/time';
import { saveBorrowSettings, startBorrow } from '../../src/store/borrow/commands';
import { selectBorrowSettings } from '../../src/store/borrow/selectors';
import { saveFocusSettings, startFocus } from '../../src/store/focus/commands';
import { refreshPlan } from '../../src/store/plan/thunks';
import { requestUnlock, setUnlockDelay } from '../../src/store/rules/changeDelay';
import { saveDailyLimit, saveTimeBlock } from '../../src/store/rules/commands';
import { requestPermission } from '../../src/store/rules/permission';
import { synchronizeProtection } from '../../src/store/rules/synchronizeProtection';
import { getLocalDateTime } from '../../src/utils/localTime';
import { createBlockDraft, createBlockSelection, createLimitDraft } from '../../test/protection/drafts';
import type { Scenario } from '../Scenario';

/** Lets time pass until the wall clock next shows `hour`:00. */
function advanceToHour(hour: number): Scenario {
  return async (_store, { clock }) => {
    const { minuteOfDay } = getLocalDateTime(clock.now(), clock.getTimeZone());
    clock.advance(((hour * 60 - minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY) * MINUTE_MS);
  };
}

export const activePlan: Scenario = async (store, services) => {
  services.plan.setState('active');
  await store.dispatch(refreshPlan());
};

export const expiredPlan: Scenario = async (store, services) => {
  services.plan.setSubscription({ expiresAt: services.clock.now() - DAY_MS, willRenew: false });
  await store.dispatch(refreshPlan());
};

export const approvedPermission: Scenario = async store => {
  await store.dispatch(requestPermission());
};

export const deniedPermission: Scenario = async (store, services) => {
  services.screenTime.setAuthResponse('denied');
  await store.dispatch(requestPermission());
};

export const activeProtection: Scenario = async (store, services) => {
  await activePlan(store, services);
  await approvedPermission(store, services);
};

/** Follows the rules whose tokens it voids. */
export const revokedPermission: Scenario = async (store, services) => {
  services.screenTime.revokeAuth();
  await store.dispatch(synchronizeProtection());
};

/** "Evening" (id `evening`): every day from 22:00 to 06:00, Instagram and TikTok, apps and websites. */
export const eveningBlock: Scenario = async store => {
  await store.dispatch(saveTimeBlock(createBlockDraft({ blockedPlatforms: ['instagram', 'tiktok'] })));
};

/** "Deep work" (id `work`): weekdays from 09:00 to 17:00, Reddit and the Games category. */
export const workBlock: Scenario = async store => {
  const selection = { ...createBlockSelection('app:Reddit'), categoryTokens: ['category:Games'] };
  const schedule = { days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };
  await store.dispatch(
    saveTimeBlock(createBlockDraft({ id: 'work', name: 'Deep work', selection, ...schedule })),
  );
};

/** "Video" (id `video`): 45 minutes of YouTube, which also closes its website. */
export const videoLimit: Scenario = async store => {
  await store.dispatch(saveDailyLimit(createLimitDraft({ blockedPlatforms: ['youtube'] })));
};

/** Follows `activeProtection`. */
export const reachedVideoLimit: Scenario = async (store, services) => {
  await videoLimit(store, services);
  services.screenTime.emitThreshold('video');
  await store.dispatch(synchronizeProtection());
};

export const lateEvening: Scenario = advanceToHour(23);

/** Instagram, TikTok and YouTube, and the Reddit website. */
export const focusApps: Scenario = async store => {
  const selection = createBlockSelection('app:Instagram', 'app:TikTok', 'app:YouTube');
  await store.dispatch(saveFocusSettings({ selection, blockedPlatforms: ['reddit'] }));
};

export const runningFocus: Scenario = async store => {
  await store.dispatch(startFocus({ minutes: 25, label: 'Write the report' }));
};

export const hourCooldown: Scenario = async store => {
  await store.dispatch(
    saveBorrowSettings({ ...selectBorrowSettings(store.getState()), cooldownMinutes: 60 }),
  );
};

/** Five minutes of Instagram. Follows `activeProtection`, `eveningBlock` and `lateEvening`. */
export const runningBorrow: Scenario = async store => {
  await store.dispatch(startBorrow({ appToken: 'app:Instagram', minutes: 5 }));
};

/** One hour. Follows `activePlan`. */
export const changeDelay: Scenario = async store => {
  await store.dispatch(setUnlockDelay(60));
};

export const requestedUnlock: Scenario = async store => {
  await store.dispatch(requestUnlock());
};
