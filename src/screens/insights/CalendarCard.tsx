import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme';
import { addMonths, getMonthStart } from '../../domain/insights/calendar';
import { queryMonth } from '../../store/insights/queries';
import type { LocalDate } from '../../types/time';
import { formatDateNearToday } from './formatDates';
import { MonthGrid } from './MonthGrid';
import { Pager } from './Pager';
import { QueryFailure } from './QueryFailure';
import { StreakHeadline } from './StreakHeadline';
import { useInsightsQuery } from './useInsightsQuery';

interface CalendarCardProps {
  firstDate: LocalDate;
  today: LocalDate;
  onDayPress(date: LocalDate): void;
}

export function CalendarCard({ firstDate, today, onDayPress }: CalendarCardProps): ReactElement {
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = addMonths(getMonthStart(today), monthOffset);
  const { data: days = [], hasFailed, retry } = useInsightsQuery(queryMonth, monthStart);

  return (
    <Card style={styles.card}>
      <StreakHeadline isFirstDay={today <= firstDate} />
      <Pager
        title={formatDateNearToday(monthStart, 'MMMM', today)}
        unit="month"
        hasPrevious={monthStart > firstDate}
        hasNext={monthOffset < 0}
        onStep={step => setMonthOffset(monthOffset + step)}
      />
      {hasFailed ? (
        <QueryFailure subject="Your calendar" onRetry={retry} />
      ) : (
        <MonthGrid
          monthStart={monthStart}
          days={days}
          firstDate={firstDate}
          today={today}
          onDayPress={onDayPress}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.gapLarge },
});
