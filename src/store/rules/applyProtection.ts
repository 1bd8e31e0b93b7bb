import { applyAuthLoss } from '../../domain/rules/authorization';
import { isPlanEndUnconfirmed } from '../../domain/rules/isPlanEndUnconfirmed';
import { UNAUTHORIZED_ERROR_CODE } from '../../services/ScreenTimeService';
import { getErrorCode } from '../../utils/getErrorCode';
import { toastRequested } from '../app/slice';
import type { StoreContext } from '../types';
import { saveRecords, type HistoryWrite, type RecordsUpdate } from './saveRecords';
import { selectIsSyncFailing, selectProtectionState } from './selectors';
import { syncEnded } from './slice';
import { writeToScreenTime } from './writeToScreenTime';

export const SYNC_ERROR_MESSAGE = 'Blocking couldn’t be updated just now. Quietline will keep trying.';

/** Keeping the policy is safe after a real expiry too, because the monitor stops at its `enforcementEndsAt`. */
export function keepsPreviousPolicy({ getState, services: { clock } }: StoreContext): boolean {
  const state = selectProtectionState(getState());
  const { masterEnabled, screenTimeAuth } = state.rulesSettings;
  return (
    masterEnabled &&
    screenTimeAuth === 'approved' &&
    isPlanEndUnconfirmed(state, clock.now(), clock.readBootClock())
  );
}

/** Brings Screen Time in line with the store. An unauthorized error is recorded as a revoked permission. */
export async function applyProtection(context: StoreContext, replacesWindows = false): Promise<void> {
  const { getState, services } = context;
  if (keepsPreviousPolicy(context)) {
    return;
  }
  const writeState = () =>
    writeToScreenTime(
      services.screenTime,
      selectProtectionState(getState()),
      services.clock.now(),
      replacesWindows,
    );
  try {
    await writeState();
  } catch (error) {
    if (getErrorCode(error) !== UNAUTHORIZED_ERROR_CODE) {
      throw error;
    }
    await saveRecords(context, (state, now) => applyAuthLoss(state, 'permissionRevoked', now));
    await writeState();
  }
}

/** Runs every step, even after one fails. A failure is shown once, and retried until all steps succeed. */
export async function runSyncSteps(
  context: StoreContext,
  steps: ((context: StoreContext) => Promise<void>)[],
): Promise<void> {
  const { dispatch, getState, services } = context;
  let hasFailed = false;
  for (const step of steps) {
    try {
      await step(context);
    } catch (error) {
      services.eventLog.write('protectionSyncFailed', getErrorCode(error));
      hasFailed = true;
    }
  }
  if (hasFailed !== selectIsSyncFailing(getState())) {
    dispatch(syncEnded({ hasFailed }));
    if (hasFailed) {
      dispatch(toastRequested(SYNC_ERROR_MESSAGE));
    }
  }
}

/** Saves a change and applies it. Rejects only when saving fails, in which case nothing has changed. */
export async function commitChange(
  context: StoreContext,
  update: RecordsUpdate,
  historyWrite?: HistoryWrite,
): Promise<void> {
  await saveRecords(context, update, historyWrite);
  await runSyncSteps(context, [applyProtection]);
}
