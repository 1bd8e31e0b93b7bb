import { EMPTY_BLOCK_SELECTION } from '../../constants/protection';
import type { ProtectionRecords } from '../../types/protection';

/** The records of a fresh installation. */
export const DEFAULT_RECORDS: ProtectionRecords = {
  rulesSettings: {
    masterEnabled: true,
    masterChangedAt: null,
    screenTimeAuth: 'notDetermined',
    authLoss: null,
    installationId: null,
    registeredTimeZone: null,
    alwaysAvailableTokens: [],
    isAlwaysAvailableVoid: false,
    unlockDelayMinutes: 0,
    unlockRequest: null,
    clockAnchor: null,
  },
  timeBlocks: [],
  dailyLimits: [],
  reachedThresholds: [],
  focusSettings: {
    selection: EMPTY_BLOCK_SELECTION,
    blockedPlatforms: [],
    isSelectionVoid: false,
    acknowledgedSessionId: null,
  },
  latestSession: null,
  borrowSettings: { minutes: 5, dailyCount: 3, cooldownMinutes: 30, launchDelaySeconds: 0 },
  rememberedTokens: [],
  recentGrants: [],
};
