import type { UnlockStatus } from '../domain/rules/unlockStatus';
import { selectUnlockStatus } from '../store/rules/selectors';
import { useClockSelector } from './useClockSelector';
import { useServices } from './useServices';

/** The status changes every second during a request, so `select` narrows it to what the component shows. */
export function useUnlockStatus<Value>(select: (unlock: UnlockStatus) => Value): Value {
  const { clock } = useServices();
  return useClockSelector((state, now) => select(selectUnlockStatus(state, now, clock.readBootClock())));
}
