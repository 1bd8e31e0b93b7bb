import type { DailyLimitDraft, TimeBlockDraft } from '../../src/types/rules';
import type { BlockSelection, Selection } from '../../src/types/screenTime';

export function createSelection(...applicationTokens: string[]): Selection {
  return { applicationTokens, categoryTokens: [] };
}

export function createBlockSelection(...applicationTokens: string[]): BlockSelection {
  return { ...createSelection(...applicationTokens), blocksEverythingElse: false };
}

export function createBlockDraft(values: Partial<TimeBlockDraft> = {}): TimeBlockDraft {
  return {
    id: 'evening',
    name: 'Evening',
    days: [0, 1, 2, 3, 4, 5, 6],
    startMinute: 22 * 60,
    endMinute: 6 * 60,
    selection: createBlockSelection('app:Instagram', 'app:TikTok'),
    blockedPlatforms: [],
    ...values,
  };
}

export function createLimitDraft(values: Partial<DailyLimitDraft> = {}): DailyLimitDraft {
  return {
    id: 'video',
    name: 'Video',
    minutes: 45,
    selection: createSelection('app:YouTube'),
    blockedPlatforms: [],
    ...values,
  };
}
