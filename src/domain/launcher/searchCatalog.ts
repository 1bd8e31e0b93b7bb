import type { CatalogApp } from '../../types/launcher';

interface IndexedApp {
  app: CatalogApp;
  nameKey: string;
  /** The aliases, and the name from each later word on, so that "maps" is a prefix of "Google Maps". */
  alternateKeys: string[];
}

type SearchIndex = IndexedApp[];

const RANKS = { exactName: 0, namePrefix: 1, alternatePrefix: 2, substring: 3 };

/** Drops case, accents, spaces and the punctuation found in app names. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.'’!+-]/g, '')
    .toLowerCase();
}

export function buildSearchIndex(apps: CatalogApp[]): SearchIndex {
  return apps.map(app => {
    const words = app.name.split(' ');
    const nameSuffixes = words.slice(1).map((_word, index) => words.slice(index + 1).join(''));
    return {
      app,
      nameKey: normalizeText(app.name),
      alternateKeys: [...nameSuffixes, ...(app.aliases ?? [])].map(normalizeText),
    };
  });
}

function getMatchRank({ nameKey, alternateKeys }: IndexedApp, queryKey: string): number | null {
  if (nameKey.startsWith(queryKey)) {
    return nameKey === queryKey ? RANKS.exactName : RANKS.namePrefix;
  }
  let rank = nameKey.includes(queryKey) ? RANKS.substring : null;
  for (const key of alternateKeys) {
    if (key.startsWith(queryKey)) {
      return RANKS.alternatePrefix;
    }
    if (key.includes(queryKey)) {
      rank = RANKS.substring;
    }
  }
  return rank;
}

/** Best matches first, and in catalogue order within a rank. One bucket per rank keeps the time linear. */
export function searchCatalog(index: SearchIndex, query: string): CatalogApp[] {
  const queryKey = normalizeText(query);
  const buckets = Object.values(RANKS).map((): CatalogApp[] => []);
  for (const indexedApp of index) {
    const rank = getMatchRank(indexedApp, queryKey);
    if (rank !== null) {
      buckets[rank]?.push(indexedApp.app);
    }
  }
  return buckets.flat();
}
