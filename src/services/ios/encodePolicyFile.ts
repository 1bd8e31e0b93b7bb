import type { PolicyBlock, PolicyLimit, ProtectionPolicy, Selection } from '../../types/screenTime';

export interface IndexedSelection {
  applicationIndexes: number[];
  categoryIndexes: number[];
  blocksEverythingElse: boolean;
}

type WithIndexedSelection<Rule> = Omit<Rule, 'selection'> & { selection: IndexedSelection };

/** The content of `policy.json`, which PolicyFile.swift reads. */
export interface PolicyFile extends Pick<ProtectionPolicy, 'version' | 'enforcementEndsAt'> {
  /** Sorted and distinct. */
  tokens: string[];
  alwaysAvailableIndexes: number[];
  blocks: WithIndexedSelection<PolicyBlock>[];
  limits: WithIndexedSelection<PolicyLimit>[];
  focus: { endsAt: number; selection: IndexedSelection } | null;
}

/** Stores each token once. Tokens are long and rules share them, while the monitor has 6 MB of memory. */
export function encodePolicyFile(policy: ProtectionPolicy): PolicyFile {
  const { version, enforcementEndsAt, alwaysAvailableTokens, blocks, limits, focus } = policy;
  const ruleTokens = [...blocks, ...limits, ...(focus ? [focus] : [])].flatMap(({ selection }) => [
    ...selection.applicationTokens,
    ...selection.categoryTokens,
  ]);
  const tokens = [...new Set([...alwaysAvailableTokens, ...ruleTokens])].sort();
  const indexesByToken = new Map(tokens.map((token, index) => [token, index]));
  const getIndexes = (subset: string[]) => subset.flatMap(token => indexesByToken.get(token) ?? []);

  function indexSelection<Rule extends { selection: Selection & { blocksEverythingElse?: boolean } }>(
    rule: Rule,
  ): WithIndexedSelection<Rule> {
    const { applicationTokens, categoryTokens, blocksEverythingElse = false } = rule.selection;
    const selection = {
      applicationIndexes: getIndexes(applicationTokens),
      categoryIndexes: getIndexes(categoryTokens),
      blocksEverythingElse,
    };
    return { ...rule, selection };
  }

  return {
    version,
    enforcementEndsAt,
    tokens,
    alwaysAvailableIndexes: getIndexes(alwaysAvailableTokens),
    blocks: blocks.map(indexSelection),
    limits: limits.map(indexSelection),
    focus: focus && indexSelection(focus),
  };
}
