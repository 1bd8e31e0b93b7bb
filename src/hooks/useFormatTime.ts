import { formatMinuteOfDay } from '../utils/formatTime';
import { getLocalDateTime } from '../utils/localTime';
import { useServices } from './useServices';

/** Returns a function that formats an instant as a time of day on the user's 12- or 24-hour clock. */
export function useFormatTime(): (instant: number) => string {
  const { clock } = useServices();
  return instant =>
    formatMinuteOfDay(getLocalDateTime(instant, clock.getTimeZone()).minuteOfDay, clock.uses24HourClock());
}
