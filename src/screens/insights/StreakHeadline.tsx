import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroNumber } from '../../components/HeroNumber';
import { COLORS, SPACING } from '../../constants/theme';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectCurrentStreak } from '../../store/insights/selectors';

interface StreakHeadlineProps {
  isFirstDay: boolean;
}

export function StreakHeadline({ isFirstDay }: StreakHeadlineProps): ReactElement {
  const streak = useClockSelector(selectCurrentStreak);

  if (streak > 0) {
    return <HeroNumber value={streak} caption={streak === 1 ? 'calm day in a row' : 'calm days in a row'} />;
  }
  return (
    <View style={styles.invitation}>
      <View style={styles.titleRow}>
        <Sprout size={24} color={COLORS.accentText} strokeWidth={1.75} />
        <AppText variant="sheetTitle" role="heading" style={styles.title}>
          {isFirstDay ? 'Today is day one' : 'A fresh start'}
        </AppText>
      </View>
      <AppText>
        {isFirstDay
          ? 'Stay within your limits, and finish a Focus or borrow no more than once. Calm days turn green here.'
          : 'Your next calm day begins a new streak.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: SPACING.gapSmall, paddingTop: SPACING.gap, paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flexShrink: 1 },
});
