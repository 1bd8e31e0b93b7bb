import type { MaskedSelection, PolicyFile } from '../../src/services/ios/encodePolicyFile';
import type {
  ActiveGrant,
  BlockSelection,
  ProtectionPolicy,
  ReachedThreshold,
} from '../../src/types/screenTime';

/** The instant and time zone, followed by the four fields of the expected `ShieldSet`. */
export type ShieldVector = [
  now: number,
  timeZone: string,
  applicationTokens: string[],
  categoryTokens: string[],
  shieldsAllCategories: boolean,
  exceptionTokens: string[],
];

/** An item of shieldSets.generated.json, with the policy and the grant as the App Group stores them. */
export interface ShieldScenario {
  name: string;
  policy: PolicyFile;
  grant: (ActiveGrant & { version: 1 }) | null;
  thresholds: ReachedThreshold[];
  vectors: ShieldVector[];
}

export function decodePolicyFile({ tokens, alwaysAvailableMask, ...file }: PolicyFile): ProtectionPolicy {
  const getTokens = (mask: string) => tokens.filter((_, index) => mask[index] === '1');
  const decodeSelection = (selection: MaskedSelection): BlockSelection => ({
    applicationTokens: getTokens(selection.applicationMask),
    categoryTokens: getTokens(selection.categoryMask),
    blocksEverythingElse: selection.blocksEverythingElse,
  });
  return {
    ...file,
    alwaysAvailableTokens: getTokens(alwaysAvailableMask),
    blocks: file.blocks.map(block => ({ ...block, selection: decodeSelection(block.selection) })),
    limits: file.limits.map(limit => ({ ...limit, selection: decodeSelection(limit.selection) })),
    focus: file.focus && { ...file.focus, selection: decodeSelection(file.focus.selection) },
  };
}
