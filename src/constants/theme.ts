import type { TextStyle } from 'react-native';

export const COLORS = {
  screen: '#000000',
  sheet: '#0d0d0d',
  card: '#111111',
  input: '#1a1a1a',
  chip: '#1e1e1e',
  cardBorder: '#222222',
  inputBorder: '#2a2a2a',
  chipBorder: '#333333',
  /** Switch and slider tracks, the sheet handle and empty radio rings. */
  track: '#3a3a3a',
  text: '#ffffff',
  textSecondary: '#dddddd',
  textMuted: '#aaaaaa',
  /** The faintest readable text. */
  textFaint: '#8a8a8a',
  accent: '#27ae60',
  onAccent: '#000000',
  accentText: '#2ed373',
  accentSelected: '#1a3a2a',
  errorText: '#ff3b30',
  tabBar: 'rgba(10,10,10,0.92)',
  tabBarBorder: 'rgba(255,255,255,0.25)',
  scrim: 'rgba(0,0,0,0.6)',
  transparent: 'transparent',
} as const;

export const TONES = {
  neutral: { fill: COLORS.chip, border: COLORS.chipBorder, text: COLORS.textMuted },
  success: { fill: '#0e2a1e', border: '#1a4a2e', text: '#7dd4a8' },
  information: { fill: '#0e1a2e', border: '#1a3a6a', text: '#5ba3f5' },
  warning: { fill: '#2e220e', border: '#54401a', text: '#f5b95b' },
  error: { fill: '#2a0f0d', border: '#5a1f1a', text: '#ff7a70' },
} as const;

export type Tone = keyof typeof TONES;

export const RADII = {
  segment: 8,
  badge: 10,
  control: 12,
  card: 16,
  chip: 20,
  sheet: 24,
  widget: 24,
  tabBar: 26,
  round: 999,
} as const;

export const SPACING = { gutter: 20, section: 20, card: 16, gapSmall: 6, gap: 8, gapLarge: 10 } as const;

export const SIZES = { touchTarget: 44, button: 52, tabBar: 68, border: 1 } as const;

export const SPRINGS = {
  press: { stiffness: 230, damping: 16, mass: 1 },
  sheet: { stiffness: 447, damping: 25, mass: 1, overshootClamping: true },
} as const;

export const PRESSED_SCALE = 0.95;
export const DISABLED_OPACITY = 0.4;

interface TextVariantSpec {
  style: TextStyle & { fontSize: number; lineHeight: number };
  color: string;
  /** Large text grows less with Dynamic Type, as iOS's own title styles do. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  hero: {
    style: { fontSize: 52, lineHeight: 60, fontWeight: '200', fontVariant: ['tabular-nums'] },
    color: COLORS.text,
    maxScale: 1.15,
  },
  pageTitle: {
    style: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
    color: COLORS.text,
    maxScale: 1.3,
  },
  sheetTitle: {
    style: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
    color: COLORS.text,
    maxScale: 1.5,
  },
  barTitle: { style: { fontSize: 17, lineHeight: 22, fontWeight: '700' }, color: COLORS.text, maxScale: 2 },
  button: { style: { fontSize: 16, lineHeight: 21, fontWeight: '600' }, color: COLORS.text, maxScale: 1.5 },
  row: { style: { fontSize: 16, lineHeight: 21, fontWeight: '500' }, color: COLORS.text, maxScale: 1.75 },
  body: { style: { fontSize: 15, lineHeight: 21 }, color: COLORS.textMuted, maxScale: 2 },
  label: { style: { fontSize: 13, lineHeight: 18, fontWeight: '600' }, color: COLORS.text, maxScale: 2 },
  caption: { style: { fontSize: 13, lineHeight: 18 }, color: COLORS.textFaint, maxScale: 2 },
  overline: {
    style: {
      fontSize: 11,
      lineHeight: 15,
      fontWeight: '600',
      letterSpacing: 0.5,
      textTransform: 'uppercase',
    },
    color: COLORS.textFaint,
    maxScale: 2,
  },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
