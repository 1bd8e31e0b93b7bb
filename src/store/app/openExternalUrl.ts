import { getErrorCode } from '../../utils/getErrorCode';
import type { AppThunk } from '../types';
import { toastRequested } from './slice';

/** Opens a website, an email address or a phone number outside the app. */
export function openExternalUrl(url: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.systemLinks.openExternalUrl(url);
    } catch (error) {
      services.eventLog.write('openExternalUrlFailed', getErrorCode(error));
      dispatch(toastRequested('That link didn’t open.'));
    }
  };
}
