import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { formatMinuteOfDay } from '../../../utils/formatTime';

interface TimeButtonProps {
  label: string;
  minuteOfDay: number;
  isExpanded: boolean;
  isTrailing?: boolean;
  onPress(): void;
}

export function TimeButton({
  label,
  minuteOfDay,
  isExpanded,
  isTrailing,
  onPress,
}: TimeButtonProps): ReactElement {
  const time = formatMinuteOfDay(minuteOfDay, useServices().clock.uses24HourClock());
  const [digits, dayPeriod] = time.split(' ');
  const color = isExpanded ? COLORS.accentText : undefined;
  return (
    <Touchable
      label={`${label} ${time}`}
      aria-expanded={isExpanded}
      style={[styles.button, isTrailing && styles.trailingButton]}
      onPress={onPress}
    >
      <AppText variant="caption" color={color} maxScale={1.4}>
        {label}
      </AppText>
      <View style={styles.time}>
        <AppText
          variant="hero"
          color={color}
          maxScale={1}
          style={dayPeriod ? styles.smallDigits : styles.digits}
        >
          {digits}
        </AppText>
        {dayPeriod ? (
          <AppText variant="label" color={color ?? COLORS.textMuted} maxScale={1.15}>
            {dayPeriod}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  trailingButton: { alignItems: 'flex-end' },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  digits: { fontSize: 44, lineHeight: 52 },
  smallDigits: { fontSize: 38, lineHeight: 52 },
});
