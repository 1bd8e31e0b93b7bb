import type { SitePage } from './SitePage';

/** Whether each match of each selector is rendered, in the document and its open shadow roots. */
export function getVisibility(site: SitePage, selectors: string[]): Promise<Record<string, boolean[]>> {
  return site.evaluate(pageSelectors => {
    const roots: ParentNode[] = [document];
    for (const root of roots) {
      roots.push(...[...root.querySelectorAll('*')].flatMap(element => element.shadowRoot ?? []));
    }
    const entries = pageSelectors.map(selector => [
      selector,
      roots
        .flatMap(root => [...root.querySelectorAll(selector)])
        .filter(element => selector === 'quietline-note' || !element.closest('quietline-note'))
        .map(element => element.checkVisibility({ visibilityProperty: true })),
    ]);
    return Object.fromEntries(entries);
  }, selectors);
}

export async function isVisible(site: SitePage, selector: string): Promise<boolean> {
  const visibility = await getVisibility(site, [selector]);
  return visibility[selector]?.includes(true) ?? false;
}

/** The markup, and the number of adopted style sheets, of the document and each open shadow root. */
export function getSnapshot(site: SitePage): Promise<string[]> {
  return site.evaluate(() => [
    document.documentElement.outerHTML,
    `${document.adoptedStyleSheets.length} sheets`,
    ...[...document.querySelectorAll('*')]
      .flatMap(element => element.shadowRoot ?? [])
      .map(root => `${root.innerHTML} ${root.adoptedStyleSheets.length} sheets`),
  ]);
}

export function getScrollTop(site: SitePage, selector: string): Promise<number> {
  return site.evaluate(scroller => document.querySelector(scroller)!.scrollTop, selector);
}

export function navigateInPage(site: SitePage, route: string): Promise<void> {
  return site.evaluate(url => history.pushState(null, '', url), route);
}

export function appendHtml(site: SitePage, selector: string, html: string): Promise<void> {
  return site.evaluate(
    target => document.querySelector(target.selector)!.insertAdjacentHTML('beforeend', target.html),
    { selector, html },
  );
}

export function removeElements(site: SitePage, selector: string): Promise<void> {
  return site.evaluate(
    target => document.querySelectorAll(target).forEach(element => element.remove()),
    selector,
  );
}

/** For asserting that something does not happen. */
export function waitInPage(site: SitePage, durationMs: number): Promise<void> {
  return site.evaluate(delayMs => new Promise<void>(resolve => setTimeout(resolve, delayMs)), durationMs);
}
