import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { UnlockCard } from '../../../components/rules/UnlockCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { UNLOCK_DELAY_OPTIONS, UNLOCK_DURATION_MINUTES } from '../../../constants/protection';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useGuardedCommand } from '../../../hooks/useGuardedCommand';
import { selectIsPlanActive } from '../../../store/plan/selectors';
import { setUnlockDelay, type UnlockDelayMinutes } from '../../../store/rules/changeDelay';
import { selectRulesSettings } from '../../../store/rules/selectors';
import { formatMinutesInWords } from '../../../utils/formatTime';
import { ChangeDelayFacts } from './ChangeDelayFacts';

export function ChangeDelayScreen({ navigation }: ScreenProps<'ChangeDelay'>): ReactElement {
  const dispatchGuarded = useGuardedCommand();
  const isPlanActive = useAppSelector(selectIsPlanActive);
  const { unlockDelayMinutes } = useAppSelector(selectRulesSettings);
  const [proposedMinutes, setProposedMinutes] = useState<UnlockDelayMinutes>(0);
  const proposedDelay = formatMinutesInWords(proposedMinutes);

  const saveDelay = (minutes: UnlockDelayMinutes) => dispatchGuarded(setUnlockDelay(minutes));

  // A longer delay cannot be undone at once, so it is confirmed first.
  const handleChoose = (minutes: UnlockDelayMinutes) =>
    minutes > unlockDelayMinutes ? setProposedMinutes(minutes) : saveDelay(minutes);

  return (
    <Screen header={<ScreenHeader title="Change delay" />}>
      <AppText>
        An urge passes. With a delay, you ask to loosen a rule, wait, and then have {UNLOCK_DURATION_MINUTES}{' '}
        minutes to do it.
      </AppText>
      {!isPlanActive && (
        <Notice
          icon={Lock}
          title="The delay comes with the plan"
          message="It lasts as long as the plan does."
        >
          <Button label="See the plan" onPress={() => navigation.navigate('Plan')} />
        </Notice>
      )}
      <UnlockCard />
      <Section title="How long to wait">
        <ListCard>
          {UNLOCK_DELAY_OPTIONS.map(minutes => (
            <ListRow
              key={minutes}
              title={minutes === 0 ? 'No delay' : formatMinutesInWords(minutes)}
              role="radio"
              isChecked={minutes === unlockDelayMinutes}
              disabled={!isPlanActive && minutes > 0}
              accessory={<CheckMark isChecked={minutes === unlockDelayMinutes} />}
              onPress={() => handleChoose(minutes)}
            />
          ))}
        </ListCard>
      </Section>
      <ChangeDelayFacts />
      <ActionSheet
        isOpen={proposedMinutes > 0}
        title={`Wait ${proposedDelay} before changes?`}
        message={`It starts now. Turning it off again also takes ${proposedDelay}.`}
        actions={[{ label: 'Set the delay', variant: 'primary', onPress: () => saveDelay(proposedMinutes) }]}
        onClose={() => setProposedMinutes(0)}
      />
    </Screen>
  );
}
