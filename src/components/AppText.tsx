import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { TextVariant } from '../constants/theme';
import { useTextStyle } from '../hooks/useTextStyle';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Caps Dynamic Type for text in a control of fixed size. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color,
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = useTextStyle(variant, maxScale);
  return (
    <Text
      allowFontScaling={false}
      style={[variantStyle, { color: color ?? variantStyle.color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
