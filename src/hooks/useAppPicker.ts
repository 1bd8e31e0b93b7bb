import { useRef } from 'react';
import { toastRequested } from '../store/app/slice';
import { pickApps } from '../store/rules/permission';
import type { Selection } from '../types/screenTime';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

type OpenPicker = (initialSelection: Selection, title: string) => Promise<Selection | null>;

/**
 * Returns a function that presents the system picker, or the Permission screen when permission is missing.
 * It resolves null when nothing was picked, and for a second call while the picker is open.
 */
export function useAppPicker(): OpenPicker {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isPickerOpen = useRef(false);

  return async (initialSelection, title) => {
    if (isPickerOpen.current) {
      return null;
    }
    isPickerOpen.current = true;
    const result = await dispatch(pickApps(initialSelection, title));
    isPickerOpen.current = false;
    if (result.status === 'needsPermission') {
      navigation.navigate('Permission', { isForPicker: true });
    } else if (result.status === 'failed') {
      dispatch(toastRequested('The list of apps didn’t open. Try again in a moment.'));
    }
    return result.status === 'picked' ? result.selection : null;
  };
}
