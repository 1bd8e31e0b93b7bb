import type { ProtectionState } from '../../types/protection';
import { getActiveGrant } from '../borrow/grants';
import { getFocusStatus } from '../focus/focusStatus';
import { getNextOccurrence } from './blockWindow';
import { getProtectionStatus, type ProtectionStatus } from './protectionStatus';
import { findRestriction } from './restrictions';
import { blockNeedsApps, limitNeedsApps } from './selections';

/** In order of precedence. */
export type StatusLine =
  /** The latest change has not reached Screen Time yet, and is being retried. */
  | { status: 'syncFailing' }
  | { status: 'focusRunning' | 'borrowing'; endsAt: number }
  | { status: 'focusPaused' }
  | { status: 'noRules' }
  | Extract<ProtectionStatus, { status: 'inactive' }>
  | { status: 'needsApps' }
  /** `endsAt` is null when blocks cover the whole week. */
  | { status: 'blockActive'; name: string; endsAt: number | null }
  | { status: 'limitReached'; name: string }
  | { status: 'nextBlock'; name: string; startsAt: number }
  | { status: 'limitsCounting'; limitCount: number }
  | { status: 'allRulesOff' };

function getTimerLine(state: ProtectionState, now: number): StatusLine | null {
  const focus = getFocusStatus(state, now);
  const grant = getActiveGrant(state.recentGrants, now);
  if (focus.status === 'running') {
    return { status: 'focusRunning', endsAt: focus.session.endsAt };
  }
  if (focus.status === 'paused') {
    return { status: 'focusPaused' };
  }
  return grant && { status: 'borrowing', endsAt: grant.endsAt };
}

function getRulesLine(state: ProtectionState, now: number, timeZone: string): StatusLine {
  const blocks = state.timeBlocks.filter(block => block.enabled);
  const limits = state.dailyLimits.filter(limit => limit.enabled);
  if (
    state.rulesSettings.isAlwaysAvailableVoid ||
    blocks.some(blockNeedsApps) ||
    limits.some(limitNeedsApps)
  ) {
    return { status: 'needsApps' };
  }
  const block = findRestriction(state, now, timeZone, ({ source }) => source === 'timeBlock');
  if (block) {
    return { status: 'blockActive', name: block.name, endsAt: block.endsAt };
  }
  const limit = findRestriction(state, now, timeZone, ({ source }) => source === 'dailyLimit');
  if (limit) {
    return { status: 'limitReached', name: limit.name };
  }
  const [nextBlock] = blocks
    .flatMap(candidate => {
      const occurrence = getNextOccurrence(candidate, now, timeZone);
      return occurrence ? [{ name: candidate.name, startsAt: occurrence.startsAt }] : [];
    })
    .sort((left, right) => left.startsAt - right.startsAt);
  if (nextBlock) {
    return { status: 'nextBlock', ...nextBlock };
  }
  return limits.length > 0
    ? { status: 'limitsCounting', limitCount: limits.length }
    : { status: 'allRulesOff' };
}

export function getStatusLine(state: ProtectionState, now: number, timeZone: string): StatusLine {
  const timerLine = getTimerLine(state, now);
  if (timerLine) {
    return timerLine;
  }
  if (state.timeBlocks.length + state.dailyLimits.length === 0) {
    return { status: 'noRules' };
  }
  const protection = getProtectionStatus(state, now);
  return protection.status === 'inactive' ? protection : getRulesLine(state, now, timeZone);
}
