import type { PagePack, PageScriptConfig } from '../types/filters';
import { activatePack, type ActivePack } from './activatePack';
import { watchHealth } from './health';
import { pauseHiddenMedia } from './hiddenMedia';
import { onAbort, watchMethod } from './lifecycle';
import { getAddedElements } from './mutations';
import { getRouteKey, matchesRoute } from './routes';

declare global {
  interface Window {
    /** Ends the previous injection. */
    quietlineFilters?: AbortController;
  }
}

interface RouteFilters {
  routeKey: string;
  packs: PagePack[];
  update(records: MutationRecord[]): void;
  stop(): void;
}

function startRouteFilters(packs: PagePack[]): RouteFilters {
  const controller = new AbortController();
  const { signal } = controller;
  const isHidden = (element: Element): boolean => activePacks.some(pack => pack.hides(element));
  const silence = (root: Document | ShadowRoot): void => pauseHiddenMedia(root, isHidden, signal);
  const activePacks: ActivePack[] = packs.map(pack => activatePack(pack, silence, signal));
  const scheduleHealthCheck = watchHealth(activePacks, signal);

  const updatePacks = (getElements: () => Element[]): void => {
    activePacks.forEach(pack => pack.update(getElements));
    scheduleHealthCheck();
  };
  const updateDocument = (): void => updatePacks(() => [...document.children]);

  updateDocument();
  silence(document);
  document.addEventListener('DOMContentLoaded', updateDocument, { signal });

  return {
    routeKey: getRouteKey(),
    packs,
    update(records) {
      // The parser reports every node separately, so one query of the document costs less than its records.
      if (document.readyState === 'loading') {
        updateDocument();
        return;
      }
      let addedElements: Element[] | undefined;
      updatePacks(() => (addedElements ??= getAddedElements(records)));
    },
    stop: () => controller.abort(),
  };
}

/** Applies `config` to the page, in place of any earlier injection. It can run before `<html>` exists. */
export function installFilters({ hosts, packs }: PageScriptConfig): void {
  window.quietlineFilters?.abort();
  if (packs.length === 0 || !hosts.includes(location.hostname)) {
    return;
  }
  window.quietlineFilters = new AbortController();
  const { signal } = window.quietlineFilters;
  let current = startRouteFilters(packs.filter(pack => matchesRoute(pack, false)));

  const followRoute = (): void => {
    if (current.routeKey !== getRouteKey()) {
      current.stop();
      current = startRouteFilters(packs.filter(pack => matchesRoute(pack, current.packs.includes(pack))));
    }
  };
  watchMethod(history, 'pushState', followRoute, signal);
  watchMethod(history, 'replaceState', followRoute, signal);
  window.addEventListener('popstate', followRoute, { signal });

  const observer = new MutationObserver(records => {
    // A router that calls History.prototype directly bypasses the wrappers above.
    followRoute();
    current.update(records);
  });
  observer.observe(document, { childList: true, subtree: true });

  onAbort(signal, () => {
    observer.disconnect();
    current.stop();
  });
}
