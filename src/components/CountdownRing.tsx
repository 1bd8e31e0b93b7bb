import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/theme';
import { HOUR_MS, SECOND_MS } from '../constants/time';
import { useClockSelector } from '../hooks/useClockSelector';
import { formatCountdown } from '../utils/formatTime';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';

interface CountdownRingProps {
  totalSeconds: number;
  isDimmed?: boolean;
  /** Shown under the time. */
  children?: ReactNode;
  getRemainingSeconds(now: number): number;
}

/** Reads the clock itself, so that a tick renders nothing outside the ring. */
export function CountdownRing({
  totalSeconds,
  isDimmed,
  children,
  getRemainingSeconds,
}: CountdownRingProps): ReactElement {
  const remainingSeconds = useClockSelector((_state, now) =>
    Math.min(totalSeconds, Math.max(0, getRemainingSeconds(now))),
  );
  return (
    <ProgressRing
      fraction={remainingSeconds / totalSeconds}
      color={isDimmed ? COLORS.textFaint : COLORS.accent}
    >
      <AppText
        variant="hero"
        role="timer"
        style={remainingSeconds >= HOUR_MS / SECOND_MS && styles.timeWithHours}
        color={isDimmed ? COLORS.textMuted : COLORS.text}
      >
        {formatCountdown(remainingSeconds)}
      </AppText>
      {children}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  timeWithHours: { fontSize: 44 },
});
