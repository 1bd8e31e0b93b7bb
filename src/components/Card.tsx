import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.card,
  },
});
