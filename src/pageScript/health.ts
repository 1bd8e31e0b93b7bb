import type { FilterHealthMessage, FilterKey } from '../types/filters';
import type { ActivePack } from './activatePack';
import { addAbortListener } from './lifecycle';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const CHECK_DELAY_MS = 500;
/** Sites render in stages, so a feature counts as missing only after this many consecutive checks. */
const REQUIRED_MISS_COUNT = 4;

type Status = 'present' | 'missing' | 'unknown';

function hasMatch(roots: Set<ParentNode>, selector: string | undefined): boolean {
  for (const root of roots) {
    if (selector && root.querySelector(selector)) {
      return true;
    }
  }
  return false;
}

/** A filter is missing if any of its packs is, and otherwise present if any is. */
function getFilterStatus(activePacks: ActivePack[], filterKey: FilterKey): Status {
  let status: Status = 'unknown';
  try {
    for (const { pack, healthRoots, hasFailed } of activePacks) {
      if (pack.filterKey !== filterKey) {
        continue;
      }
      if (hasFailed) {
        return 'missing';
      }
      if (hasMatch(healthRoots, pack.requiredSelector)) {
        status = 'present';
      } else if (hasMatch(healthRoots, pack.renderedSelector) && document.readyState !== 'loading') {
        return 'missing';
      }
    }
  } catch {
    // A selector is invalid.
    return 'missing';
  }
  return status;
}

function postHealth(filterKey: FilterKey, isWorking: boolean): void {
  const message: FilterHealthMessage = { type: 'filterHealth', filterKey, isWorking };
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

/** Returns the function to call after a change of the DOM. A page that does not change has no timer running. */
export function watchHealth(activePacks: ActivePack[], signal: AbortSignal): () => void {
  // A filter leaves this map once it is known to work on the current route.
  const missCounts = new Map<FilterKey, number>();
  for (const { pack, hasFailed } of activePacks) {
    // Any other pack can be neither present nor missing, and would cause a check after every change.
    if (pack.requiredSelector || pack.script || hasFailed) {
      missCounts.set(pack.filterKey, 0);
    }
  }
  let timer: number | undefined;

  function checkFilters(): void {
    timer = undefined;
    for (const [filterKey, previousMissCount] of missCounts) {
      const status = getFilterStatus(activePacks, filterKey);
      const missCount = status === 'missing' ? previousMissCount + 1 : 0;
      missCounts.set(filterKey, missCount);
      if (status === 'present') {
        missCounts.delete(filterKey);
        postHealth(filterKey, true);
      } else if (missCount === REQUIRED_MISS_COUNT) {
        postHealth(filterKey, false);
      } else if (missCount > 0 && missCount < REQUIRED_MISS_COUNT) {
        scheduleCheck();
      }
    }
  }

  function scheduleCheck(): void {
    if (missCounts.size > 0) {
      timer ??= setTimeout(checkFilters, CHECK_DELAY_MS);
    }
  }

  addAbortListener(signal, () => clearTimeout(timer));
  return scheduleCheck;
}
