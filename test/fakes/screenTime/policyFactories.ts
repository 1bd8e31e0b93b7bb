import type {
  BlockSelection,
  PolicyBlock,
  PolicyLimit,
  ProtectionPolicy,
} from '../../../src/types/screenTime';

export function createBlockSelection(overrides: Partial<BlockSelection> = {}): BlockSelection {
  return { applicationTokens: [], categoryTokens: [], blocksEverythingElse: false, ...overrides };
}

/** Blocks Instagram every night from 22:00 to 06:00. */
export function createPolicyBlock(overrides: Partial<PolicyBlock> = {}): PolicyBlock {
  return {
    id: 'night',
    days: [0, 1, 2, 3, 4, 5, 6],
    startMinute: 22 * 60,
    endMinute: 6 * 60,
    selection: createBlockSelection({ applicationTokens: ['app:Instagram'] }),
    ...overrides,
  };
}

/** Limits YouTube to 30 minutes. */
export function createPolicyLimit(overrides: Partial<PolicyLimit> = {}): PolicyLimit {
  return {
    id: 'video',
    minutes: 30,
    selectionRevision: 1,
    selection: { applicationTokens: ['app:YouTube'], categoryTokens: [] },
    dismissedDate: null,
    ...overrides,
  };
}

export function createPolicy(overrides: Partial<ProtectionPolicy> = {}): ProtectionPolicy {
  return {
    version: 1,
    enforcementEndsAt: Date.parse('2030-01-01T00:00Z'),
    alwaysAvailableTokens: [],
    blocks: [],
    limits: [],
    focus: null,
    ...overrides,
  };
}
