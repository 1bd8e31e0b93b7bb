import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, type Tone } from '../constants/theme';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: TONES[tone].fill }]}>
      <AppText variant="label" color={TONES[tone].text} maxScale={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.gapLarge, paddingVertical: 3, borderRadius: RADII.badge },
});
