import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useTabBarOffset } from '../hooks/useTabBarOffset';

const FADE_HEIGHT = 40;

interface TabScreenProps {
  /** Floats above the tab bar. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: scrolling content that fades out above the floating tab bar. */
export function TabScreen({ overlay, children }: TabScreenProps): ReactElement {
  const { EdgeFade } = useServices().views;
  const insets = useSafeAreaInsets();
  const tabBarTop = useTabBarOffset() + SIZES.tabBar;
  const coveredHeight = tabBarTop + (overlay ? SIZES.touchTarget + SPACING.gap : 0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: coveredHeight }]}>
      <EdgeFade fadeHeight={FADE_HEIGHT}>
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </EdgeFade>
      {overlay ? <View style={[styles.overlay, { bottom: tabBarTop + SPACING.gap }]}>{overlay}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  content: {
    flexGrow: 1,
    gap: SPACING.section,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 12,
    paddingBottom: FADE_HEIGHT,
  },
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
