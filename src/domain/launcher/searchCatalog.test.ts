import { CATALOG_APPS } from './catalog';
import { buildSearchIndex, searchCatalog } from './searchCatalog';

const index = buildSearchIndex(CATALOG_APPS);

function searchNames(query: string) {
  return searchCatalog(index, query).map(app => app.name);
}

test.each([
  ['whats app', 'WhatsApp'],
  ['MAPS ', 'Maps'],
  ['spötify', 'Spotify'],
  ['sam’s club', "Sam's Club"],
  ['imessage', 'Messages'],
  ['twitter', 'X'],
  ['x', 'X'],
  ['focus', 'Focus'],
])('ranks first for "%s": %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('ranks name prefixes, then word prefixes, then other matches', () => {
  const apps = ['Roadmap', 'City Maps', 'Maple'].map(name => ({ id: name, name, url: null }));

  const results = searchCatalog(buildSearchIndex(apps), 'map');

  expect(results.map(app => app.name)).toEqual(['Maple', 'City Maps', 'Roadmap']);
});

test.each(['qqqzzz', '(', '\\', '[a-z]*'])('finds nothing for "%s"', query => {
  expect(searchNames(query)).toEqual([]);
});
