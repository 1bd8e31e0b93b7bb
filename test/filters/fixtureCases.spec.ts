import { expect } from '@playwright/test';
import { buildPageScript } from '../../src/domain/social/buildPageScript';
import { getFilterKeys, getFilterPacks } from '../../src/domain/social/filterPacks';
import { PLATFORMS, SITES } from '../../src/domain/social/sites';
import { FACEBOOK_CASES } from './cases/facebook';
import { INSTAGRAM_CASES } from './cases/instagram';
import { REDDIT_CASES } from './cases/reddit';
import { TIKTOK_CASES } from './cases/tiktok';
import { X_CASES } from './cases/x';
import { YOUTUBE_CASES } from './cases/youtube';
import { expectCaseToPass } from './support/filterCase';
import { createRequest, readFixture } from './support/fixtures';
import { getSnapshot, getVisibility } from './support/inspectPage';
import { test } from './support/test';

const CASES_BY_PLATFORM = {
  instagram: INSTAGRAM_CASES,
  youtube: YOUTUBE_CASES,
  x: X_CASES,
  reddit: REDDIT_CASES,
  tiktok: TIKTOK_CASES,
  facebook: FACEBOOK_CASES,
};

function translateHtml(html: string): string {
  return html
    .replace(/\b(aria-label|alt|title)="[^"]*"/g, '$1="訳"')
    .replace(/(<(?!style|script)[^>]+>)\s*[^<\s][^<]*/g, '$1訳');
}

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    const cases = CASES_BY_PLATFORM[platform];
    const filterKeys = getFilterKeys(platform);

    for (const { title, fixture, routes, ...expectations } of cases) {
      test(title, async ({ site }) => {
        for (const route of routes) {
          const request = createRequest(fixture, route, []);
          await test.step(route, () => expectCaseToPass(site, { platform, ...request, ...expectations }));
        }
      });
    }

    test('the browser accepts every rule and selector', async ({ site }) => {
      await site.open({ url: SITES[platform].homeUrl, html: '<!doctype html>', script: '' });
      const selectors = getFilterPacks(platform).flatMap(pack => [
        ...pack.css.split(/{.*?}/),
        pack.scriptSelector,
        pack.requiredSelector,
        pack.renderedSelector,
      ]);

      // Unlike a style sheet, CSS.supports also rejects an invalid part inside :is().
      const invalidSelectors = await site.evaluate(
        candidates => candidates.filter(selector => !CSS.supports(`selector(:is(${selector}))`)),
        selectors.filter(Boolean),
      );

      expect(invalidSelectors).toEqual([]);
    });

    test('every filter has a case of its own', () => {
      const coveredKeys = cases.flatMap(fixtureCase =>
        fixtureCase.filterKeys.length === 1 && fixtureCase.hidden.length > 0 ? fixtureCase.filterKeys : [],
      );

      expect(new Set(coveredKeys)).toEqual(new Set(filterKeys));
    });

    // Each fixture on the first route of its first case.
    const firstCases = new Map(
      cases.map(fixtureCase => [fixtureCase.fixture, fixtureCase] as const).reverse(),
    );

    for (const { fixture, routes, dependsOnLabels } of firstCases.values()) {
      const route = routes[0]!;

      if (!dependsOnLabels) {
        test(`${fixture} is filtered identically in another language`, async ({ site }) => {
          const request = createRequest(fixture, route, filterKeys);
          await site.open(request);
          const expectedVisibility = await getVisibility(site, ['body *']);

          await site.open({ ...request, html: translateHtml(readFixture(fixture)) });

          expect(await getVisibility(site, ['body *'])).toEqual(expectedVisibility);
        });
      }

      test(`${fixture} is restored exactly when the filters are switched on and off`, async ({ site }) => {
        await site.open(createRequest(fixture, route, []));
        const expectedSnapshot = await getSnapshot(site);

        await site.inject(buildPageScript(platform, filterKeys));
        expect(await getSnapshot(site)).not.toEqual(expectedSnapshot);
        await site.inject(buildPageScript(platform, []));

        expect(await getSnapshot(site)).toEqual(expectedSnapshot);
      });
    }
  });
}
