import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenProps } from '../hooks/useAppNavigation';
import type { RouteName } from '../types/routes';

/** Metro inlines each `require` at its first use, so a screen's module loads when `getComponent` runs. */
export type ScreenDefinitions = {
  [Name in RouteName]?: {
    getComponent(): ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** Looks like a modal but stays a card, because a native modal would cover the sheets and toasts. */
export const SLIDE_UP: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};
