import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SocialScreen } from '../screens/social/SocialScreen';
import type { TabParams } from '../types/routes';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Rules" getComponent={() => RulesScreen} />
      <Tabs.Screen name="Social" getComponent={() => SocialScreen} />
      <Tabs.Screen name="Insights" getComponent={() => InsightsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
