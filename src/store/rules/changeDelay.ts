import type { UNLOCK_DELAY_OPTIONS } from '../../constants/protection';
import { MINUTE_MS } from '../../constants/time';
import { applySettings } from '../../domain/rules/editRecords';
import { selectIsPlanActive } from '../plan/selectors';
import { defineCommand, DONE } from '../defineCommand';
import { defineGuardedCommand } from './defineGuardedCommand';
import { saveRecords } from './saveRecords';
import { selectRulesSettings, selectUnlockStatus } from './selectors';

export type UnlockDelayMinutes = (typeof UNLOCK_DELAY_OPTIONS)[number];

/** A new delay drops any unlock request, so it takes effect at once. */
export const setUnlockDelay = defineGuardedCommand(
  'setUnlockDelay',
  async (context, unlockDelayMinutes: UnlockDelayMinutes) => {
    if (unlockDelayMinutes > 0 && !selectIsPlanActive(context.getState())) {
      return { status: 'needsPlan' };
    }
    if (unlockDelayMinutes !== selectRulesSettings(context.getState()).unlockDelayMinutes) {
      await saveRecords(context, state => applySettings(state, { unlockDelayMinutes, unlockRequest: null }));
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
