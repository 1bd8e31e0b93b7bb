import { readAppValue } from '../../database/appValuesRepository';
import type { Database } from '../../database/Database';
import { deleteAllRows } from '../../database/deleteAllRows';
import { EMPTY_POLICY } from '../../domain/rules/buildProtectionPolicy';
import type { Services } from '../../services/Services';
import { getErrorCode } from '../../utils/getErrorCode';

export const RESET_PENDING_KEY = 'resetPending';

export class ResetIncompleteError extends Error {
  name = 'ResetIncompleteError';
}

/** The empty policy comes first, so that a callback during the later steps cannot shield anything. */
async function stopProtection({ screenTime }: Services): Promise<void> {
  await screenTime.savePolicy(EMPTY_POLICY);
  for (const windowName of await screenTime.listWindows()) {
    await screenTime.cancelWindow(windowName);
  }
  await screenTime.clearRecords();
}

async function clearPlatformData({
  launcher,
  notifications,
  websiteData,
  eventLog,
}: Services): Promise<void> {
  await launcher.saveLauncherFile({ version: 1, entries: [], designs: [] });
  await launcher.consumeLaunchResult();
  await notifications.cancelAll();
  await websiteData.removeAll();
  await eventLog.clear();
}

/**
 * Performs a requested data reset. It runs at launch, before the store exists, so nothing writes data back.
 * Every step can be repeated, and the request is deleted with the records, last, so the next launch finishes
 * an interrupted reset. The cached plan is in secure storage and stays.
 */
export async function finishPendingReset(services: Services, database: Database): Promise<void> {
  if (!(await database.runTransaction(sql => readAppValue<boolean>(sql, RESET_PENDING_KEY)))) {
    return;
  }
  try {
    await stopProtection(services);
    await clearPlatformData(services);
    await database.runTransaction(deleteAllRows);
  } catch (error) {
    services.eventLog.write('resetFailed', getErrorCode(error));
    throw new ResetIncompleteError(`A step of the data reset failed with ${getErrorCode(error)}`);
  }
}
