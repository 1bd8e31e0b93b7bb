import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Notice } from '../../../components/Notice';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useGuardedCommand } from '../../../hooks/useGuardedCommand';
import { useToday } from '../../../hooks/useToday';
import { dismissBreach } from '../../../store/rules/commands';
import { selectRuleStatus } from '../../../store/rules/selectors';

interface ReachedLimitNoticeProps {
  limitId: string;
}

/** iOS sometimes reports usage that never happened, so a reached limit can be dismissed for the day. */
export function ReachedLimitNotice({ limitId }: ReachedLimitNoticeProps): ReactElement | null {
  const dispatchGuarded = useGuardedCommand();
  const localDate = useToday();
  const { status } = useClockSelector((state, now, timeZone) =>
    selectRuleStatus(state, now, timeZone, limitId),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  if (status !== 'reached') {
    return null;
  }
  return (
    <>
      <Notice
        icon={Gauge}
        title="Reached for today"
        message="These apps open again at midnight."
        link={{ label: 'iOS counted wrongly?', onPress: () => setIsConfirming(true) }}
      />
      <ActionSheet
        isOpen={isConfirming}
        title="Lift this limit for today?"
        message="iOS sometimes counts time that you didn’t spend. The apps open again, and the limit is back tomorrow."
        actions={[
          { label: 'Lift for today', onPress: () => dispatchGuarded(dismissBreach({ limitId, localDate })) },
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
