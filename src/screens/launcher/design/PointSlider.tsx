import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ValueSlider } from '../../../components/ValueSlider';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';

const MAX_TEXT_SCALE = 1.4;
const COLUMN_WIDTHS = { label: 60, value: 42 };

interface PointSliderProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  onDrag(value: number): void;
  onDragEnd(value: number): void;
}

export function PointSlider({ label, value, range, onDrag, onDragEnd }: PointSliderProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const textScale = Math.min(useFontScale(), MAX_TEXT_SCALE);
  const shownValue = draggedValue ?? value;

  const handleChange = (newValue: number) => {
    setDraggedValue(newValue);
    onDrag(newValue);
  };

  const handleChangeEnd = (newValue: number) => {
    setDraggedValue(null);
    onDragEnd(newValue);
  };

  return (
    <View style={styles.row}>
      <AppText
        variant="label"
        color={COLORS.textMuted}
        maxScale={MAX_TEXT_SCALE}
        style={{ width: COLUMN_WIDTHS.label * textScale }}
      >
        {label}
      </AppText>
      <View style={styles.slider}>
        <ValueSlider
          label={label}
          unit="points"
          value={shownValue}
          {...range}
          onChange={handleChange}
          onChangeEnd={handleChangeEnd}
        />
      </View>
      <AppText
        color={COLORS.text}
        align="right"
        maxScale={MAX_TEXT_SCALE}
        style={[styles.value, { width: COLUMN_WIDTHS.value * textScale }]}
      >
        {shownValue} pt
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  slider: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
