import { getErrorCode } from '../../utils/getErrorCode';
import type { AppThunk } from '../types';
import { toastRequested } from './slice';

/** Opens a website, an email address or a phone number outside the app. */
export function openExternalLink(url: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.systemLinks.openWebsite(url);
    } catch (error) {
      services.eventLog.write('openExternalLinkFailed', getErrorCode(error));
      dispatch(toastRequested('That link didn’t open.'));
    }
  };
}
