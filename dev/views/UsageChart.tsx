import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeeklyChart } from '../../src/components/insights/WeeklyChart';
import { COLORS } from '../../src/constants/theme';
import { countDaysBetween } from '../../src/domain/insights/calendar';
import { useServices } from '../../src/hooks/useServices';
import { useToday } from '../../src/hooks/useToday';
import type { UsageChartProps } from '../../src/services/NativeViews';
import { formatMinutes } from '../../src/utils/formatTime';
import { getLocalDate } from '../../src/utils/localTime';

const SAMPLE_MINUTES = [172, 134, 96, 141, 118, 163, 105];

/** Stands in for the report extension, with sample minutes for the days up to today. */
export function UsageChart({ weekStartsAt, style }: UsageChartProps): ReactElement {
  const { clock } = useServices();
  const todayIndex = countDaysBetween(getLocalDate(weekStartsAt, clock.getTimeZone()), useToday());
  const dailyMinutes = SAMPLE_MINUTES.slice(0, Math.max(0, todayIndex) + 1);
  const averageMinutes = dailyMinutes.reduce((sum, minutes) => sum + minutes) / dailyMinutes.length;

  return (
    <View testID="usage-chart" style={[styles.report, style]}>
      <WeeklyChart
        caption="Screen time, daily average"
        value={formatMinutes(Math.round(averageMinutes))}
        dailyMinutes={dailyMinutes}
        todayIndex={todayIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  report: { backgroundColor: COLORS.card },
});
