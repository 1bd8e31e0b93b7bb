import { isChangeLocked } from '../../domain/rules/unlockStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppPicker } from '../../hooks/useAppPicker';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useGuardedCommand } from '../../hooks/useGuardedCommand';
import { useUnlockStatus } from '../../hooks/useUnlockStatus';
import { toastRequested } from '../../store/app/slice';
import { saveSelection } from '../../store/rules/commands';
import { selectRulesSettings } from '../../store/rules/selectors';
import { formatViolation } from './selectionText';

/** Returns a function that presents the picker for the always-available apps and saves the result. */
export function useAlwaysAvailablePicker(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const dispatchGuarded = useGuardedCommand();
  const navigation = useAppNavigation();
  const openPicker = useAppPicker();
  const { alwaysAvailableTokens, isAlwaysAvailableVoid } = useAppSelector(selectRulesSettings);
  const isLocked = useUnlockStatus(isChangeLocked);

  return async () => {
    // No draft holds the picker's result, so the unlock comes before the picker.
    if (isLocked && !isAlwaysAvailableVoid) {
      navigation.navigate('Unlock');
      return;
    }
    const selection = await openPicker(
      { applicationTokens: alwaysAvailableTokens, categoryTokens: [] },
      'Always available',
    );
    if (!selection) {
      return;
    }
    const result = await dispatchGuarded(saveSelection({ kind: 'alwaysAvailable' }, selection));
    if (result.status === 'limitExceeded') {
      dispatch(toastRequested(formatViolation(result.violation)));
    } else if (result.status === 'done' && selection.categoryTokens.length > 0) {
      dispatch(toastRequested('Only single apps can stay available. Open the category and tick its apps.'));
    }
  };
}
