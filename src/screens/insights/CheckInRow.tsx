import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CheckIn } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { CHANGE_OPTIONS, MOOD_OPTIONS } from './checkInOptions';
import { formatCheckInWeek } from './formatDates';

interface CheckInRowProps {
  checkIn: CheckIn;
  today: LocalDate;
}

export function CheckInRow({ checkIn, today }: CheckInRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { weekStart, mood, note, changes } = checkIn;
  const detail = note.replace(/\s+/g, ' ') || changes.map(change => CHANGE_OPTIONS[change].label).join(', ');

  return (
    <ListRow
      icon={MOOD_OPTIONS[mood].icon}
      title={formatCheckInWeek(weekStart, today)}
      subtitle={[MOOD_OPTIONS[mood].label, detail].filter(Boolean).join(' · ')}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('CheckIn', { weekStart })}
    />
  );
}
