import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/insights/Figure';
import { Section } from '../../components/Section';
import { sumTotal } from '../../domain/insights/calmDay';
import { queryWeek } from '../../store/insights/queries';
import type { CalmDay } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { formatMinutes } from '../../utils/formatTime';
import { formatWeek } from './formatDates';
import { QueryFailure } from './QueryFailure';
import { useInsightsQuery } from './useInsightsQuery';

const FIGURES: Record<string, (days: CalmDay[]) => string> = {
  'Calm days': days => `${days.filter(day => day.calm).length} of ${days.length}`,
  Focus: days => formatMinutes(sumTotal(days, 'focusMinutes')),
  Borrows: days => String(sumTotal(days, 'borrowCount')),
  'Limits reached': days => String(sumTotal(days, 'limitBreaches')),
};

interface WeekNumbersProps {
  weekStart: LocalDate;
  today: LocalDate;
}

/** Counts only the days that have ended. */
export function WeekNumbers({ weekStart, today }: WeekNumbersProps): ReactElement {
  const { data: week, hasFailed, retry } = useInsightsQuery(queryWeek, weekStart);
  const days = week?.days.filter(day => day.date < today);

  if (hasFailed) {
    return <QueryFailure subject="The week’s numbers" onRetry={retry} />;
  }
  return (
    <Section title={`${formatWeek(weekStart, today)} in numbers`}>
      <Card style={styles.card}>
        {Object.entries(FIGURES).map(([caption, formatValue]) => (
          <View key={caption} style={styles.cell}>
            <Figure caption={caption} value={days ? formatValue(days) : ' '} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { width: '50%' },
});
