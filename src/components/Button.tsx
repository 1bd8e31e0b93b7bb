import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: COLORS.onAccent, frame: { backgroundColor: COLORS.accent, borderColor: COLORS.accent } },
  neutral: { color: COLORS.text, frame: { backgroundColor: COLORS.input, borderColor: COLORS.inputBorder } },
  add: { color: COLORS.text, frame: { borderColor: COLORS.accentText, borderStyle: 'dashed' } },
  destructive: {
    color: COLORS.errorText,
    frame: { backgroundColor: COLORS.input, borderColor: COLORS.inputBorder },
  },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  disabled,
  isBusy,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { color, frame } = VARIANTS[disabled ? 'neutral' : variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, frame, style]}
      onPress={onPress}
    >
      {isBusy ? <ActivityIndicator color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText variant="button" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
  },
  label: { flexShrink: 1 },
});
