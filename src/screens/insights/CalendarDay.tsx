import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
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

/** Uses Pressable, not Touchable: the animated values of up to 31 Touchables would slow the tab's opening. */
export function CalendarDay({ date, state, onPress }: CalendarDayProps): ReactElement {
  const { color, description } = STATES[state];

  return (
    <Pressable
      role="button"
      aria-label={`${formatLocalDate(date, 'EEEE d MMMM')}, ${description}`}
      disabled={state === 'unrecorded'}
      style={styles.cell}
      onPress={() => onPress(date)}
    >
      {({ pressed }) => (
        <View
          style={[styles.circle, state === 'today' && styles.todayCircle, pressed && styles.pressedCircle]}
        >
          <AppText color={color} maxScale={1.25} style={state === 'calm' && styles.calmNumber}>
            {Number(date.slice(8))}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CAPSULE_HEIGHT,
    height: CAPSULE_HEIGHT,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedCircle: { backgroundColor: COLORS.chipBorder },
  todayCircle: { borderWidth: SIZES.border, borderColor: COLORS.accentText },
  calmNumber: { fontWeight: '600' },
});
