import type { UnlockStatus } from '../../domain/rules/unlockStatus';
import { useUnlockStatus } from '../../hooks/useUnlockStatus';

export type UnlockPhase = { status: 'off' | 'locked' } | { status: 'waiting' | 'unlocked'; endsAt: number };

function getUnlockPhase(unlock: UnlockStatus): UnlockPhase {
  switch (unlock.status) {
    case 'waiting':
      return { status: 'waiting', endsAt: unlock.availableAt };
    case 'unlocked':
      return { status: 'unlocked', endsAt: unlock.expiresAt };
    default:
      return unlock;
  }
}

/** The unlock status without its countdown, so that the caller does not render every second. */
export function useUnlockPhase(): UnlockPhase {
  return useUnlockStatus(getUnlockPhase);
}
