import type { PagePack } from '../types/filters';

/** Changes whenever the set of active packs can change. */
export function getRouteKey(): string {
  return location.pathname + location.search;
}

export function matchesRoute(pack: PagePack, wasActive: boolean): boolean {
  if (pack.excludedParameter && new URLSearchParams(location.search).has(pack.excludedParameter)) {
    return false;
  }
  const path = location.pathname.replace(/(.)\/$/, '$1');
  const routes = wasActive ? pack.routes.concat(pack.retainedRoutes ?? []) : pack.routes;
  try {
    return new RegExp(`^(?:${routes.join('|')})$`, 'i').test(path);
  } catch {
    // An invalid pattern disables only its own pack.
    return false;
  }
}
