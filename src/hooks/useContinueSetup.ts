import { selectMissingSelections, selectPermissionStatus } from '../store/rules/selectors';
import type { RootState } from '../store/types';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';

function selectSetupRoute(state: RootState): 'Permission' | 'ChooseApps' | 'SetupResult' {
  if (selectPermissionStatus(state) !== 'approved') {
    return 'Permission';
  }
  return selectMissingSelections(state).length > 0 ? 'ChooseApps' : 'SetupResult';
}

/** Returns a function that replaces the current screen with the next step towards active blocking. */
export function useContinueSetup(): () => void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  return () => {
    // A purchase or a prompt can finish after the user has left the screen.
    if (navigation.isFocused()) {
      navigation.replace(selectSetupRoute(store.getState()));
    }
  };
}
