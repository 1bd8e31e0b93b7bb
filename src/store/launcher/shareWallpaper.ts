import { getErrorCode } from '../../utils/getErrorCode';
import { toastRequested } from '../app/slice';
import type { AppThunk } from '../types';

export function shareWallpaper(color: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.sharing.shareWallpaper(color);
    } catch (error) {
      services.eventLog.write('shareWallpaperFailed', getErrorCode(error));
      dispatch(toastRequested('The wallpaper couldn’t be made. Please try again.'));
    }
  };
}
