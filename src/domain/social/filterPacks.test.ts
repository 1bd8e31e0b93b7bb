import Joi from 'joi';
import { FILTER_KEYS, getFilterKeys, getFilterPacks } from './filterPacks';
import { PAGE_SCRIPT_SOURCE } from './pageScript.generated';
import { PLATFORMS } from './sites';

const routesSchema = Joi.array()
  .min(1)
  .items(Joi.string().custom(route => new RegExp(route).source));

const packSchema = Joi.object({
  version: Joi.number().integer().min(1).required(),
  platform: Joi.valid(Joi.ref('$platform')).required(),
  filterKey: Joi.valid(...FILTER_KEYS).required(),
  description: Joi.string().required(),
  routes: routesSchema.required(),
  retainedRoutes: routesSchema,
  excludedParameter: Joi.string(),
  css: Joi.string().allow('').required(),
  // The minifier keeps the keys of the routine table.
  script: Joi.string().custom((name, { error }) =>
    PAGE_SCRIPT_SOURCE.includes(`${name}:`) ? name : error('any.invalid'),
  ),
  scriptSelector: Joi.string(),
  requiredSelector: Joi.string(),
  renderedSelector: Joi.string(),
}).and('requiredSelector', 'renderedSelector');

test.each(PLATFORMS)('the packs of %s are well formed', platform => {
  const { error } = Joi.array()
    .items(packSchema)
    .validate(getFilterPacks(platform), { context: { platform } });

  expect(error).toBeUndefined();
});

test("only Facebook's Reels filter uses an attribute that the site translates", () => {
  const filterNames = PLATFORMS.flatMap(getFilterPacks)
    .filter(pack => /\[(aria-label|title|tab-title|alt|placeholder)/.test(JSON.stringify(pack)))
    .map(pack => `${pack.platform} ${pack.filterKey}`);

  expect(new Set(filterNames)).toEqual(new Set(['facebook shortVideo']));
});

test.each([
  ['instagram', ['feed', 'shortVideo', 'recommendations', 'comments', 'likeCounts']],
  ['youtube', ['feed', 'shortVideo', 'recommendations', 'comments', 'likeCounts']],
  ['x', ['feed', 'recommendations', 'comments', 'likeCounts']],
  ['reddit', ['feed', 'recommendations', 'comments', 'likeCounts']],
  ['tiktok', ['feed', 'recommendations', 'comments', 'likeCounts']],
  ['facebook', ['feed', 'shortVideo']],
] as const)('%s offers %j', (platform, expectedKeys) => {
  expect(getFilterKeys(platform)).toEqual(expectedKeys);
});
