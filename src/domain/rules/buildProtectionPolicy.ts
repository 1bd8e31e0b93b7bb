import type { ProtectionState } from '../../types/protection';
import type { ProtectionPolicy } from '../../types/screenTime';
import { getBlockingSession } from '../focus/focusStatus';
import { getEnforcementEnd } from '../plan/plan';
import { isProtectionActive } from './protectionStatus';
import { getEffectiveSelection, hasTokens, shieldsApps } from './selections';

export const EMPTY_POLICY: ProtectionPolicy = {
  version: 1,
  enforcementEndsAt: null,
  alwaysAvailableTokens: [],
  blocks: [],
  limits: [],
  focus: null,
};

export function buildProtectionPolicy(state: ProtectionState, now: number): ProtectionPolicy {
  if (!isProtectionActive(state, now)) {
    return EMPTY_POLICY;
  }
  const { rulesSettings, timeBlocks, dailyLimits, focusSettings, plan } = state;
  const session = getBlockingSession(state, now);
  return {
    version: 1,
    enforcementEndsAt: getEnforcementEnd(plan),
    alwaysAvailableTokens: rulesSettings.alwaysAvailableTokens,
    blocks: timeBlocks
      .filter(block => block.enabled)
      .map(block => ({
        id: block.id,
        days: block.days,
        startMinute: block.startMinute,
        endMinute: block.endMinute,
        selection: getEffectiveSelection(block, rulesSettings),
      }))
      .filter(block => shieldsApps(block.selection)),
    limits: dailyLimits
      .filter(limit => limit.enabled && hasTokens(limit.selection))
      .map(({ id, minutes, selectionRevision, selection, dismissedDate }) => ({
        id,
        minutes,
        selectionRevision,
        selection,
        dismissedDate,
      })),
    focus: session && {
      endsAt: session.endsAt,
      selection: getEffectiveSelection(focusSettings, rulesSettings),
    },
  };
}
