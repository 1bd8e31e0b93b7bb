import { UNAUTHORIZED_ERROR_CODE } from '../../services/ScreenTimeService';
import type { Selection } from '../../types/screenTime';
import { getErrorCode } from '../../utils/getErrorCode';
import { toastRequested } from '../app/slice';
import type { AppThunk } from '../types';
import { saveAuthResponse } from './permission';
import { selectPermissionStatus } from './selectors';
import { pickerClosed, pickerOpened } from './slice';

export type PickResult =
  | { status: 'picked'; selection: Selection }
  | { status: 'cancelled' | 'needsPermission' | 'busy' | 'failed' };

/** Presents the system picker and saves nothing. A call while it is open resolves `busy`. */
export function pickApps(initialSelection: Selection, title: string): AppThunk<Promise<PickResult>> {
  return async (dispatch, getState, { services }) => {
    if (selectPermissionStatus(getState()) !== 'approved') {
      return { status: 'needsPermission' };
    }
    if (getState().rules.isPickerOpen) {
      return { status: 'busy' };
    }
    const { applicationTokens, categoryTokens } = initialSelection;
    dispatch(pickerOpened());
    try {
      const selection = await services.screenTime.pickSelection({ applicationTokens, categoryTokens }, title);
      return selection ? { status: 'picked', selection } : { status: 'cancelled' };
    } catch (error) {
      services.eventLog.write('pickAppsFailed', getErrorCode(error));
      if (getErrorCode(error) === UNAUTHORIZED_ERROR_CODE) {
        await dispatch(saveAuthResponse('denied'));
        return { status: 'needsPermission' };
      }
      dispatch(toastRequested('The list of apps didn’t open. Try again in a moment.'));
      return { status: 'failed' };
    } finally {
      dispatch(pickerClosed());
    }
  };
}
