import type { AppThunk } from '../store/types';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

type DispatchGuarded = <Result extends { status: string }>(
  command: AppThunk<Promise<Result>>,
) => Promise<Result>;

/**
 * Returns a dispatch function for commands that the change delay guards. A `locked` result opens the Unlock
 * screen above the current one, which stays mounted and so keeps its draft.
 */
export function useGuardedCommand(): DispatchGuarded {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async command => {
    const result = await dispatch(command);
    if (result.status === 'locked') {
      navigation.navigate('Unlock');
    }
    return result;
  };
}
