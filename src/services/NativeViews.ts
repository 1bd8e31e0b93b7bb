import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SiteViewProps } from './SiteView';

export interface EdgeFadeProps {
  /** Height in points of the fade at the bottom edge. The view fills its parent. */
  fadeHeight: number;
  children: ReactNode;
}

export interface TimePickerProps {
  accessibilityLabel: string;
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

/** Draws the icon and name behind a Screen Time token. `style` must give it a width and a height. */
export interface TokenLabelProps {
  token: string;
  kind: 'application' | 'category';
  style: StyleProp<ViewStyle>;
}

/** The report extension's chart of the week from `weekStartsAt`: caption, daily average and seven bars. */
export interface UsageChartProps {
  weekStartsAt: number;
  style: StyleProp<ViewStyle>;
}

/** The views that exist only on the phone. */
export interface NativeViews {
  EdgeFade: ComponentType<EdgeFadeProps>;
  SiteView: ComponentType<SiteViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  TokenLabel: ComponentType<TokenLabelProps>;
  UsageChart: ComponentType<UsageChartProps>;
}
