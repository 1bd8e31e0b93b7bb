import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useUnlockStatus } from '../../../hooks/useUnlockStatus';
import { selectRulesSettings } from '../../../store/rules/selectors';
import { formatCount } from '../../../utils/formatCount';
import { formatMinutesInWords } from '../../../utils/formatTime';
import { NumberedSteps } from '../NumberedSteps';

const TROUBLESHOOTING_STEPS = [
  'Try the app again. Opening Quietline has just rechecked every rule.',
  'Open the rule and choose its apps again. iOS sometimes loses track of them.',
  'Turn All rules off and on again.',
  'If an app still won’t open, turn Quietline off in Settings › Screen Time and restart your iPhone.',
];

export function ProtectionOptions(): ReactElement {
  const navigation = useAppNavigation();
  const { alwaysAvailableTokens, screenTimeAuth, unlockDelayMinutes } = useAppSelector(selectRulesSettings);
  const isDelayActive = useUnlockStatus(({ status }) => status !== 'off');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const appCount = alwaysAvailableTokens.length;

  return (
    <Section title="Options">
      <ListCard>
        <ListRow
          icon={CircleCheck}
          title="Always available"
          subtitle={appCount > 0 ? formatCount(appCount, 'app') : 'Apps that no rule blocks'}
          onPress={() => navigation.navigate('AlwaysAvailable')}
        />
        <ListRow
          icon={LockKeyhole}
          title="Change delay"
          subtitle={
            isDelayActive ? formatMinutesInWords(unlockDelayMinutes) : 'Wait before you can loosen a rule'
          }
          onPress={() => navigation.navigate('ChangeDelay')}
        />
        <ListRow
          icon={Hourglass}
          title="Screen Time"
          subtitle={screenTimeAuth === 'approved' ? 'Allowed' : 'Not allowed yet'}
          onPress={() => navigation.navigate('Permission')}
        />
        <ListRow icon={LifeBuoy} title="If blocking goes wrong" onPress={() => setIsHelpOpen(true)} />
      </ListCard>
      <Sheet
        isOpen={isHelpOpen}
        title="If blocking goes wrong"
        message="An app opens when it shouldn’t, or stays blocked? Try these in order."
        onClose={() => setIsHelpOpen(false)}
      >
        <NumberedSteps steps={TROUBLESHOOTING_STEPS} />
      </Sheet>
    </Section>
  );
}
