import type { PagePack } from '../types/filters';
import { activatePack, updatePack } from './activatePack';
import { watchHealth } from './health';
import { pauseHiddenMedia } from './hiddenMedia';
import { getAddedElements } from './mutations';
import { adoptSheets, getHiddenSelector, removeSheets } from './styleSheets';

/** The packs that are in force on one route. */
export interface RouteFilters {
  packs: PagePack[];
  /** Without `records`, the routines look at the whole document. */
  update(records?: MutationRecord[]): void;
  stop(): void;
}

export function startRouteFilters(packs: PagePack[]): RouteFilters {
  const controller = new AbortController();
  const { signal } = controller;
  let hiddenSelectors: string[] | undefined;
  const isHidden = (element: Element): boolean => {
    hiddenSelectors ??= sheets.map(getHiddenSelector).filter(Boolean);
    return hiddenSelectors.some(selector => element.closest(selector));
  };
  const watchMedia = (root: Document | ShadowRoot): void => pauseHiddenMedia(root, isHidden, signal);
  const activePacks = packs.map(pack => activatePack(pack, watchMedia, signal));
  const sheets: CSSStyleSheet[] = activePacks.map(pack => pack.sheet);
  const hasListeners = activePacks.some(pack => pack.listener);
  const scheduleHealthCheck = watchHealth(activePacks, signal);

  function update(records?: MutationRecord[]): void {
    // WebKit can deliver the mutations of one abort listener before the next listener has run.
    if (signal.aborted) {
      return;
    }
    // Repeated because a site can replace the list of adopted sheets.
    adoptSheets(document, sheets);
    if (hasListeners) {
      const addedElements = records ? getAddedElements(records) : [...document.children];
      for (const activePack of activePacks) {
        updatePack(activePack, addedElements);
      }
    }
    scheduleHealthCheck();
  }

  function stop(): void {
    controller.abort();
    removeSheets(document, sheets);
  }

  update();
  watchMedia(document);
  return { packs, update, stop };
}
