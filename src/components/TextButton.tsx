import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES, type TextVariant } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  color?: string;
  variant?: TextVariant;
  disabled?: boolean;
  onPress(): void;
}

export function TextButton({
  label,
  color = COLORS.accentText,
  variant = 'row',
  disabled,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} disabled={disabled} style={styles.button} onPress={onPress}>
      <AppText variant={variant} color={color} maxScale={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
