import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { DISABLED_OPACITY, PRESSED_SCALE, SPRINGS } from '../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress(): void;
}

/** The base of every control: a required label, a role, and a spring that Reduce Motion turns off. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.press))}
      style={[style, disabled && !props['aria-busy'] && styles.disabled, pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
