import { DAY_MS } from '../../constants/time';
import type { Platform } from '../../types/filters';
import type { ProtectionState } from '../../types/protection';
import type { BlockSelection } from '../../types/screenTime';
import { addLocalDays, getInstantAt, getLocalDateTime } from '../../utils/localTime';
import { getBlockingSession } from '../focus/focusStatus';
import { getCurrentOccurrence, isBlockInForce } from './blockWindow';
import { isLimitReached } from './computeShieldSet';
import { isProtectionActive } from './protectionStatus';
import { blocksAnything, getEffectiveSelection, hasTokens } from './selections';

// Blocks repeat weekly, so a chain of them that lasts longer than a week never ends.
const MAX_CHAIN_DURATION_MS = 8 * DAY_MS;

/** A time block in force, a reached daily limit or a running blocking Focus session. */
export interface Restriction {
  source: 'timeBlock' | 'dailyLimit' | 'focus';
  name: string;
  endsAt: number;
  selection: BlockSelection;
  blockedPlatforms: Platform[];
}

export interface RestrictionSummary extends Pick<Restriction, 'source' | 'name'> {
  /** Includes the blocks that overlap or follow without a gap. Null when they cover the whole week. */
  endsAt: number | null;
}

export function getNextMidnight(now: number, timeZone: string): number {
  return getInstantAt(addLocalDays(getLocalDateTime(now, timeZone).date, 1), 0, timeZone);
}

function getBlockRestrictions(state: ProtectionState, now: number, timeZone: string): Restriction[] {
  const localTime = getLocalDateTime(now, timeZone);
  return state.timeBlocks
    .filter(block => block.enabled && isBlockInForce(block, localTime))
    .map(block => ({
      source: 'timeBlock',
      name: block.name,
      endsAt: getCurrentOccurrence(block, now, timeZone)?.endsAt ?? now,
      selection: getEffectiveSelection(block, state.rulesSettings),
      blockedPlatforms: block.blockedPlatforms,
    }));
}

function getLimitRestrictions(state: ProtectionState, now: number, timeZone: string): Restriction[] {
  const today = getLocalDateTime(now, timeZone).date;
  return state.dailyLimits
    .filter(limit => limit.enabled && hasTokens(limit.selection))
    .filter(limit => isLimitReached(limit, state.reachedThresholds, today))
    .map(({ name, selection, blockedPlatforms }) => ({
      source: 'dailyLimit',
      name,
      endsAt: getNextMidnight(now, timeZone),
      selection: { ...selection, blocksEverythingElse: false },
      blockedPlatforms,
    }));
}

function getFocusRestrictions(state: ProtectionState, now: number): Restriction[] {
  const session = getBlockingSession(state, now);
  if (!session) {
    return [];
  }
  const { blockedPlatforms } = state.focusSettings;
  const selection = getEffectiveSelection(state.focusSettings, state.rulesSettings);
  return [{ source: 'focus', name: 'Focus', endsAt: session.endsAt, selection, blockedPlatforms }];
}

export function getRestrictions(state: ProtectionState, now: number, timeZone: string): Restriction[] {
  if (!isProtectionActive(state, now)) {
    return [];
  }
  return [
    ...getBlockRestrictions(state, now, timeZone),
    ...getLimitRestrictions(state, now, timeZone),
    ...getFocusRestrictions(state, now),
  ].filter(blocksAnything);
}

function findLatestEnding(restrictions: Restriction[]): Restriction | undefined {
  return [...restrictions].sort((left, right) => right.endsAt - left.endsAt)[0];
}

/** Of the restrictions in force that satisfy `isRelevant`, the one that lasts longest. */
export function findRestriction(
  state: ProtectionState,
  now: number,
  timeZone: string,
  isRelevant: (restriction: Restriction) => boolean,
  restrictionsInForce = getRestrictions(state, now, timeZone),
): RestrictionSummary | null {
  const restriction = findLatestEnding(restrictionsInForce.filter(isRelevant));
  if (!restriction) {
    return null;
  }
  const { source, name } = restriction;
  let { endsAt } = restriction;
  while (endsAt - now < MAX_CHAIN_DURATION_MS) {
    const nextBlocks = getBlockRestrictions(state, endsAt, timeZone).filter(blocksAnything);
    const nextEnd = findLatestEnding(nextBlocks.filter(isRelevant))?.endsAt ?? endsAt;
    if (nextEnd <= endsAt) {
      return { source, name, endsAt };
    }
    endsAt = nextEnd;
  }
  return { source, name, endsAt: null };
}
