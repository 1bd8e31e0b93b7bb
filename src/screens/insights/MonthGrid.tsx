import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import { DAYS_PER_WEEK } from '../../constants/time';
import { WEEKDAY_NAMES } from '../../constants/weekdays';
import { buildMonthGrid, findRuns, type Run } from '../../domain/insights/calendar';
import type { CalmDay } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { CalendarDay, CAPSULE_HEIGHT, type DayState } from './CalendarDay';

interface MonthGridProps {
  monthStart: LocalDate;
  days: CalmDay[];
  firstDate: LocalDate;
  today: LocalDate;
  onDayPress(date: LocalDate): void;
}

function getRunFrame({ startIndex, length }: Run): ViewStyle {
  return { left: `${(100 * startIndex) / DAYS_PER_WEEK}%`, width: `${(100 * length) / DAYS_PER_WEEK}%` };
}

export function MonthGrid({ monthStart, days, firstDate, today, onDayPress }: MonthGridProps): ReactElement {
  const getDayState = (date: LocalDate | null): DayState => {
    if (!date || date < firstDate || date > today) {
      return 'unrecorded';
    }
    if (date === today) {
      return 'today';
    }
    const day = days.find(candidate => candidate.date === date);
    if (!day) {
      return 'loading';
    }
    return day.calm ? 'calm' : 'notCalm';
  };

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map(name => (
          <AppText key={name} variant="overline" align="center" maxScale={1.3} style={styles.weekday}>
            {name[0]}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(monthStart).map((dates, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {findRuns(dates.map(date => getDayState(date) === 'calm')).map(run => (
            <View key={run.startIndex} style={[styles.capsuleFrame, getRunFrame(run)]}>
              <View style={styles.capsule} />
            </View>
          ))}
          {dates.map((date, columnIndex) =>
            date ? (
              <CalendarDay key={columnIndex} date={date} state={getDayState(date)} onPress={onDayPress} />
            ) : (
              <View key={columnIndex} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const CAPSULE_INSET = (SIZES.touchTarget - CAPSULE_HEIGHT) / 2;

const styles = StyleSheet.create({
  // The overhang keeps each cell 44 pt wide on a 375 pt screen, and aligns the capsules with the card's text.
  grid: { marginHorizontal: -CAPSULE_INSET },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: 4 },
  emptyCell: { flex: 1 },
  capsuleFrame: { position: 'absolute', top: 0, bottom: 0, padding: CAPSULE_INSET },
  capsule: { flex: 1, borderRadius: RADII.round, backgroundColor: COLORS.accentSelected },
});
