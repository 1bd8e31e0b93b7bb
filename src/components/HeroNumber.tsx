import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface HeroNumberProps {
  value: number | string;
  caption: string;
  isCentered?: boolean;
}

/** A large figure with its caption on the same baseline. */
export function HeroNumber({ value, caption, isCentered }: HeroNumberProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${value} ${caption}`}
      style={[styles.row, isCentered && styles.centeredRow]}
    >
      <AppText variant="hero">{value}</AppText>
      <AppText variant="row" color={COLORS.textMuted} maxScale={1.5} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.gapLarge },
  centeredRow: { justifyContent: 'center' },
  caption: { flexShrink: 1, fontWeight: '400' },
});
