import { DAY_MS } from '../../constants/time';
import type { Entitlement } from '../../types/plan';
import type { Plan } from '../../types/protection';

const RENEWAL_ALLOWANCE_MS = 7 * DAY_MS;

export const NO_PLAN: Plan = { active: false, expiresAt: null, willRenew: false };

export type PlanStatus =
  | { status: 'free' }
  | { status: 'active'; expiresAt: number; willRenew: boolean }
  | { status: 'expired'; expiredAt: number };

/** The monitor cannot reach the store, so a renewing plan is enforced until the app can confirm the renewal. */
export function getEnforcementEnd({ active, expiresAt, willRenew }: Plan): number | null {
  return active && expiresAt !== null ? expiresAt + (willRenew ? RENEWAL_ALLOWANCE_MS : 0) : null;
}

export function isPlanActive(plan: Plan, now: number): boolean {
  return now < (getEnforcementEnd(plan) ?? -Infinity);
}

export function getPlanStatus(plan: Plan, now: number): PlanStatus {
  const { expiresAt, willRenew } = plan;
  if (expiresAt === null) {
    return { status: 'free' };
  }
  return isPlanActive(plan, now)
    ? { status: 'active', expiresAt, willRenew }
    : { status: 'expired', expiredAt: expiresAt };
}

/** `entitlement` is null when the store is unreachable. */
export function mergeEntitlement(plan: Plan, entitlement: Entitlement | null, now: number): Plan {
  if (entitlement?.revoked) {
    const expiresAt = plan.active ? Math.min(now, plan.expiresAt ?? now) : plan.expiresAt;
    return { active: false, expiresAt, willRenew: false };
  }
  if (entitlement?.expiresAt !== undefined) {
    const { active, expiresAt, willRenew = plan.willRenew } = entitlement;
    return { active, expiresAt, willRenew: active && willRenew };
  }
  // Without a response the plan lasts until `expiresAt`. `active` is kept in case the clock is wrong.
  return now < (plan.expiresAt ?? Infinity) ? plan : { ...plan, willRenew: false };
}
