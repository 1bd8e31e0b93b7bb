import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import type { LocalDate } from '../../types/time';
import { formatLocalDate } from '../../utils/formatTime';

export const CAPSULE_HEIGHT = 34;

const STATES = {
  calm: { color: COLORS.accentText, description: 'calm' },
  notCalm: { color: COLORS.textSecondary, description: 'not calm' },
  today: { color: COLORS.text, description: 'today' },
  loading: { color: COLORS.textFaint, description: 'loading' },
  unrecorded: { color: COLORS.textFaint, description: 'no record' },
};

export type DayState = keyof typeof STATES;

interface CalendarDayProps {
  date: LocalDate;
  state: DayState;
  onPress(date: LocalDate): void;
}

export function CalendarDay({ date, state, onPress }: CalendarDayProps): ReactElement {
  const { color, description } = STATES[state];
  const number = (
    <View style={[styles.circle, state === 'today' && styles.todayCircle]}>
      <AppText color={color} maxScale={1.25} style={state === 'calm' && styles.calmNumber}>
        {Number(date.slice(8))}
      </AppText>
    </View>
  );

  if (state === 'unrecorded') {
    return (
      <View aria-hidden style={styles.cell}>
        {number}
      </View>
    );
  }
  return (
    <Touchable
      label={`${formatLocalDate(date, 'EEEE d MMMM')}, ${description}`}
      style={styles.cell}
      onPress={() => onPress(date)}
    >
      {number}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { width: CAPSULE_HEIGHT, height: CAPSULE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  todayCircle: { borderRadius: RADII.round, borderWidth: SIZES.border, borderColor: COLORS.accentText },
  calmNumber: { fontWeight: '600' },
});
