import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - 8, 12);
}
