import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { MINUTES_PER_DAY } from '../../../constants/time';
import { useServices } from '../../../hooks/useServices';

const TICKS_24_HOUR = ['00', '06', '12', '18', '24'];
const TICKS_12_HOUR = ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'];

interface DayTimelineProps {
  startMinute: number;
  durationMinutes: number;
}

function toPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

/** The blocked share of a day, from midnight to midnight. Decoration: the times above it say the same. */
export function DayTimeline({ startMinute, durationMinutes }: DayTimelineProps): ReactElement {
  const ticks = useServices().clock.uses24HourClock() ? TICKS_24_HOUR : TICKS_12_HOUR;
  const width = toPercentage(durationMinutes);
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={styles.track}>
        {/* The track clips both spans; the second is the previous day's, which shows the part after midnight. */}
        <View style={[styles.span, { left: toPercentage(startMinute), width }]} />
        <View style={[styles.span, { left: toPercentage(startMinute - MINUTES_PER_DAY), width }]} />
      </View>
      <View style={styles.ticks}>
        {ticks.map((tick, index) => (
          <AppText key={index} variant="overline" maxScale={1.3} style={styles.tick}>
            {tick}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.gapSmall },
  track: { height: 8, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: COLORS.inputBorder },
  span: { position: 'absolute', top: 0, bottom: 0, backgroundColor: COLORS.accent },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { fontWeight: '400', letterSpacing: 0 },
});
