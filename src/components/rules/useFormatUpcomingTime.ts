import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { getLocalDate } from '../../utils/localTime';

/** Returns a function that formats an instant within the next 24 hours as "13:00" or "13:00 tomorrow". */
export function useFormatUpcomingTime(): (instant: number) => string {
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const today = useToday();
  return instant =>
    getLocalDate(instant, clock.getTimeZone()) === today
      ? formatTime(instant)
      : `${formatTime(instant)} tomorrow`;
}
