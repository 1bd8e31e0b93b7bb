import { pickApps } from '../store/rules/pickApps';
import type { Selection } from '../types/screenTime';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

type OpenPicker = (initialSelection: Selection, title: string) => Promise<Selection | null>;

/**
 * Returns a function that presents the system picker, or the Permission screen when permission is missing.
 * It resolves null when nothing was picked.
 */
export function useAppPicker(): OpenPicker {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return async (initialSelection, title) => {
    const result = await dispatch(pickApps(initialSelection, title));
    if (result.status === 'needsPermission') {
      navigation.navigate('Permission', { returnsOnApproval: true });
    }
    return result.status === 'picked' ? result.selection : null;
  };
}
