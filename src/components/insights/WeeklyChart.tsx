import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { WEEKDAY_NAMES } from '../../constants/weekdays';
import { formatMinutesInWords } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { CHART_MAX_SCALE, Figure } from './Figure';

const CHART_HEIGHT = 160;

interface WeeklyChartProps {
  caption: string;
  value: string;
  /** From Monday. A missing entry is drawn as a stub. */
  dailyMinutes?: number[];
  /** 0 is Monday. An index outside the week highlights no bar. */
  todayIndex?: number;
}

function getBarColor(minutes: number, isToday: boolean): string {
  if (minutes === 0) {
    return COLORS.cardBorder;
  }
  return isToday ? COLORS.accent : COLORS.accentSelected;
}

/** Keep the layout equal to ios/Report/WeeklyUsageChart.swift, which is shown next to this chart. */
export function WeeklyChart({
  caption,
  value,
  dailyMinutes = [],
  todayIndex,
}: WeeklyChartProps): ReactElement {
  const maxMinutes = Math.max(1, ...dailyMinutes);
  return (
    <View style={styles.chart}>
      <Figure caption={caption} value={value} />
      <View style={styles.columns}>
        {WEEKDAY_NAMES.map((name, dayIndex) => {
          const minutes = dailyMinutes[dayIndex] ?? 0;
          const backgroundColor = getBarColor(minutes, dayIndex === todayIndex);
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={`${name}, ${formatMinutesInWords(minutes)}`}
              style={styles.column}
            >
              <View style={styles.track}>
                <View style={[styles.bar, { height: `${(100 * minutes) / maxMinutes}%`, backgroundColor }]} />
              </View>
              <AppText variant="overline" align="center" maxScale={CHART_MAX_SCALE} style={styles.initial}>
                {name[0]}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, gap: SPACING.gapLarge },
  columns: { flex: 1, flexDirection: 'row', gap: 18 },
  column: { flex: 1, gap: SPACING.gapSmall },
  track: { flex: 1 },
  bar: { position: 'absolute', bottom: 0, width: '100%', minHeight: 4, borderRadius: RADII.segment },
  initial: { fontWeight: '400' },
});
