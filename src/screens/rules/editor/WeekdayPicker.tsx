import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { COLORS, RADII, SIZES } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { WEEKDAYS } from '../weekdays';

interface WeekdayPickerProps {
  days: number[];
  onChange(days: number[]): void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { haptics } = useServices();

  const handlePress = (day: number) => {
    haptics.playSelection();
    onChange(days.includes(day) ? days.filter(other => other !== day) : [...days, day].sort());
  };

  return (
    <View style={styles.row}>
      {WEEKDAYS.map(({ day, name }) => {
        const isSelected = days.includes(day);
        return (
          <Touchable
            key={day}
            label={name}
            role="checkbox"
            aria-checked={isSelected}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => handlePress(day)}
          >
            <AppText variant="button" color={isSelected ? COLORS.accentText : COLORS.textMuted}>
              {name[0]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
    borderColor: COLORS.chipBorder,
    backgroundColor: COLORS.chip,
  },
  selectedDay: { borderColor: COLORS.accentText, backgroundColor: COLORS.accentSelected },
});
