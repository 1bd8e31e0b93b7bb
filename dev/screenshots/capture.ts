import { expect, type PreviewPage } from '../../test/e2e/fixtures';

const VARIANTS = [
  { directory: 'small', deviceName: 'small', fontScale: 1 },
  { directory: 'large-text', deviceName: 'standard', fontScale: 2 },
  { directory: 'standard', deviceName: 'standard', fontScale: 1 },
] as const;

const ANIMATION_DURATION_MS = 350;

function findUnlabeledControls(root: Element): string[] {
  return [...root.querySelectorAll('[tabindex="0"], button, input, textarea, [role="slider"]')]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .filter(control => !control.ariaLabel || !(control.role || control.matches('input, textarea')))
    .map(control => control.outerHTML.slice(0, 200));
}

/** Saves `build/screenshots/<variant>/<name>.png`, and fails on a control without a role and a label. */
export async function capture({ page, phone }: PreviewPage, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await page.evaluate(
      ({ deviceName, fontScale }) => window.preview.setDisplay(deviceName, fontScale),
      variant,
    );
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await phone.screenshot({ path: `build/screenshots/${variant.directory}/${name}.png` });
  }
  expect(await phone.evaluate(findUnlabeledControls)).toEqual([]);
}
