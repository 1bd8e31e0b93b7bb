import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { OpenModeSettings } from '../../components/social/OpenModeSettings';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { toastRequested } from '../../store/app/slice';
import { manageSubscription } from '../../store/plan/thunks';
import { selectMissingSelections, selectProtectionStatus } from '../../store/rules/selectors';
import { OutcomeMessage } from './OutcomeMessage';
import { PlanLinks } from './PlanLinks';
import { useFormatDate } from './useFormatDate';

interface ActivePlanProps {
  expiresAt: number;
  willRenew: boolean;
  isRestored: boolean;
}

export function ActivePlan({ expiresAt, willRenew, isRestored }: ActivePlanProps): ReactElement {
  const dispatch = useAppDispatch();
  const continueSetup = useContinueSetup();
  const endDate = useFormatDate()(expiresAt);
  const isRenewalOverdue = useClockSelector((_state, now) => now >= expiresAt);
  const protection = useClockSelector(selectProtectionStatus);
  const missingSelections = useAppSelector(selectMissingSelections);
  const needsSetup = protection.status === 'inactive' || missingSelections.length > 0;
  const renewalText = isRenewalOverdue
    ? `It was due to renew on ${endDate}. The App Store hasn’t confirmed that yet.`
    : `It renews on ${endDate}.`;

  const handleManage = async () => {
    if ((await dispatch(manageSubscription())).status === 'failed') {
      dispatch(toastRequested('That didn’t open. In Settings, tap your name, then Subscriptions.'));
    }
  };

  return (
    <Screen
      header={<ScreenHeader dismissKind="close" />}
      footer={needsSetup && <Button label="Turn blocking on" onPress={continueSetup} />}
    >
      {isRestored && <OutcomeMessage outcome="restored" />}
      <PageTitle
        title="Your plan is on"
        subtitle={willRenew ? renewalText : `It ends on ${endDate} and won’t renew.`}
      />
      <ListCard>
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          subtitle="Change or cancel it with Apple"
          onPress={handleManage}
        />
      </ListCard>
      <OpenModeSettings />
      <PlanLinks />
    </Screen>
  );
}
