import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_PLAN } from '../../domain/plan/plan';
import type { Plan } from '../../types/protection';

export type PlanOperation = 'buying' | 'restoring';

interface PlanState {
  plan: Plan;
  /** `isPlanActive` at the latest change, for selectors that have no clock. */
  isActive: boolean;
  /** See `ProtectionState.isPlanUnknown`. */
  isUnknown: boolean;
  operation: PlanOperation | null;
  isPurchasePending: boolean;
}

const initialState: PlanState = {
  plan: NO_PLAN,
  isActive: false,
  isUnknown: false,
  operation: null,
  isPurchasePending: false,
};

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    planChanged(state, { payload }: PayloadAction<Pick<PlanState, 'plan' | 'isActive'>>) {
      state.plan = payload.plan;
      state.isActive = payload.isActive;
      state.isUnknown = false;
      state.isPurchasePending &&= !payload.isActive;
    },
    planCacheFailed(state) {
      state.isUnknown = true;
    },
    operationStarted(state, action: PayloadAction<PlanOperation>) {
      state.operation = action.payload;
    },
    operationEnded(state) {
      state.operation = null;
    },
    purchaseDeferred(state) {
      state.isPurchasePending = true;
    },
  },
});

export const { planChanged, planCacheFailed, operationStarted, operationEnded, purchaseDeferred } =
  planSlice.actions;
