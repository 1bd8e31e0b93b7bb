import type { Design, DesignStyle } from '../types/launcher';
import type { WidgetSize } from '../types/launcherFile';

export const MAX_ENTRY_COUNT = 100;
export const MAX_DESIGN_COUNT = 30;
/** In graphemes, for entry labels and design names. */
export const MAX_NAME_LENGTH = 30;
export const FONT_SIZE_RANGE = { min: 12, max: 32 };
export const SPACING_RANGE = { min: 0, max: 24 };

/** In points, on a 393 × 852 screen. */
export const WIDGET_DIMENSIONS: Record<WidgetSize, { width: number; height: number }> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

export const PALETTES = {
  Ink: { textColor: '#ffffff', backgroundColor: '#000000' },
  Paper: { textColor: '#3a2e1f', backgroundColor: '#f3ebdd' },
  Daylight: { textColor: '#111111', backgroundColor: '#ffffff' },
  Sage: { textColor: '#26402a', backgroundColor: '#e2ecdc' },
  Midnight: { textColor: '#cfe0f7', backgroundColor: '#0c1626' },
  Slate: { textColor: '#e8e8e8', backgroundColor: '#242424' },
};

export const SWATCH_COLORS = {
  black: '#000000',
  white: '#ffffff',
  charcoal: '#242424',
  cream: '#f3ebdd',
  grey: '#9a9a9a',
  navy: '#0c1626',
  sky: '#cfe0f7',
  forest: '#26402a',
  mint: '#e2ecdc',
  clay: '#b5573a',
  amber: '#f0b860',
  plum: '#3b2140',
  blush: '#f6dcdc',
};

export type PresetName = keyof typeof PALETTES;

function createPreset(name: PresetName, typography: Partial<DesignStyle>): DesignStyle {
  return {
    fontName: 'system',
    fontSize: 28,
    spacing: 18,
    alignment: 'left',
    showsDate: false,
    ...PALETTES[name],
    ...typography,
  };
}

export const PRESETS: Record<PresetName, DesignStyle> = {
  Ink: createPreset('Ink', {}),
  Paper: createPreset('Paper', { fontName: 'newsreader', alignment: 'center' }),
  Daylight: createPreset('Daylight', { fontName: 'spaceGrotesk', fontSize: 26 }),
  Sage: createPreset('Sage', { fontName: 'rounded', fontSize: 26, alignment: 'center' }),
  Midnight: createPreset('Midnight', {
    fontName: 'instrumentSerif',
    fontSize: 32,
    spacing: 14,
    alignment: 'right',
  }),
  Slate: createPreset('Slate', { fontName: 'plexMono', fontSize: 22, spacing: 22 }),
};

/** What onboarding starts from. Selectors return it until the first design is stored. */
export const INITIAL_DESIGN: Design = {
  ...PRESETS.Ink,
  id: 'initial',
  name: 'Everyday',
  entryIds: [],
  updatedAt: 0,
};
