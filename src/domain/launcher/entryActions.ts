import type { Platform } from '../../types/filters';
import type { EntryTarget, LauncherEntry } from '../../types/launcher';
import type { LaunchAction, OpenUrlAction } from '../../types/launcherFile';
import type { AppRoute } from '../../types/routes';
import type { OpenMode } from '../../types/social';
import { findCatalogApp, findInternalRoute } from './catalog';

/**
 * How each social platform opens; null until the user has chosen. A platform that is absent opens its own app,
 * as all do without the plan. The platforms' catalogue ids equal these keys.
 */
export type OpenModes = Partial<Record<Platform, OpenMode | null>>;

function createRouteAction(route: AppRoute): LaunchAction {
  return { type: 'openRoute', route };
}

function createUrlAction(entry: EntryTarget): OpenUrlAction {
  if (entry.targetType === 'customScheme') {
    // A web address that the user typed may have no app, and then Safari is the expected result.
    return { type: 'openUrl', url: entry.target, universalLinksOnly: false };
  }
  const url =
    findCatalogApp(entry)?.url ?? `shortcuts://run-shortcut?name=${encodeURIComponent(entry.target)}`;
  return { type: 'openUrl', url, universalLinksOnly: url.startsWith('https:') };
}

function findSocialRoute(entry: LauncherEntry, openModes: OpenModes): AppRoute | undefined {
  const platform = entry.target as Platform;
  switch (entry.targetType === 'catalogApp' ? openModes[platform] : undefined) {
    case null:
      return { name: 'FirstOpenChoice', params: { platform, entryId: entry.id } };
    case 'inApp':
      return { name: 'Browser', params: { platform } };
    default:
      return undefined;
  }
}

/** What the entry opens, regardless of its pause and of `needsSetup`. */
export function getDirectAction(entry: LauncherEntry, openModes: OpenModes): LaunchAction {
  const route = findInternalRoute(entry) ?? findSocialRoute(entry, openModes);
  return route ? createRouteAction(route) : createUrlAction(entry);
}

/** What a tap on the entry does. The first-open choice and the Connection guide come before any pause. */
export function getTapAction(entry: LauncherEntry, openModes: OpenModes): LaunchAction {
  const action = getDirectAction(entry, openModes);
  const params = { entryId: entry.id };
  if (action.type === 'openUrl' && entry.needsSetup) {
    return createRouteAction({ name: 'ConnectionGuide', params });
  }
  const asksForOpenMode = action.type === 'openRoute' && action.route.name === 'FirstOpenChoice';
  return entry.launchDelaySeconds > 0 && !asksForOpenMode
    ? createRouteAction({ name: 'EntryPause', params })
    : action;
}

/** The platform whose filtered website `action` opens, if it opens one. */
export function findBrowserPlatform(action: LaunchAction): Platform | undefined {
  return action.type === 'openRoute' && action.route.name === 'Browser'
    ? action.route.params?.platform
    : undefined;
}

/** The direct action, with a filtered website's own pause skipped. */
export function getActionAfterPause(entry: LauncherEntry, openModes: OpenModes): LaunchAction {
  const action = getDirectAction(entry, openModes);
  const platform = findBrowserPlatform(action);
  return platform ? createRouteAction({ name: 'Browser', params: { platform, hasPaused: true } }) : action;
}

/** iOS reports success for these as soon as Shortcuts opens, whether or not the target app does. */
export function opensThroughShortcuts(action: LaunchAction): boolean {
  return action.type === 'openUrl' && /^shortcuts:\/\/.*run-shortcut/.test(action.url);
}
