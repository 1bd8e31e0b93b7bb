import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import { Card } from './Card';
import { HeroNumber } from './HeroNumber';
import { IconButton } from './IconButton';
import { ValueSlider, type ValueSliderProps } from './ValueSlider';

/** A large value above its slider, between buttons that step it exactly. */
export function SliderCard(sliderProps: ValueSliderProps): ReactElement {
  const { label, value, min, max, step = 1, unit, onChange, onChangeEnd } = sliderProps;

  const handleStep = (nextValue: number) => {
    onChange(nextValue);
    onChangeEnd?.(nextValue);
  };

  return (
    <Card style={styles.card}>
      <View style={styles.valueRow}>
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon={Minus}
          color={COLORS.textMuted}
          disabled={value <= min}
          onPress={() => handleStep(Math.max(min, value - step))}
        />
        <View style={styles.value}>
          <HeroNumber value={value} caption={unit} isCentered />
        </View>
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon={Plus}
          color={COLORS.textMuted}
          disabled={value >= max}
          onPress={() => handleStep(Math.min(max, value + step))}
        />
      </View>
      <ValueSlider {...sliderProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.gap },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
