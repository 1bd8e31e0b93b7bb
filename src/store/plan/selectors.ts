import { getPlanStatus, type PlanStatus } from '../../domain/plan/plan';
import type { RootState } from '../types';
import type { PlanOperation } from './slice';

export const selectIsPlanActive = (state: RootState): boolean => state.plan.isActive;
export const selectPlanOperation = (state: RootState): PlanOperation | null => state.plan.operation;
export const selectIsPurchasePending = (state: RootState): boolean => state.plan.isPurchasePending;

export function selectPlanStatus(state: RootState, now: number): PlanStatus {
  return getPlanStatus(state.plan.plan, now);
}
