import appCatalog from '../../assets/appCatalog.json';
import type { CatalogApp, EntryDraft, EntryTarget } from '../../types/launcher';
import type { AppRoute } from '../../types/routes';

export const CATALOG_SECTIONS: { title: string; apps: CatalogApp[] }[] = appCatalog;

export const CATALOG_APPS = CATALOG_SECTIONS.flatMap(section => section.apps);

const APPS_BY_ID = new Map(CATALOG_APPS.map(app => [app.id, app]));

const INTERNAL_ROUTES: Record<string, AppRoute> = {
  quietline: { name: 'Tabs', params: { screen: 'Home' } },
  'quietline-focus': { name: 'Focus' },
  'quietline-borrow': { name: 'Borrow' },
};

export function findCatalogApp({ targetType, target }: EntryTarget): CatalogApp | undefined {
  return targetType === 'catalogApp' ? APPS_BY_ID.get(target) : undefined;
}

/** The screen of Quietline that the target opens, if it is one. */
export function findInternalRoute({ targetType, target }: EntryTarget): AppRoute | undefined {
  return targetType === 'catalogApp' ? INTERNAL_ROUTES[target] : undefined;
}

/** An app without a URL becomes a shortcut of the same name, which the user has yet to create. */
export function createCatalogDraft({ id, name, url }: CatalogApp): EntryDraft {
  return url === null && !INTERNAL_ROUTES[id]
    ? { label: name, targetType: 'shortcut', target: name, needsSetup: true }
    : { label: name, targetType: 'catalogApp', target: id, needsSetup: false };
}
