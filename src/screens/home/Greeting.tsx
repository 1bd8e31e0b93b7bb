import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { formatLocalDate } from '../../utils/formatTime';
import { getLocalDateTime } from '../../utils/localTime';
import { StreakChip } from './StreakChip';

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function Greeting(): ReactElement {
  const today = useToday();
  const greeting = useClockSelector((_state, now, timeZone) =>
    getGreeting(getLocalDateTime(now, timeZone).minuteOfDay / 60),
  );
  return (
    <PageTitle title={greeting} subtitle={formatLocalDate(today, 'EEEE d MMMM')} accessory={<StreakChip />} />
  );
}
