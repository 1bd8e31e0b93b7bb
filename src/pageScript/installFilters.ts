import type { PageScriptConfig } from '../types/filters';
import { needsUpdatesWhileParsing } from './activatePack';
import { addAbortListener, watchMethod } from './lifecycle';
import { watchDocument } from './mutations';
import { startRouteFilters } from './routeFilters';
import { getRouteKey, matchesRoute } from './routes';

declare global {
  interface Window {
    /** Ends the previous injection. */
    quietlineFilters?: AbortController;
  }
}

/** Applies the packs to the page, in place of any earlier injection. It can run before `<html>` exists. */
export function installFilters({ hosts, packs }: PageScriptConfig): void {
  window.quietlineFilters?.abort();
  if (packs.length === 0 || !hosts.includes(location.hostname)) {
    return;
  }
  window.quietlineFilters = new AbortController();
  const { signal } = window.quietlineFilters;
  let routeKey = getRouteKey();
  let filters = startRouteFilters(packs.filter(pack => matchesRoute(pack, false)));
  addAbortListener(signal, () => filters.stop());

  const followRoute = (): void => {
    if (routeKey !== getRouteKey()) {
      routeKey = getRouteKey();
      filters.stop();
      filters = startRouteFilters(packs.filter(pack => matchesRoute(pack, filters.packs.includes(pack))));
    }
  };
  watchMethod(history, 'pushState', followRoute, signal);
  watchMethod(history, 'replaceState', followRoute, signal);
  window.addEventListener('popstate', followRoute, { signal });

  const handleChange = (records?: MutationRecord[]): void => {
    // A router that calls History.prototype directly bypasses the wrappers above.
    followRoute();
    filters.update(records);
  };
  watchDocument(handleChange, packs.some(needsUpdatesWhileParsing), signal);
}
