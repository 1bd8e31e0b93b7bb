import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  color?: string;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({
  icon: Icon,
  color = COLORS.text,
  size = 22,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
