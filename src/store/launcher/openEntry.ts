import {
  getActionAfterPause,
  getDirectAction,
  getTapAction,
  opensThroughShortcuts,
} from '../../domain/launcher/entryActions';
import type { LauncherEntry } from '../../types/launcher';
import type { LaunchAction } from '../../types/launcherFile';
import { getErrorCode } from '../../utils/getErrorCode';
import { navigationRequested, toastRequested } from '../app/slice';
import type { AppThunk } from '../types';
import { recordOpenResult } from './entryCommands';
import { selectEntry, selectOpenModes } from './selectors';

/** `unconfirmed`: Shortcuts opened, and only the user can tell whether the app did. */
type EntryTestResult = 'opened' | 'failed' | 'unconfirmed';

/** Resolves with whether the action succeeded. */
function performAction(action: LaunchAction): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    if (action.type === 'openRoute') {
      dispatch(navigationRequested(action.route));
      return true;
    }
    try {
      return await services.launcher.openUrl(action);
    } catch (error) {
      services.eventLog.write('openUrlFailed', getErrorCode(error));
      return false;
    }
  };
}

export function handleOpenFailure(entryId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(recordOpenResult(entryId, false));
    dispatch(navigationRequested({ name: 'ConnectionGuide', params: { entryId } }));
  };
}

/** Does what a tap on the entry's widget row does. `hasPaused` continues after the entry's pause. */
export function openEntry(
  entryId: string,
  { hasPaused = false }: { hasPaused?: boolean } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState(), entryId);
    if (!entry) {
      dispatch(toastRequested('That app is no longer in your launcher.'));
      return;
    }
    const getAction = hasPaused ? getActionAfterPause : getTapAction;
    const hasOpened = await dispatch(performAction(getAction(entry, selectOpenModes(getState()))));
    if (!hasOpened) {
      await dispatch(handleOpenFailure(entryId));
    }
  };
}

/** Opens `entry` without its pause. `recordTestResult` stores the outcome. */
export function testEntry(entry: LauncherEntry): AppThunk<Promise<EntryTestResult>> {
  return async (dispatch, getState) => {
    const action = getDirectAction(entry, selectOpenModes(getState()));
    if (!(await dispatch(performAction(action)))) {
      return 'failed';
    }
    return opensThroughShortcuts(action) ? 'unconfirmed' : 'opened';
  };
}
