import Hourglass from 'lucide-react-native/icons/hourglass';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { NumberedSteps } from '../NumberedSteps';

const PASSCODE_STEPS = [
  'Open Settings, then Screen Time.',
  'Tap Lock Screen Time Settings.',
  'Let someone you trust choose the passcode.',
];

export function ChangeDelayFacts(): ReactElement {
  return (
    <>
      <Section title="What it covers">
        <ListCard>
          <ListRow
            icon={Hourglass}
            title="These wait"
            subtitle="Turning off, editing or deleting rules, always-available apps, Borrow settings, lifting today’s limit, a shorter delay and resetting your data."
          />
          <ListRow
            icon={Zap}
            title="These never wait"
            subtitle="Adding or turning on a rule, choosing apps that iOS forgot, Borrow and Focus."
          />
        </ListCard>
      </Section>
      <Section
        title="Close the last way out"
        footnote="Before iOS 26.4, that switch may not ask for the passcode."
      >
        <AppText>
          iOS always lets you take away Quietline’s Screen Time permission, which ends all blocking. A Screen
          Time passcode guards that switch.
        </AppText>
        <NumberedSteps steps={PASSCODE_STEPS} />
      </Section>
    </>
  );
}
