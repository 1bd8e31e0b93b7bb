import type { BorrowGrant } from '../../types/borrow';

export function getActiveGrant([grant]: BorrowGrant[], now: number): BorrowGrant | null {
  return grant?.state === 'active' && grant.startedAt <= now && now < grant.endsAt ? grant : null;
}

/** Ends an active grant: `expired` from `endsAt` on, and otherwise `revoked`. */
export function endGrant(grant: BorrowGrant, now: number): BorrowGrant {
  if (grant.state !== 'active') {
    return grant;
  }
  return now >= grant.endsAt
    ? { ...grant, state: 'expired' }
    : { ...grant, state: 'revoked', endsAt: Math.max(now, grant.startedAt) };
}
