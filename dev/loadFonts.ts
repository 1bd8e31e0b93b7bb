/// <reference types="expo/types/metro-require" />
import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';

const INTER_SOURCES_BY_WEIGHT = {
  200: Inter_200ExtraLight,
  300: Inter_300Light,
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

function createFontFace(family: string, assetUrl: unknown, weight = '400'): FontFace {
  return new FontFace(family, `url("${assetUrl}")`, { weight });
}

/** Loads the bundled fonts, and substitutes for the iOS system fonts that Chromium lacks. */
export async function loadFonts(): Promise<void> {
  const bundledFonts = require.context('../src/assets/fonts', false, /\.ttf$/);
  const fontFaces = [
    ...bundledFonts
      .keys()
      .map(key => createFontFace(key.slice('./'.length, -'.ttf'.length), bundledFonts(key))),
    // On Linux, "Segoe UI" is the first name in react-native-web's system font list that can be defined.
    ...Object.entries(INTER_SOURCES_BY_WEIGHT).map(([weight, source]) =>
      createFontFace('Segoe UI', source, weight),
    ),
    createFontFace('ui-rounded', Nunito_400Regular),
    createFontFace('ui-serif', bundledFonts('./Newsreader-Regular.ttf')),
    createFontFace('ui-monospace', bundledFonts('./IBMPlexMono-Regular.ttf')),
  ];
  await Promise.all(fontFaces.map(async fontFace => document.fonts.add(await fontFace.load())));
}
