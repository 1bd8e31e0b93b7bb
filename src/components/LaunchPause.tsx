import { useEffect, useState, type ReactElement } from 'react';
import { COLORS } from '../constants/theme';
import { SECOND_MS } from '../constants/time';
import { useAppDispatch } from '../hooks/useAppStore';
import { useClockSelector } from '../hooks/useClockSelector';
import { useServices } from '../hooks/useServices';
import { recordPauseOutcome } from '../store/app/recordPauseOutcome';
import { AppText } from './AppText';
import { Button } from './Button';
import { CountdownLayout } from './CountdownLayout';
import { ProgressRing } from './ProgressRing';
import { Screen } from './Screen';

interface LaunchPauseProps {
  /** What the user is about to open, such as "Instagram". */
  subjectName: string;
  delaySeconds: number;
  onContinue(): void;
  onBackOut(): void;
}

/** A full-screen countdown before something opens. It records the outcome, and restarts if the user leaves. */
export function LaunchPause({
  subjectName,
  delaySeconds,
  onContinue,
  onBackOut,
}: LaunchPauseProps): ReactElement {
  const dispatch = useAppDispatch();
  const { appActivity, clock, generateId } = useServices();
  const [pauseId] = useState(generateId);
  const [startedAt, setStartedAt] = useState(clock.now);
  const remainingSeconds = useClockSelector((_state, now) =>
    Math.min(delaySeconds, Math.max(0, delaySeconds - Math.round((now - startedAt) / SECOND_MS))),
  );

  useEffect(() => appActivity.subscribe(() => setStartedAt(clock.now())), [appActivity, clock]);

  const handleChoice = (backedOut: boolean) => {
    dispatch(recordPauseOutcome({ id: pauseId, backedOut }));
    return backedOut ? onBackOut() : onContinue();
  };

  return (
    <Screen
      footer={
        <>
          <Button label="Not now" onPress={() => handleChoice(true)} />
          <Button
            label="Continue"
            variant="neutral"
            disabled={remainingSeconds > 0}
            onPress={() => handleChoice(false)}
          />
        </>
      }
    >
      <CountdownLayout title="Take a breath" subtitle={`Do you still want to open ${subjectName}?`}>
        <ProgressRing fraction={remainingSeconds / delaySeconds} size={220} color={COLORS.textFaint}>
          <AppText variant="hero" role="timer">
            {remainingSeconds}
          </AppText>
        </ProgressRing>
      </CountdownLayout>
    </Screen>
  );
}
