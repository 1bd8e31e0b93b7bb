import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { COLORS, RADII, SIZES, SPRINGS } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, disabled, onChange }: ToggleProps): ReactElement {
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRINGS.sheet) }],
  }));

  const handlePress = () => {
    haptics.playSelection();
    onChange(!isOn);
  };

  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      style={styles.target}
      onPress={handlePress}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  track: { width: 50, padding: 2, borderRadius: RADII.round, backgroundColor: COLORS.track },
  activeTrack: { backgroundColor: COLORS.accent },
  thumb: { width: 26, height: 26, borderRadius: RADII.round, backgroundColor: COLORS.text },
});
