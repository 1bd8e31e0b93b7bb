import { PLATFORMS } from '../social/sites';
import { CATALOG_APPS, createCatalogDraft } from './catalog';
import { parseCustomLink } from './parseCustomLink';
import { nameSchema } from './schemas';

test('gives every app its own id', () => {
  expect(new Set(CATALOG_APPS.map(app => app.id)).size).toBe(CATALOG_APPS.length);
});

test('lists every social platform under its platform key', () => {
  expect(CATALOG_APPS.map(app => app.id)).toEqual(expect.arrayContaining([...PLATFORMS]));
});

test('holds only names that are valid labels', () => {
  expect(CATALOG_APPS.filter(app => nameSchema.validate(app.name).error)).toEqual([]);
});

test('holds only valid URLs', () => {
  expect(CATALOG_APPS.filter(app => app.url && parseCustomLink(app.url).status !== 'valid')).toEqual([]);
});

test('turns an app without a URL into a shortcut that needs setup', () => {
  expect(createCatalogDraft({ id: 'settings', name: 'Settings', url: null })).toEqual({
    label: 'Settings',
    targetType: 'shortcut',
    target: 'Settings',
    needsSetup: true,
  });
});
