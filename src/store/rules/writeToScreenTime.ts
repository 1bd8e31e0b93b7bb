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

function findStaleNames(registeredNames: string[], requiredWindows: ActivityWindow[]): string[] {
  return registeredNames.filter(name => !requiredWindows.some(window => window.name === name));
}

async function cancelWindows(screenTime: ScreenTimeService, names: string[]): Promise<void> {
  for (const name of names) {
    await screenTime.cancelWindow(name);
  }
}

/** Makes Screen Time match `state`. It can be repeated, and interrupted between any two calls. */
export async function writeToScreenTime(
  screenTime: ScreenTimeService,
  state: ProtectionState,
  now: number,
  replacesWindows: boolean,
): Promise<void> {
  const policy = buildProtectionPolicy(state, now);
  const grant = isProtectionActive(state, now) ? getActiveGrant(state.recentGrants, now) : null;
  const windows = getRequiredWindows(policy, grant, now);

  /** Cancels a stale window only when its slot is needed, so that a failure leaves the others in service. */
  async function scheduleWindows(batch: ActivityWindow[]): Promise<void> {
    const registeredNames = batch.length > 0 ? await screenTime.listWindows() : [];
    const newWindows = batch.filter(window => !registeredNames.includes(window.name));
    const excessCount = Math.max(0, registeredNames.length + newWindows.length - MAX_ACTIVITY_COUNT);
    await cancelWindows(screenTime, findStaleNames(registeredNames, windows).slice(0, excessCount));
    for (const window of replacesWindows ? batch : newWindows) {
      await screenTime.schedule(window);
    }
  }

  // A shield starts only once the callback that ends it is registered.
  await scheduleWindows(windows.filter(window => window.thresholds.length === 0));
  await screenTime.savePolicy(policy);
  // A threshold can fire on registration, and the monitor drops one whose limit is not in the policy.
  await scheduleWindows(windows.filter(window => window.thresholds.length > 0));
  // A borrowed app is open only while its expiry window is registered.
  for (const token of getEndedTokens(state.recentGrants, grant, now)) {
    await screenTime.shield(token);
  }
  await cancelWindows(screenTime, findStaleNames(await screenTime.listWindows(), windows));
  if (grant) {
    await screenTime.unshield(grant.appToken);
  }
}
