import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { useTabBarOffset } from '../hooks/useTabBarOffset';
import type { IconComponent } from '../types/icon';
import type { TabParams } from '../types/routes';

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Home: House,
  Rules: Shield,
  Social: Globe,
  Insights: ChartNoAxesColumn,
  Settings,
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottom = useTabBarOffset();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const Icon = TAB_ICONS[name as keyof TabParams];
        const isSelected = index === state.index;
        const color = isSelected ? COLORS.accentText : COLORS.textFaint;
        return (
          <Touchable
            key={key}
            label={name}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon size={22} color={color} strokeWidth={1.9} />
            <AppText variant="overline" color={color} maxScale={1.15} style={styles.label}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: SIZES.tabBar,
    flexDirection: 'row',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.tabBar,
    borderWidth: SIZES.border,
    borderColor: COLORS.tabBarBorder,
    backgroundColor: COLORS.tabBar,
  },
  tab: { width: 62, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { textTransform: 'none', letterSpacing: 0 },
});
