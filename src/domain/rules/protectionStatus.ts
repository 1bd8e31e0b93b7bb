import type { ProtectionState } from '../../types/protection';
import type { AuthLoss } from '../../types/rules';
import { isPlanActive } from '../plan/plan';

export type InactiveReason =
  'noPlan' | 'planExpired' | 'permissionNeeded' | 'permissionDenied' | AuthLoss['reason'] | 'masterOff';

/** `since` is null when protection has never been on. */
export type ProtectionStatus =
  { status: 'active' } | { status: 'inactive'; reason: InactiveReason; since: number | null };

/** Reports the first unmet condition, in the order in which a user meets them: plan, permission, master switch. */
export function getProtectionStatus({ plan, rulesSettings }: ProtectionState, now: number): ProtectionStatus {
  const { authLoss, screenTimeAuth, masterEnabled, masterChangedAt } = rulesSettings;
  if (!isPlanActive(plan, now)) {
    const reason = plan.expiresAt === null ? 'noPlan' : 'planExpired';
    return { status: 'inactive', reason, since: plan.expiresAt };
  }
  if (authLoss) {
    return { status: 'inactive', reason: authLoss.reason, since: authLoss.detectedAt };
  }
  if (screenTimeAuth !== 'approved') {
    const reason = screenTimeAuth === 'denied' ? 'permissionDenied' : 'permissionNeeded';
    return { status: 'inactive', reason, since: null };
  }
  return masterEnabled
    ? { status: 'active' }
    : { status: 'inactive', reason: 'masterOff', since: masterChangedAt };
}

export function isProtectionActive(state: ProtectionState, now: number): boolean {
  return getProtectionStatus(state, now).status === 'active';
}
