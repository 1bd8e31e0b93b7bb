import { useCallback, useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { SECOND_MS } from '../constants/time';
import type { RootState } from '../store/types';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/**
 * Like `useAppSelector`, for values that also depend on the time. `select` runs on every store change and
 * once a second, but the component renders only when the result changes under `isEqual`.
 */
export function useClockSelector<Value>(
  select: (state: RootState, now: number, timeZone: string) => Value,
  isEqual: (previous: Value, next: Value) => boolean = shallowEqual,
): Value {
  const store = useAppStore();
  const { clock } = useServices();
  const snapshot = useRef<{ value: Value }>(null);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(onChange);
      const interval = setInterval(onChange, SECOND_MS);
      return () => {
        unsubscribeFromStore();
        clearInterval(interval);
      };
    },
    [store],
  );

  return useSyncExternalStore(subscribe, () => {
    const value = select(store.getState(), clock.now(), clock.getTimeZone());
    if (!snapshot.current || !isEqual(snapshot.current.value, value)) {
      snapshot.current = { value };
    }
    return snapshot.current.value;
  });
}
