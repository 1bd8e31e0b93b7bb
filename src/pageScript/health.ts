import type { FilterHealthMessage, FilterKey } from '../types/filters';
import type { ActivePack } from './activatePack';
import { onAbort } from './lifecycle';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const CHECK_DELAY_MS = 500;
/** Sites render in stages, so a feature counts as missing only after this many consecutive checks. */
const REQUIRED_MISS_COUNT = 4;

type Status = 'present' | 'missing' | 'unknown';

function getPackStatus({ pack, healthRoots, hasFailed }: ActivePack): Status {
  const exists = (selector?: string): boolean =>
    selector !== undefined && [...healthRoots].some(root => root.querySelector(selector));
  try {
    if (hasFailed()) {
      return 'missing';
    }
    if (exists(pack.requiredSelector)) {
      return 'present';
    }
    return document.readyState !== 'loading' && exists(pack.renderedSelector) ? 'missing' : 'unknown';
  } catch {
    // The selector is invalid.
    return 'missing';
  }
}

function postHealth(filterKey: FilterKey, isWorking: boolean): void {
  const message: FilterHealthMessage = { type: 'filterHealth', filterKey, isWorking };
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

/** Returns the function to call after a change of the DOM. A page that does not change has no timer running. */
export function watchHealth(activePacks: ActivePack[], signal: AbortSignal): () => void {
  // A filter leaves this map once it is known to work on the current route.
  const missCounts = new Map(activePacks.map(({ pack }) => [pack.filterKey, 0]));
  let timer: number | undefined;

  function checkFilter(previousMissCount: number, filterKey: FilterKey): void {
    const statuses = activePacks.filter(({ pack }) => pack.filterKey === filterKey).map(getPackStatus);
    if (statuses.includes('missing')) {
      const missCount = previousMissCount + 1;
      missCounts.set(filterKey, missCount);
      if (missCount < REQUIRED_MISS_COUNT) {
        scheduleCheck();
      } else if (missCount === REQUIRED_MISS_COUNT) {
        postHealth(filterKey, false);
      }
    } else if (statuses.includes('present')) {
      missCounts.delete(filterKey);
      postHealth(filterKey, true);
    } else {
      missCounts.set(filterKey, 0);
    }
  }

  function scheduleCheck(): void {
    if (timer === undefined && missCounts.size > 0) {
      timer = setTimeout(() => {
        timer = undefined;
        missCounts.forEach(checkFilter);
      }, CHECK_DELAY_MS);
    }
  }

  onAbort(signal, () => clearTimeout(timer));
  return scheduleCheck;
}
