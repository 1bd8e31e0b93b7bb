import { useServices } from '../../hooks/useServices';
import { formatLocalDate } from '../../utils/formatTime';
import { getLocalDate } from '../../utils/localTime';

/** Returns a function that formats an instant as "19 February 2027". */
export function useFormatDate(): (instant: number) => string {
  const { clock } = useServices();
  return instant => formatLocalDate(getLocalDate(instant, clock.getTimeZone()), 'd MMMM yyyy');
}
