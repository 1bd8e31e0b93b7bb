import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { COLORS } from '../../../constants/theme';

export function PermissionFacts(): ReactElement {
  return (
    <>
      <Section title="Quietline can">
        <ListCard>
          <ListRow
            icon={ShieldCheck}
            iconColor={COLORS.accentText}
            title="Block the apps you choose"
            subtitle="Even while Quietline is closed"
          />
          <ListRow
            icon={Gauge}
            iconColor={COLORS.accentText}
            title="See how close a limit is"
            subtitle="Only for limits you’ve set"
          />
        </ListCard>
      </Section>
      <Section title="Quietline can’t">
        <ListCard>
          <ListRow icon={EyeOff} title="See which apps you use" subtitle="iOS draws their names and icons" />
          <ListRow
            icon={MessageSquareOff}
            title="See what you do in them"
            subtitle="No messages, history or passwords"
          />
        </ListCard>
      </Section>
    </>
  );
}
