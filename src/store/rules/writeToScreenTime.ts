import { BORROW_MINUTES, MAX_ACTIVITY_COUNT } from '../../constants/protection';
import { MINUTE_MS } from '../../constants/time';
import { getActiveGrant } from '../../domain/borrow/grants';
import { buildProtectionPolicy } from '../../domain/rules/buildProtectionPolicy';
import { getRequiredWindows } from '../../domain/rules/getRequiredWindows';
import { isProtectionActive } from '../../domain/rules/protectionStatus';
import type { ScreenTimeService } from '../../services/ScreenTimeService';
import type { BorrowGrant } from '../../types/borrow';
import type { ProtectionState } from '../../types/protection';
import type { ActivityWindow } from '../../types/screenTime';

/** The apps that `grant.json` could still name: the latest grant's, and any that an interruption left open. */
function getEndedTokens(grants: BorrowGrant[], activeGrant: BorrowGrant | null, now: number): Set<string> {
  const tokens = grants
    .filter((grant, index) => index === 0 || now - grant.startedAt <= BORROW_MINUTES.max * MINUTE_MS)
    .map(grant => grant.appToken);
  return new Set(tokens.filter(token => token !== activeGrant?.appToken));
}

/** A stale window is cancelled last, unless its slot is needed, so that a failure leaves it in service. */
async function updateWindows(
  screenTime: ScreenTimeService,
  requiredWindows: ActivityWindow[],
  replacesExisting: boolean,
): Promise<void> {
  const registeredNames = await screenTime.listWindows();
  const staleNames = registeredNames.filter(name => !requiredWindows.some(window => window.name === name));
  let freeSlotCount = MAX_ACTIVITY_COUNT - registeredNames.length;
  for (const window of requiredWindows) {
    const isRegistered = registeredNames.includes(window.name);
    if (!isRegistered && freeSlotCount-- <= 0) {
      await screenTime.cancelWindow(staleNames.pop() ?? window.name);
    }
    if (!isRegistered || replacesExisting) {
      await screenTime.schedule(window);
    }
  }
  for (const name of staleNames) {
    await screenTime.cancelWindow(name);
  }
}

/**
 * Makes Screen Time match `state`. Repeating it is harmless, and the order makes any interruption safe: the
 * policy precedes the thresholds that the monitor checks against it, a borrowed app is shielded before its
 * expiry window is cancelled, and an app is unshielded only after its expiry window is registered.
 */
export async function writeToScreenTime(
  screenTime: ScreenTimeService,
  state: ProtectionState,
  now: number,
  replacesWindows: boolean,
): Promise<void> {
  const policy = buildProtectionPolicy(state, now);
  const grant = isProtectionActive(state, now) ? getActiveGrant(state.recentGrants, now) : null;
  await screenTime.savePolicy(policy);
  for (const token of getEndedTokens(state.recentGrants, grant, now)) {
    await screenTime.shield(token);
  }
  await updateWindows(screenTime, getRequiredWindows(policy, grant, now), replacesWindows);
  if (grant) {
    await screenTime.unshield(grant.appToken);
  }
}
