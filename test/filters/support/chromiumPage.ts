import type { Browser, Page } from '@playwright/test';
import { VIEWPORT, type PageRequest, type SitePage } from './SitePage';

/** Opens `request` in a new touch-screen context and aborts every other request. */
export async function openInChromium(
  browser: Browser,
  { url, html, script, contentSecurityPolicy }: PageRequest,
  beforeLoad?: (page: Page) => Promise<void>,
): Promise<Page> {
  const page = await browser.newPage({ viewport: VIEWPORT, hasTouch: true, serviceWorkers: 'block' });
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    ...(contentSecurityPolicy && { 'content-security-policy': contentSecurityPolicy }),
  };
  await page.route('**/*', route => {
    const request = route.request();
    const isDocument = request.isNavigationRequest() && request.frame() === page.mainFrame();
    return isDocument ? route.fulfill({ headers, body: html }) : route.abort();
  });
  await page.addInitScript(script);
  await beforeLoad?.(page);
  await page.goto(url);
  return page;
}

export class ChromiumPage implements SitePage {
  private openPage?: Page;

  constructor(private readonly browser: Browser) {}

  private get page(): Page {
    if (!this.openPage) {
      throw new Error('open() must be called first');
    }
    return this.openPage;
  }

  async open(request: PageRequest) {
    await this.close();
    this.openPage = await openInChromium(this.browser, request);
  }

  async inject(script: string) {
    await this.page.evaluate(script);
  }

  evaluate: SitePage['evaluate'] = (callback, argument) => this.page.evaluate(callback as never, argument);

  async scrollDown(distance: number) {
    await this.page.mouse.move(VIEWPORT.width / 2, VIEWPORT.height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Drags one finger from the middle of the viewport. */
  async swipe(deltaX: number, deltaY: number) {
    const session = await this.page.context().newCDPSession(this.page);
    const getTouchPoints = (progress: number) => [
      { x: VIEWPORT.width / 2 + deltaX * progress, y: VIEWPORT.height / 2 + deltaY * progress },
    ];
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
    for (const progress of [0.25, 0.5, 0.75, 1]) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: getTouchPoints(progress),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async close() {
    await this.openPage?.close();
  }
}
