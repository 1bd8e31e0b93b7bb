import type { PolicyBlock, PolicyLimit, ProtectionPolicy, Selection } from '../../types/screenTime';

export interface MaskedSelection {
  applicationMask: string;
  categoryMask: string;
  blocksEverythingElse: boolean;
}

type WithMaskedSelection<Rule> = Omit<Rule, 'selection'> & { selection: MaskedSelection };

/** The content of `policy.json`, which PolicyFile.swift reads. */
export interface PolicyFile extends Pick<ProtectionPolicy, 'version' | 'enforcementEndsAt'> {
  /** Sorted and distinct. A mask has `1` at the index of each token that it includes. */
  tokens: string[];
  alwaysAvailableMask: string;
  blocks: WithMaskedSelection<PolicyBlock>[];
  limits: WithMaskedSelection<PolicyLimit>[];
  focus: { endsAt: number; selection: MaskedSelection } | null;
}

/** Stores each token once. Tokens are long and rules share them, while the monitor has 6 MB of memory. */
export function encodePolicyFile(policy: ProtectionPolicy): PolicyFile {
  const { version, enforcementEndsAt, alwaysAvailableTokens, blocks, limits, focus } = policy;
  const ruleTokens = [...blocks, ...limits, ...(focus ? [focus] : [])].flatMap(({ selection }) => [
    ...selection.applicationTokens,
    ...selection.categoryTokens,
  ]);
  const tokens = [...new Set([...alwaysAvailableTokens, ...ruleTokens])].sort();
  const createMask = (subset: string[]) => {
    const includedTokens = new Set(subset);
    return tokens.map(token => (includedTokens.has(token) ? '1' : '0')).join('');
  };

  function maskSelection<Rule extends { selection: Selection & { blocksEverythingElse?: boolean } }>(
    rule: Rule,
  ): WithMaskedSelection<Rule> {
    const { applicationTokens, categoryTokens, blocksEverythingElse = false } = rule.selection;
    const selection = {
      applicationMask: createMask(applicationTokens),
      categoryMask: createMask(categoryTokens),
      blocksEverythingElse,
    };
    return { ...rule, selection };
  }

  return {
    version,
    enforcementEndsAt,
    tokens,
    alwaysAvailableMask: createMask(alwaysAvailableTokens),
    blocks: blocks.map(maskSelection),
    limits: limits.map(maskSelection),
    focus: focus && maskSelection(focus),
  };
}
