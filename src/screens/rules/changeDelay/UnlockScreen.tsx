import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CountdownLayout } from '../../../components/CountdownLayout';
import { CountdownRing } from '../../../components/CountdownRing';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatUpcomingTime } from '../../../components/rules/useFormatUpcomingTime';
import { useUnlockPhase } from '../../../components/rules/useUnlockPhase';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { UNLOCK_DURATION_MINUTES } from '../../../constants/protection';
import { SECOND_MS } from '../../../constants/time';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { cancelUnlock, requestUnlock } from '../../../store/rules/changeDelay';
import { selectRulesSettings } from '../../../store/rules/selectors';
import { formatMinutesInWords } from '../../../utils/formatTime';

export function UnlockScreen({ navigation }: ScreenProps<'Unlock'>): ReactElement {
  const dispatch = useAppDispatch();
  const formatUpcomingTime = useFormatUpcomingTime();
  const { unlockDelayMinutes } = useAppSelector(selectRulesSettings);
  const phase = useUnlockPhase();
  const header = <ScreenHeader dismissKind="collapse" />;

  const renderFooter = (cancelLabel: string, closeLabel: string) => (
    <>
      <Button label={closeLabel} onPress={navigation.goBack} />
      <Button label={cancelLabel} variant="neutral" onPress={() => dispatch(cancelUnlock())} />
    </>
  );

  switch (phase.status) {
    case 'off':
      return (
        <Screen header={header} footer={<Button label="Continue" onPress={navigation.goBack} />}>
          <EmptyState icon={LockKeyholeOpen} title="Nothing is locked" message="The change delay is off." />
        </Screen>
      );
    case 'locked':
      return (
        <Screen
          header={header}
          footer={
            <>
              <Button label="Request an unlock" onPress={() => dispatch(requestUnlock())} />
              <Button label="Leave things as they are" variant="neutral" onPress={navigation.goBack} />
            </>
          }
        >
          <EmptyState
            icon={LockKeyhole}
            tone="information"
            title="This change has to wait"
            message={`You set a delay of ${formatMinutesInWords(unlockDelayMinutes)}. When it has passed, your rules unlock for ${UNLOCK_DURATION_MINUTES} minutes.`}
          />
        </Screen>
      );
    case 'waiting':
      return (
        <Screen header={header} footer={renderFooter('Cancel request', 'Done')}>
          <CountdownLayout
            title={`Unlocks at ${formatUpcomingTime(phase.endsAt)}`}
            subtitle={`You can close Quietline meanwhile. Come back within ${UNLOCK_DURATION_MINUTES} minutes of that time.`}
          >
            <CountdownRing
              totalSeconds={unlockDelayMinutes * 60}
              isDimmed
              getRemainingSeconds={now => Math.ceil((phase.endsAt - now) / SECOND_MS)}
            />
          </CountdownLayout>
        </Screen>
      );
    case 'unlocked':
      return (
        <Screen header={header} footer={renderFooter('Lock now', 'Continue')}>
          <CountdownLayout
            title="Your rules are unlocked"
            subtitle={`Make your changes before ${formatUpcomingTime(phase.endsAt)}.`}
          >
            <CountdownRing
              totalSeconds={UNLOCK_DURATION_MINUTES * 60}
              getRemainingSeconds={now => Math.ceil((phase.endsAt - now) / SECOND_MS)}
            />
          </CountdownLayout>
        </Screen>
      );
  }
}
