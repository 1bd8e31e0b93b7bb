import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/insights/Figure';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';

interface PauseCardProps {
  /** At least 1. */
  pauseCount: number;
  backOutCount: number;
}

export function PauseCard({ pauseCount, backOutCount }: PauseCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Figure
        caption="Backed out at a pause"
        value={`${backOutCount} of ${formatCount(pauseCount, 'time')}`}
      />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * backOutCount) / pauseCount}%` }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gapLarge },
  track: { height: 8, borderRadius: RADII.round, backgroundColor: COLORS.cardBorder },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: COLORS.accent },
});
