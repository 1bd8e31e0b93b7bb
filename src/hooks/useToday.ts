import type { LocalDate } from '../types/time';
import { getLocalDate } from '../utils/localTime';
import { useClockSelector } from './useClockSelector';

export function useToday(): LocalDate {
  return useClockSelector((_state, now, timeZone) => getLocalDate(now, timeZone));
}
