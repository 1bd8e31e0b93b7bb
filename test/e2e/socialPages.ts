import type { FrameLocator } from '@playwright/test';
import type { PreviewPage } from './fixtures';

export async function openHub(app: PreviewPage, scenarios: string[] = [], startTime?: string) {
  await app.open({ scenarios: ['onboarded', ...scenarios], startTime });
  await app.press('Social', 'tab');
}

/** The sample page of the topmost browser. */
export function getSite(app: PreviewPage): FrameLocator {
  return app.phone.locator('iframe').last().contentFrame();
}

export function followLink(app: PreviewPage, name: string) {
  return getSite(app).getByRole('link', { name }).first().click();
}
