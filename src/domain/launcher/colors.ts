import tinycolor from 'tinycolor2';
import type { Palette } from '../../types/launcher';

/** WCAG's minimum for large text. */
const MIN_CONTRAST_RATIO = 3;

/** `#rrggbb` for input such as `fff`, `#FFF` or `white`. Null for anything else, translucent colors included. */
export function parseColor(input: string): string | null {
  const color = tinycolor(input.replace(/\s/g, ''));
  return color.isValid() && color.getAlpha() === 1 ? color.toHexString() : null;
}

export function hasReadableContrast({ textColor, backgroundColor }: Palette): boolean {
  return tinycolor.readability(textColor, backgroundColor) >= MIN_CONTRAST_RATIO;
}
