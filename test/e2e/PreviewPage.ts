import type { Locator, Page } from '@playwright/test';
import type { PreviewServices } from '../../dev/createPreviewServices';

interface OpenOptions {
  /** Names exported from `dev/scenarios`. The default finishes onboarding; an empty list is a fresh install. */
  scenarios?: string[];
  /** An ISO 8601 instant; the time zone is Europe/London. */
  startTime?: string;
}

type Role = Parameters<Locator['getByRole']>[0];

/** Drives the preview. Queries cover only what is visible on the phone, not the panel or covered screens. */
export class PreviewPage {
  readonly phone: Locator;

  constructor(readonly page: Page) {
    this.phone = page.locator('#root');
  }

  async open({ scenarios = ['onboarded'], startTime = '2027-01-20T12:00:00Z' }: OpenOptions = {}) {
    await this.loadPage('/?closed');
    await this.page.evaluate(
      instant => window.preview.services.clock.setTime(instant),
      Date.parse(startTime),
    );
    await this.page.evaluate(names => window.preview.loadScenarios(names), scenarios);
  }

  /** A cold start: the page loads again and only stored data remains. */
  async reload() {
    await this.loadPage('/');
  }

  closeApp() {
    return this.page.evaluate(() => window.preview.closeApp());
  }

  openApp() {
    return this.page.evaluate(() => window.preview.openApp());
  }

  advanceClock(minutes: number) {
    return this.page.evaluate(value => window.preview.advanceClock(value), minutes);
  }

  /** Runs `callback` in the page, so it can use `argument` but no other variable of the test. */
  async useServices<Result, Argument>(
    callback: (services: PreviewServices, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const services = await this.page.evaluateHandle(() => window.preview.services);
    return services.evaluate(callback as never, argument);
  }

  /** Closes the app, because the preview's SQLite allows one connection. */
  async queryRows(sql: string) {
    await this.closeApp();
    return this.useServices(async (services, statement: string) => {
      const driver = await services.openSqlDriver();
      return driver.queryRows(statement).finally(driver.close);
    }, sql);
  }

  getByRole(role: Role, name: string | RegExp) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp) {
    return this.phone.getByText(text, { exact: true }).filter({ visible: true });
  }

  press(name: string | RegExp, role: Role = 'button') {
    return this.getByRole(role, name).last().click();
  }

  enterText(label: string | RegExp, text: string) {
    return this.getByRole('textbox', label).fill(text);
  }

  private async loadPage(path: string) {
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'preview' in window, undefined, { timeout: 40_000 });
  }
}
