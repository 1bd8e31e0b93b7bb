import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';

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
  return (
    <Slider
      role="slider"
      aria-label={label}
      aria-valuetext={`${value} ${unit}`}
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
  );
}

const styles = StyleSheet.create({
  slider: { height: SIZES.touchTarget },
});
