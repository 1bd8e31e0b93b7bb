import type { PagePack } from '../types/filters';
import { activatePack, type ActivePack } from './activatePack';
import { watchHealth } from './health';
import { pauseHiddenMedia } from './hiddenMedia';
import { getAddedElements } from './mutations';
import { adoptSheets, removeSheets } from './styleSheets';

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
  const isHidden = (element: Element): boolean => activePacks.some(pack => pack.hides(element));
  const silence = (root: Document | ShadowRoot): void => pauseHiddenMedia(root, isHidden, signal);
  const activePacks: ActivePack[] = packs.map(pack => activatePack(pack, silence, signal));
  const sheets = activePacks.map(pack => pack.sheet);
  const scheduleHealthCheck = watchHealth(activePacks, signal);

  function update(records?: MutationRecord[]): void {
    // WebKit can deliver the mutations of one abort listener before the next listener has run.
    if (signal.aborted) {
      return;
    }
    let elements: Element[] | undefined;
    const getElements = (): Element[] =>
      (elements ??= records ? getAddedElements(records) : [...document.children]);
    // Repeated because a site can replace the list of adopted sheets.
    adoptSheets(document, sheets);
    activePacks.forEach(pack => pack.update(getElements));
    scheduleHealthCheck();
  }

  function stop(): void {
    controller.abort();
    removeSheets(document, sheets);
  }

  update();
  silence(document);
  return { packs, update, stop };
}
