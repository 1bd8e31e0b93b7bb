import { applyApproval, applyAuthLoss } from '../../domain/rules/authorization';
import type { ScreenTimeAuthStatus } from '../../types/screenTime';
import { getErrorCode } from '../../utils/getErrorCode';
import { defineCommand, DONE } from '../defineCommand';
import type { AppThunk } from '../types';
import { applyProtection, runSyncSteps } from './applyProtection';
import { saveRecords } from './saveRecords';
import { selectPermissionStatus } from './selectors';
import { authRequestEnded, authRequestStarted } from './slice';
import { applyWithRegistration } from './synchronizeProtection';

type PermissionResult = { status: ScreenTimeAuthStatus | 'busy' | 'failed' };

export const saveAuthResponse = defineCommand(
  'saveAuthResponse',
  async (context, status: 'approved' | 'denied') => {
    const installationId = await context.services.screenTime.getInstallationId();
    await saveRecords(context, (state, now) =>
      status === 'approved'
        ? applyApproval(state, installationId)
        : applyAuthLoss(state, 'permissionRevoked', now),
    );
    await runSyncSteps(context, [applyWithRegistration]);
    return { status };
  },
);

const registerWindowsAgain = defineCommand(
  'registerWindowsAgain',
  async context => {
    await saveRecords(context, state => state);
    await runSyncSteps(context, [() => applyProtection(context, true)]);
    return DONE;
  },
  { errorMessage: null },
);

/** An error leaves the stored status alone: it can be a network error, which voids no tokens. */
function requestAuth(): AppThunk<Promise<PermissionResult>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const status = await services.screenTime.requestAuth();
      return status === 'notDetermined' ? { status } : await dispatch(saveAuthResponse(status));
    } catch (error) {
      services.eventLog.write('requestAuthFailed', getErrorCode(error));
      return { status: 'failed' };
    }
  };
}

export function requestPermission(): AppThunk<Promise<PermissionResult>> {
  return async (dispatch, getState) => {
    if (selectPermissionStatus(getState()) === 'checking') {
      return { status: 'busy' };
    }
    dispatch(authRequestStarted());
    const result = await dispatch(requestAuth());
    dispatch(authRequestEnded());
    return result;
  };
}

/**
 * For a status that stays `notDetermined` after a cold start. Registration comes first because it reveals a
 * revocation without a prompt; a prompt that the user approved would hide that the tokens are void.
 */
export function confirmPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isApproved = () => selectPermissionStatus(getState()) === 'approved';
    try {
      if (!isApproved() || (await services.screenTime.getAuthStatus()) !== 'notDetermined') {
        return;
      }
      await dispatch(registerWindowsAgain());
      if (isApproved() && (await services.screenTime.listWindows()).length > 0) {
        await dispatch(requestAuth());
      }
    } catch (error) {
      services.eventLog.write('confirmPermissionFailed', getErrorCode(error));
    }
  };
}
