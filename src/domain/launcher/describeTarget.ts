import type { EntryTarget } from '../../types/launcher';
import { findCatalogApp, findInternalRoute } from './catalog';

/** What an entry opens, for the line under its label. */
export function describeTarget(entry: EntryTarget): string {
  if (entry.targetType === 'shortcut') {
    return `Shortcut “${entry.target}”`;
  }
  return findInternalRoute(entry) ? 'Quietline' : (findCatalogApp(entry)?.name ?? entry.target);
}
