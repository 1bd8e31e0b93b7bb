import { getErrorCode } from '../../utils/getErrorCode';
import type { AppThunk } from '../types';
import { recordOpenResult } from './entryCommands';
import { handleOpenFailure, openEntry } from './openEntry';

/** Finishes the latest widget tap, which the scene delegate has already handled as far as it can. */
export function importLaunchResult(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.launcher.consumeLaunchResult().catch((error: unknown) => {
      services.eventLog.write('consumeLaunchResultFailed', getErrorCode(error));
      return null;
    });
    switch (result?.status) {
      case 'opened':
        await dispatch(recordOpenResult(result.entryId, true));
        return;
      case 'failed':
        return dispatch(handleOpenFailure(result.entryId));
      // An entry that is missing from a damaged or outdated launcher.json can still be in SQLite.
      case 'unknownEntry':
      case 'routeRequested':
        return dispatch(openEntry(result.entryId));
    }
  };
}
