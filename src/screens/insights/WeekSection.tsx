import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { addWeeks, getWeekStart } from '../../domain/insights/calendar';
import { queryWeek } from '../../store/insights/queries';
import type { LocalDate } from '../../types/time';
import { FocusCard } from './FocusCard';
import { formatWeek } from './formatDates';
import { Pager } from './Pager';
import { PauseCard } from './PauseCard';
import { QueryFailure } from './QueryFailure';
import { ScreenTimeCard } from './ScreenTimeCard';
import { useInsightsQuery } from './useInsightsQuery';

interface WeekSectionProps {
  firstDate: LocalDate;
  today: LocalDate;
}

export function WeekSection({ firstDate, today }: WeekSectionProps): ReactElement {
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addWeeks(getWeekStart(today), weekOffset);
  const { data: week, hasFailed, retry } = useInsightsQuery(queryWeek, weekStart);

  return (
    <View style={styles.section}>
      <Pager
        title={formatWeek(weekStart, today)}
        unit="week"
        hasPrevious={weekStart > firstDate}
        hasNext={weekOffset < 0}
        onStep={step => setWeekOffset(weekOffset + step)}
      />
      <View style={styles.cards}>
        <ScreenTimeCard weekStart={weekStart} />
        {hasFailed ? (
          <QueryFailure subject="Your week" onRetry={retry} />
        ) : (
          <>
            <FocusCard weekStart={week?.weekStart ?? weekStart} days={week?.days} today={today} />
            {week && week.pauseCount > 0 && (
              <PauseCard pauseCount={week.pauseCount} backOutCount={week.backOutCount} />
            )}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The pager's touch targets already leave space above the title.
  section: { marginTop: -SPACING.gapLarge },
  cards: { gap: SPACING.gapLarge },
});
