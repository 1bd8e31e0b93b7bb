import type { WidgetFont } from '../types/launcherFile';

interface LauncherFont {
  displayName: string;
  /** React Native's `fontFamily`. */
  fontFamily: string;
  widgetFont: WidgetFont;
}

function describeBundledFont(displayName: string, postScriptName: string): LauncherFont {
  return { displayName, fontFamily: postScriptName, widgetFont: { type: 'bundled', postScriptName } };
}

/** Keyed by `Design.fontName`. A bundled font's file is `assets/fonts/<postScriptName>.ttf`. */
export const LAUNCHER_FONTS = {
  system: {
    displayName: 'System',
    fontFamily: 'System',
    widgetFont: { type: 'system', design: 'default', weight: 'light' },
  },
  newsreader: describeBundledFont('Newsreader', 'Newsreader-Regular'),
  monospaced: {
    displayName: 'Mono',
    fontFamily: 'ui-monospace',
    widgetFont: { type: 'system', design: 'monospaced', weight: 'regular' },
  },
  rounded: {
    displayName: 'Rounded',
    fontFamily: 'ui-rounded',
    widgetFont: { type: 'system', design: 'rounded', weight: 'regular' },
  },
  serif: {
    displayName: 'Serif',
    fontFamily: 'ui-serif',
    widgetFont: { type: 'system', design: 'serif', weight: 'regular' },
  },
  spaceGrotesk: describeBundledFont('Grotesk', 'SpaceGrotesk-Regular'),
  instrumentSerif: describeBundledFont('Instrument', 'InstrumentSerif-Regular'),
  plexMono: describeBundledFont('Plex Mono', 'IBMPlexMono-Regular'),
  atkinson: describeBundledFont('Atkinson', 'AtkinsonHyperlegible-Regular'),
} satisfies Record<string, LauncherFont>;

/** An unknown `fontName` gets the system font. */
export function getLauncherFont(fontName: string): LauncherFont {
  return (LAUNCHER_FONTS as Record<string, LauncherFont>)[fontName] ?? LAUNCHER_FONTS.system;
}
