import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { COLORS, RADII, SIZES } from '../../../constants/theme';

interface SwatchProps {
  label: string;
  color: string;
  role?: 'radio' | 'button';
  isSelected: boolean;
  children?: ReactNode;
  onPress(): void;
}

export function Swatch({
  label,
  color,
  role = 'radio',
  isSelected,
  children,
  onPress,
}: SwatchProps): ReactElement {
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={[styles.ring, isSelected && styles.selectedRing]}
      onPress={onPress}
    >
      <View style={[styles.fill, { backgroundColor: color }]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 47,
    height: 47,
    padding: 2,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.transparent,
  },
  selectedRing: { borderColor: COLORS.accentText },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
    borderColor: COLORS.track,
  },
});
