import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ValueSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The unit that VoiceOver reads after the value. */
  unit: string;
  onChange(value: number): void;
  onChangeEnd?(value: number): void;
}

export function ValueSlider({
  label,
  value,
  min,
  max,
  step = 1,
  unit,
  onChange,
  onChangeEnd,
}: ValueSliderProps): ReactElement {
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const nextValue = value + (nativeEvent.actionName === 'increment' ? step : -step);
    if (nextValue >= min && nextValue <= max) {
      onChange(nextValue);
      onChangeEnd?.(nextValue);
    }
  };

  // VoiceOver gets the wrapper, because the native slider would announce a percentage and no label.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={`${value} ${unit}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        aria-hidden
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.inputBorder}
        thumbTintColor={COLORS.text}
        style={styles.slider}
        onValueChange={onChange}
        onSlidingComplete={onChangeEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget },
});
