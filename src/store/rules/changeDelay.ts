import type { UNLOCK_DELAY_OPTIONS } from '../../constants/protection';
import { MINUTE_MS } from '../../constants/time';
import { applySettings } from '../../domain/rules/editRecords';
import type { Clock } from '../../services/Clock';
import { defineCommand, DONE } from '../defineCommand';
import { selectIsPlanActive } from '../plan/selectors';
import type { StoreContext } from '../types';
import { defineGuardedCommand } from './defineGuardedCommand';
import { saveRecords } from './saveRecords';
import { selectRulesSettings, selectUnlockStatus } from './selectors';

export type UnlockDelayMinutes = (typeof UNLOCK_DELAY_OPTIONS)[number];

function readClockAnchor(clock: Clock) {
  return { wallTime: clock.now(), bootClock: clock.readBootClock() };
}

/** The boot clock restarts with the phone, so each boot needs its own anchor. */
export async function renewClockAnchor(context: StoreContext): Promise<void> {
  const settings = selectRulesSettings(context.getState());
  const clockAnchor = readClockAnchor(context.services.clock);
  if (
    settings.unlockDelayMinutes > 0 &&
    settings.clockAnchor?.bootClock.bootId !== clockAnchor.bootClock.bootId
  ) {
    await saveRecords(context, state => applySettings(state, { clockAnchor }));
  }
}

/** A new delay drops any unlock request, so it takes effect at once. */
export const setUnlockDelay = defineGuardedCommand(
  'setUnlockDelay',
  async (context, unlockDelayMinutes: UnlockDelayMinutes) => {
    if (unlockDelayMinutes > 0 && !selectIsPlanActive(context.getState())) {
      return { status: 'needsPlan' };
    }
    if (unlockDelayMinutes !== selectRulesSettings(context.getState()).unlockDelayMinutes) {
      const clockAnchor = unlockDelayMinutes > 0 ? readClockAnchor(context.services.clock) : null;
      await saveRecords(context, state =>
        applySettings(state, { unlockDelayMinutes, unlockRequest: null, clockAnchor }),
      );
    }
    return DONE;
  },
  { isExempt: (state, minutes) => minutes >= state.rulesSettings.unlockDelayMinutes },
);

/** Does nothing while an earlier request is waiting or usable. */
export const requestUnlock = defineCommand('requestUnlock', async context => {
  const { clock } = context.services;
  const requestedAt = clock.now();
  const bootClock = clock.readBootClock();
  if (selectUnlockStatus(context.getState(), requestedAt, bootClock).status === 'locked') {
    await saveRecords(context, state => {
      const availableAt = requestedAt + state.rulesSettings.unlockDelayMinutes * MINUTE_MS;
      return applySettings(state, { unlockRequest: { requestedAt, availableAt, bootClock } });
    });
  }
  return DONE;
});

export const cancelUnlock = defineCommand('cancelUnlock', async context => {
  await saveRecords(context, state => applySettings(state, { unlockRequest: null }));
  return DONE;
});
