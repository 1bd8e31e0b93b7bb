import type { ProtectionState } from '../../types/protection';
import { endGrant, getActiveGrant } from '../borrow/grants';
import { getBlockingSession } from '../focus/focusStatus';
import { settleSession } from '../focus/session';
import { isProtectionActive } from './protectionStatus';

/**
 * Completes a session that has run out, and ends a grant that has run out, that inactive protection or a
 * blocking Focus session overrides, or that starts in the future because the clock was set back.
 * Returns `state` itself when nothing changes.
 */
export function settleTimers(state: ProtectionState, now: number): ProtectionState {
  const latestSession = state.latestSession && settleSession(state.latestSession, now);
  const keepsGrant =
    getActiveGrant(state.recentGrants, now) &&
    isProtectionActive(state, now) &&
    !getBlockingSession(state, now);
  const endsGrant = state.recentGrants[0]?.state === 'active' && !keepsGrant;
  if (!endsGrant && latestSession === state.latestSession) {
    return state;
  }
  const recentGrants = endsGrant ? state.recentGrants.map(grant => endGrant(grant, now)) : state.recentGrants;
  return { ...state, latestSession, recentGrants };
}
