import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressRing } from '../../../components/ProgressRing';
import { COLORS, SPACING } from '../../../constants/theme';
import { useUnlockStatus } from '../../../hooks/useUnlockStatus';
import { formatCountdown, formatMinutesInWords } from '../../../utils/formatTime';

interface UnlockCountdownProps {
  title: string;
  message: string;
  totalMinutes: number;
  color: string;
}

export function UnlockCountdown({ title, message, totalMinutes, color }: UnlockCountdownProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.texts}>
        <AppText variant="sheetTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
      </View>
      <CountdownRing totalMinutes={totalMinutes} color={color} />
    </View>
  );
}

function CountdownRing({
  totalMinutes,
  color,
}: Omit<UnlockCountdownProps, 'title' | 'message'>): ReactElement {
  const seconds = useUnlockStatus(unlock => ('remainingSeconds' in unlock ? unlock.remainingSeconds : 0));
  return (
    <ProgressRing fraction={seconds / (totalMinutes * 60)} color={color}>
      <AppText
        variant="hero"
        role="timer"
        aria-label={`${formatMinutesInWords(Math.ceil(seconds / 60))} left`}
        color={COLORS.text}
        maxScale={1}
      >
        {formatCountdown(seconds)}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 2 * SPACING.section },
  texts: { gap: SPACING.gap },
});
