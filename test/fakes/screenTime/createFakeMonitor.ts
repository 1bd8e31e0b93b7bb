import { MINUTE_MS } from '../../../src/constants/time';
import { computeShieldSet } from '../../../src/domain/rules/computeShieldSet';
import type { ActiveGrant, MonitorEvent, ProtectionPolicy, ShieldSet } from '../../../src/types/screenTime';
import { getLocalDate } from '../../../src/utils/localTime';
import type { FakeClock } from '../FakeClock';
import { createStoredState, type FakeStorage } from '../FakeStorage';

const EARLY_CALLBACK_TOLERANCE_MS = MINUTE_MS;
const MAX_EVENT_COUNT = 600;

const EMPTY_SHIELD_SET: ShieldSet = {
  applicationTokens: [],
  categoryTokens: [],
  shieldsAllCategories: false,
  exceptionTokens: [],
};

function isWithinTolerance(boundaryAt: number, now: number): boolean {
  return boundaryAt > now && boundaryAt - now <= EARLY_CALLBACK_TOLERANCE_MS;
}

/** The App Group files, the ManagedSettingsStore, and the Swift code that connects them. */
export function createFakeMonitor(storage: FakeStorage, clock: FakeClock, isAuthorized: () => boolean) {
  const files = createStoredState(storage, 'screenTime.files', {
    policy: null as ProtectionPolicy | null,
    grant: null as ActiveGrant | null,
    events: [] as MonitorEvent[],
  });
  const store = createStoredState(storage, 'screenTime.store', {
    shieldSet: EMPTY_SHIELD_SET,
    lastBoundaryAt: 0,
  });

  function getEvaluationTime(now: number): number {
    const { lastBoundaryAt } = store.get();
    return isWithinTolerance(lastBoundaryAt, now) ? lastBoundaryAt : now;
  }

  function reconcileShields(now: number = clock.now()): void {
    const { policy, grant, events } = files.get();
    const thresholds = events
      .filter(event => event.type === 'thresholdReached')
      .map(event => event.threshold);
    const shieldSet =
      policy && isAuthorized()
        ? computeShieldSet(policy, grant, thresholds, getEvaluationTime(now), clock.getTimeZone())
        : EMPTY_SHIELD_SET;
    store.update({ shieldSet });
  }

  function handleBoundary(boundaryAt: number, now: number): void {
    if (isWithinTolerance(boundaryAt, now) && boundaryAt > getEvaluationTime(now)) {
      store.update({ lastBoundaryAt: boundaryAt });
    }
    reconcileShields(now);
  }

  /** Returns false when the policy has no such limit. */
  function recordThreshold(type: MonitorEvent['type'], limitId: string, minutes?: number): boolean {
    const { policy, events } = files.get();
    const limit = policy?.limits.find(candidate => candidate.id === limitId);
    if (!limit) {
      return false;
    }
    const occurredAt = clock.now();
    const threshold = {
      limitId,
      selectionRevision: limit.selectionRevision,
      localDate: getLocalDate(occurredAt, clock.getTimeZone()),
      thresholdMinutes: minutes ?? limit.minutes,
    };
    const thresholdName = `${limitId}_${limit.selectionRevision}_${threshold.thresholdMinutes}`;
    const idSuffix = type === 'thresholdReached' ? limit.minutes : occurredAt;
    const id = `${type}_${thresholdName}_${threshold.localDate}_${idSuffix}`;
    const event: MonitorEvent =
      type === 'thresholdReached'
        ? { id, type, occurredAt, threshold, limitMinutes: limit.minutes }
        : { id, type, occurredAt, threshold };
    if (!events.some(existingEvent => existingEvent.id === id)) {
      files.update({ events: [...events, event].slice(-MAX_EVENT_COUNT) });
    }
    reconcileShields();
    return true;
  }

  return {
    files,
    getEvaluationTime,
    reconcileShields,
    handleBoundary,
    recordThreshold,
    getShieldSet: () => store.get().shieldSet,
  };
}
