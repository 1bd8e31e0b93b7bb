import { BORROW_WINDOW_MS } from '../../constants/protection';
import type {
  ActiveGrant,
  BlockSelection,
  PolicyLimit,
  ProtectionPolicy,
  ReachedThreshold,
  ShieldSet,
} from '../../types/screenTime';
import type { LocalDate } from '../../types/time';
import { getLocalDateTime } from '../../utils/localTime';
import { isBlockInForce } from './blockWindow';

export function isPolicyEnforced({ enforcementEndsAt }: ProtectionPolicy, now: number): boolean {
  return enforcementEndsAt !== null && now < enforcementEndsAt;
}

export function isLimitReached(
  limit: Omit<PolicyLimit, 'selection'>,
  reachedThresholds: ReachedThreshold[],
  today: LocalDate,
): boolean {
  return (
    limit.dismissedDate !== today &&
    reachedThresholds.some(
      threshold =>
        threshold.limitId === limit.id &&
        threshold.selectionRevision === limit.selectionRevision &&
        threshold.localDate === today &&
        threshold.thresholdMinutes >= limit.minutes,
    )
  );
}

/** A grant that ends later than any can was made before the clock was set back. */
function isGrantInForce({ endsAt }: ActiveGrant, now: number): boolean {
  return now < endsAt && endsAt - now <= BORROW_WINDOW_MS;
}

function sortUnique(tokens: string[]): string[] {
  return [...new Set(tokens)].sort();
}

function uniteSelections(selections: BlockSelection[], exemptTokens: string[]): ShieldSet {
  const shieldsAllCategories = selections.some(selection => selection.blocksEverythingElse);
  const categoryTokens = shieldsAllCategories
    ? []
    : sortUnique(selections.flatMap(selection => selection.categoryTokens));
  const applicationTokens = sortUnique(selections.flatMap(selection => selection.applicationTokens));
  return {
    applicationTokens: applicationTokens.filter(token => !exemptTokens.includes(token)),
    categoryTokens,
    shieldsAllCategories,
    exceptionTokens: shieldsAllCategories || categoryTokens.length > 0 ? sortUnique(exemptTokens) : [],
  };
}

/** Also implemented in ComputeShieldSet.swift; test/contracts/shieldSets.generated.json keeps the two equal. */
export function computeShieldSet(
  policy: ProtectionPolicy,
  activeGrant: ActiveGrant | null,
  reachedThresholds: ReachedThreshold[],
  now: number,
  timeZone: string,
): ShieldSet {
  if (!isPolicyEnforced(policy, now)) {
    return uniteSelections([], []);
  }
  const localTime = getLocalDateTime(now, timeZone);
  const focus = policy.focus && now < policy.focus.endsAt ? policy.focus : null;
  const selections = [
    ...policy.blocks.filter(block => isBlockInForce(block, localTime)).map(block => block.selection),
    ...policy.limits
      .filter(limit => isLimitReached(limit, reachedThresholds, localTime.date))
      .map(limit => ({ ...limit.selection, blocksEverythingElse: false })),
    ...(focus ? [focus.selection] : []),
  ];
  // Focus overrides a grant, so an interruption between writing the two files leaves no app open.
  const borrowedTokens =
    activeGrant && isGrantInForce(activeGrant, now) && !focus ? [activeGrant.appToken] : [];
  return uniteSelections(selections, [...policy.alwaysAvailableTokens, ...borrowedTokens]);
}
