import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingHeaderProps {
  stepNumber: number;
  onSkip?(): void;
}

export function OnboardingHeader({ stepNumber, onSkip }: OnboardingHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View
        accessible
        role="progressbar"
        aria-label={`Setup, part ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.progress}
      >
        {STEP_NUMBERS.map(number => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
        ))}
      </View>
      {onSkip && <TextButton label="Later" color={COLORS.textMuted} onPress={onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingHorizontal: SPACING.gutter,
  },
  progress: { flex: 1, flexDirection: 'row', gap: SPACING.gapSmall },
  segment: { flex: 1, height: 3, borderRadius: RADII.round, backgroundColor: COLORS.inputBorder },
  reachedSegment: { backgroundColor: COLORS.accentText },
});
