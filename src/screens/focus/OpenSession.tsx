import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CountdownLayout } from '../../components/CountdownLayout';
import { CountdownRing } from '../../components/CountdownRing';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getRemainingSeconds } from '../../domain/focus/session';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';
import { endFocus, pauseFocus, resumeFocus } from '../../store/focus/commands';
import { selectFocusSettings } from '../../store/focus/selectors';
import type { FocusSession } from '../../types/focus';
import type { BlockSelection } from '../../types/screenTime';
import { formatCount } from '../../utils/formatCount';

const DOUBLE_TAP_MS = 500;

interface OpenSessionProps {
  session: FocusSession;
  isBlocking: boolean;
}

function describeBlocking({
  applicationTokens,
  categoryTokens,
  blocksEverythingElse,
}: BlockSelection): string {
  const isCountable = applicationTokens.length > 0 && categoryTokens.length === 0 && !blocksEverythingElse;
  return isCountable ? `Blocking ${formatCount(applicationTokens.length, 'app')}` : 'Blocking on';
}

/** A running or paused session. */
export function OpenSession({ session, isBlocking }: OpenSessionProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const { selection } = useAppSelector(selectFocusSettings);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isPaused = session.state === 'paused';

  // These buttons replace Start, so they would receive the second tap of a double tap.
  const ignoreSecondTap = (onPress: () => void) => () => {
    if (Math.abs(clock.now() - session.startedAt) > DOUBLE_TAP_MS) {
      onPress();
    }
  };

  return (
    <Screen
      header={<ScreenHeader dismissKind="collapse" />}
      footer={
        <ButtonRow>
          <Button label="End" variant="neutral" onPress={ignoreSecondTap(() => setIsConfirmingEnd(true))} />
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Play : Pause}
            onPress={ignoreSecondTap(() => dispatch(isPaused ? resumeFocus() : pauseFocus()))}
          />
        </ButtonRow>
      }
    >
      <CountdownLayout
        title={session.label ?? 'Focus'}
        subtitle={isPaused ? 'Paused' : `Ends at ${formatTime(session.endsAt)}`}
      >
        <CountdownRing
          totalSeconds={session.plannedMinutes * 60}
          isDimmed={isPaused}
          getRemainingSeconds={now => getRemainingSeconds(session, now)}
        >
          {!isBlocking && <Badge label="Timer only" />}
          {isBlocking &&
            (isPaused ? (
              <Badge label="Blocking paused" />
            ) : (
              <Badge tone="success" label={describeBlocking(selection)} />
            ))}
        </CountdownRing>
      </CountdownLayout>
      <ActionSheet
        isOpen={isConfirmingEnd}
        title="End Focus early?"
        message="The minutes so far still appear in Insights."
        actions={[{ label: 'End Focus', variant: 'destructive', onPress: () => dispatch(endFocus()) }]}
        cancelLabel="Keep going"
        onClose={() => setIsConfirmingEnd(false)}
      />
    </Screen>
  );
}
