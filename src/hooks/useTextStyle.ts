import type { TextStyle } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from '../constants/theme';
import { useFontScale } from './useFontScale';

/** The variant's style with Dynamic Type applied. Use it with `allowFontScaling={false}`. */
export function useTextStyle(variant: TextVariant, maxScale?: number): TextStyle {
  const { style, color, maxScale: variantMaxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(useFontScale(), maxScale ?? variantMaxScale);
  return { ...style, color, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
