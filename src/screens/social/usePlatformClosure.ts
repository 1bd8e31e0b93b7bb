import type { RestrictionSummary } from '../../domain/rules/restrictions';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useServices } from '../../hooks/useServices';
import { selectPlatformClosure } from '../../store/rules/selectors';
import type { Platform } from '../../types/filters';
import { formatEndTime } from '../../utils/formatEndTime';

interface ClosureText {
  /** Such as "Closed until 06:00". */
  statusText: string;
  reasonText: string;
}

function describeReason({ source, name }: RestrictionSummary): string {
  switch (source) {
    case 'timeBlock':
      return `Your time block “${name}” is on.`;
    case 'dailyLimit':
      return 'You’ve reached today’s limit.';
    case 'focus':
      return 'Your Focus session is running.';
  }
}

/** Null while no rule closes `platform`. It renders again when a rule begins or ends. */
export function usePlatformClosure(platform: Platform): ClosureText | null {
  const { clock } = useServices();
  return useClockSelector((state, now, timeZone) => {
    const closure = selectPlatformClosure(state, now, timeZone, platform);
    if (!closure) {
      return null;
    }
    const statusText =
      closure.endsAt === null
        ? 'Closed all week'
        : `Closed until ${formatEndTime(closure.endsAt, now, timeZone, clock.uses24HourClock())}`;
    return { statusText, reasonText: describeReason(closure) };
  });
}
