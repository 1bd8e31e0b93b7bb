import type { TextStyle } from 'react-native';
import { getLauncherFont } from '../../constants/fonts';

/** The text style that draws `fontName` as the widget does. */
export function getFontStyle(fontName: string): TextStyle {
  const { fontFamily, widgetFont } = getLauncherFont(fontName);
  const isLight = widgetFont.type === 'system' && widgetFont.weight === 'light';
  return { fontFamily, fontWeight: isLight ? '300' : '400' };
}
