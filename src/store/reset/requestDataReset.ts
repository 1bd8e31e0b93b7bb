import { writeAppValue } from '../../database/appValuesRepository';
import { restartRequested } from '../app/slice';
import { DONE } from '../defineCommand';
import { defineGuardedCommand } from '../rules/defineGuardedCommand';
import { RESET_PENDING_KEY } from './finishPendingReset';

/** Stores the request and restarts the store; `finishPendingReset` does the work in between. */
export const requestDataReset = defineGuardedCommand('requestDataReset', async ({ database, dispatch }) => {
  await database.runTransaction(sql => writeAppValue(sql, RESET_PENDING_KEY, true));
  dispatch(restartRequested());
  return DONE;
});
