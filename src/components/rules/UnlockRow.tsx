import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { COLORS, TONES } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { useFormatUpcomingTime } from './useFormatUpcomingTime';
import type { UnlockPhase } from './useUnlockPhase';

interface UnlockRowProps {
  phase: UnlockPhase;
}

/** The state of the change delay, linked to the Unlock screen. */
export function UnlockRow({ phase }: UnlockRowProps): ReactElement {
  const navigation = useAppNavigation();
  const formatUpcomingTime = useFormatUpcomingTime();
  const rowProps = { iconColor: TONES.information.text, onPress: () => navigation.navigate('Unlock') };

  switch (phase.status) {
    case 'waiting':
      return (
        <ListRow
          {...rowProps}
          icon={Hourglass}
          title="Unlock requested"
          subtitle={`Ready at ${formatUpcomingTime(phase.endsAt)}`}
        />
      );
    case 'unlocked':
      return (
        <ListRow
          {...rowProps}
          icon={LockKeyholeOpen}
          iconColor={COLORS.accentText}
          title="Changes are unlocked"
          subtitle={`Until ${formatUpcomingTime(phase.endsAt)}`}
        />
      );
    default:
      return (
        <ListRow
          {...rowProps}
          icon={LockKeyhole}
          title="Changes are locked"
          subtitle="Ask for an unlock first"
        />
      );
  }
}
