import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for VoiceOver. */
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  textStyle?: StyleProp<TextStyle>;
  onPress(): void;
}

/** The pill is 36 pt high inside a 44 pt target, so wrapped chips need a `columnGap` but no `rowGap`. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  icon: Icon,
  trailingIcon: TrailingIcon,
  textStyle,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? COLORS.accentText : COLORS.text;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {Icon && <Icon size={15} color={color} />}
        <AppText
          variant="label"
          color={color}
          maxScale={1.5}
          numberOfLines={1}
          style={[styles.label, textStyle]}
        >
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapSmall,
    paddingHorizontal: 14,
    borderRadius: RADII.chip,
    borderWidth: SIZES.border,
    borderColor: COLORS.chipBorder,
    backgroundColor: COLORS.chip,
  },
  selectedPill: { borderColor: COLORS.accentText, backgroundColor: COLORS.accentSelected },
  label: { flexShrink: 1 },
});
