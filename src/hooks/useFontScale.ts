import { createContext, useContext } from 'react';

const LARGE_TEXT_SCALE = 1.35;

export const FontScaleContext = createContext(1);

/** The Dynamic Type multiplier. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** True when side-by-side content should stack vertically to stay readable. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
