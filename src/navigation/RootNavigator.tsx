import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { StoreToast } from '../components/StoreToast';
import { COLORS } from '../constants/theme';
import { useAppSelector } from '../hooks/useAppStore';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { RouteRequestHandler } from './RouteRequestHandler';
import { homeScreens } from './screens/homeScreens';
import { insightsScreens } from './screens/insightsScreens';
import { launcherScreens } from './screens/launcherScreens';
import { protectionScreens } from './screens/protectionScreens';
import { settingsScreens } from './screens/settingsScreens';
import { socialScreens } from './screens/socialScreens';
import { TabNavigator } from './TabNavigator';

// Route names and parameters are checked in each feature's ScreenDefinitions.
const Stack = createNativeStackNavigator<Record<string, never>>();

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.screen } };

// From iOS 26 the back swipe covers the whole screen by default, and would take drags from the sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SCREENS = Object.entries({
  ...homeScreens,
  ...launcherScreens,
  ...protectionScreens,
  ...socialScreens,
  ...insightsScreens,
  ...settingsScreens,
});

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(state => state.app.onboardingCompletedAt !== null);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <PortalProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {SCREENS.map(([name, { getComponent, options }]) => (
                <Stack.Screen key={name} name={name} getComponent={getComponent as never} options={options} />
              ))}
            </>
          ) : (
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
          )}
        </Stack.Navigator>
        {isReady && <RouteRequestHandler />}
        <StoreToast />
      </PortalProvider>
    </NavigationContainer>
  );
}
