import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useContinueSetup } from '../../hooks/useContinueSetup';
import { useServices } from '../../hooks/useServices';
import { selectIsPurchasePending, selectPlanOperation, selectPlanStatus } from '../../store/plan/selectors';
import { buyPlan, restorePlan, type BuyResult, type RestorePlanResult } from '../../store/plan/thunks';
import { ActivePlan } from './ActivePlan';
import type { Outcome } from './OutcomeMessage';
import { PlanOffer } from './PlanOffer';

const PURCHASE_OUTCOMES: Partial<Record<BuyResult['status'], Outcome>> = {
  cancelled: 'purchaseCancelled',
  failed: 'purchaseFailed',
};

const RESTORE_OUTCOMES: Partial<Record<RestorePlanResult['status'], Outcome>> = {
  restored: 'restored',
  nothingToRestore: 'nothingToRestore',
  cancelled: 'restoreCancelled',
  failed: 'restoreFailed',
  offline: 'offline',
};

export function PlanScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const continueSetup = useContinueSetup();
  const { haptics } = useServices();
  const plan = useClockSelector(selectPlanStatus);
  const operation = useAppSelector(selectPlanOperation);
  const isPending = useAppSelector(selectIsPurchasePending);
  const [outcome, setOutcome] = useState<Outcome>();

  const handleBuy = async (productId: string) => {
    setOutcome(undefined);
    const { status } = await dispatch(buyPlan(productId));
    setOutcome(PURCHASE_OUTCOMES[status]);
    if (status === 'purchased') {
      haptics.playSuccess();
      continueSetup();
    }
  };

  const handleRestore = async () => {
    setOutcome(undefined);
    const { status } = await dispatch(restorePlan());
    setOutcome(RESTORE_OUTCOMES[status]);
  };

  if (plan.status === 'active' && !operation) {
    return <ActivePlan {...plan} isRestored={outcome === 'restored'} />;
  }
  return (
    <PlanOffer
      expiredAt={plan.status === 'expired' ? plan.expiredAt : undefined}
      operation={operation}
      outcome={outcome ?? (isPending ? 'pending' : undefined)}
      onBuy={handleBuy}
      onRestore={handleRestore}
    />
  );
}
