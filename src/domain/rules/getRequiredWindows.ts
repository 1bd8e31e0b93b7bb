import { BORROW_WINDOW_MS, FOCUS_MINUTES } from '../../constants/protection';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type {
  ActiveGrant,
  ActivityWindow,
  PolicyBlock,
  PolicyLimit,
  ProtectionPolicy,
  WindowThreshold,
} from '../../types/screenTime';
import { isPolicyEnforced } from './computeShieldSet';

// DeviceActivity rejects intervals under 15 minutes, so a timer's window starts one minute before the
// longest possible timer would. The start then depends only on the end, which keeps the name stable.
const TIMER_WINDOW_DURATIONS_MS = { borrow: BORROW_WINDOW_MS, focus: (FOCUS_MINUTES.max + 1) * MINUTE_MS };
const BACKUP_DELAY_MS = MINUTE_MS;
const THRESHOLD_PERCENTAGES = [50, 80, 100];
const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2 ** 45 - 55;

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

// Names have the form `<kind>_<start>_<end>`, from which WindowName.swift reads a callback's boundary.
function createOnceWindow(kind: string, startsAt: number, endsAt: number): ActivityWindow {
  return {
    name: `${kind}_${startsAt}_${endsAt}`,
    schedule: { type: 'once', startsAt, endsAt },
    thresholds: [],
  };
}

function getBlockWindows(blocks: PolicyBlock[]): ActivityWindow[] {
  const windowsByName = new Map<string, ActivityWindow>();
  for (const { startMinute, endMinute } of blocks) {
    const name = `block_${startMinute}_${endMinute}`;
    windowsByName.set(name, { name, schedule: { type: 'daily', startMinute, endMinute }, thresholds: [] });
  }
  return [...windowsByName.values()];
}

function getThresholds({ id, minutes, selectionRevision, selection }: PolicyLimit): WindowThreshold[] {
  // DeviceActivity counts all usage for an event without tokens.
  if (selection.applicationTokens.length + selection.categoryTokens.length === 0) {
    return [];
  }
  const distinctMinutes = new Set(
    THRESHOLD_PERCENTAGES.map(percentage => Math.ceil((minutes * percentage) / 100)),
  );
  return [...distinctMinutes].map(thresholdMinutes => ({
    limitId: id,
    selectionRevision,
    thresholdMinutes,
    selection,
  }));
}

/** Counts usage, resets the limits at midnight, and corrects a lost block callback once a day. */
function createDayWindow(limits: PolicyLimit[]): ActivityWindow {
  const thresholds = limits.flatMap(getThresholds);
  const thresholdKeys = thresholds.map(
    ({ limitId, selectionRevision, thresholdMinutes }) =>
      `${limitId}_${selectionRevision}_${thresholdMinutes}`,
  );
  return {
    name: `day_0_0_${hashText(thresholdKeys.sort().join())}`,
    schedule: { type: 'daily', startMinute: 0, endMinute: 0 },
    thresholds,
  };
}

/** The backup lasts a day because iOS calls back only if the phone is used during the interval. */
function getTimerWindows(
  kind: 'borrow' | 'focus',
  timer: { endsAt: number } | null,
  now: number,
): ActivityWindow[] {
  if (!timer || timer.endsAt <= now) {
    return [];
  }
  const backupStartsAt = timer.endsAt + BACKUP_DELAY_MS;
  return [
    createOnceWindow(kind, timer.endsAt - TIMER_WINDOW_DURATIONS_MS[kind], timer.endsAt),
    createOnceWindow(`${kind}Backup`, backupStartsAt, backupStartsAt + DAY_MS),
  ];
}

/** Every DeviceActivity registration that `policy` needs: at most 20, given 14 distinct block windows. */
export function getRequiredWindows(
  policy: ProtectionPolicy,
  activeGrant: ActiveGrant | null,
  now: number,
): ActivityWindow[] {
  const { enforcementEndsAt, blocks, limits, focus } = policy;
  if (enforcementEndsAt === null || !isPolicyEnforced(policy, now)) {
    return [];
  }
  const windows = [
    ...getTimerWindows('borrow', activeGrant, now),
    ...getTimerWindows('focus', focus, now),
    ...getBlockWindows(blocks),
    ...(blocks.length + limits.length > 0 ? [createDayWindow(limits)] : []),
  ];
  return windows.length === 0
    ? []
    : [...windows, createOnceWindow('enforcementEnd', enforcementEndsAt, enforcementEndsAt + DAY_MS)];
}
