import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { GATE_STRINGS } from '@/data/strings/gateStrings';
import type { RouteParams } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';
import { FONTS } from '@/theme/typography';

import { adultScreens } from './adultScreens';
import { backupScreens } from './backupScreens';
import { CHILD_ROUTE_NAMES, childScreens } from './childScreens';
import { progressScreens } from './progressScreens';
import { Stack } from './routes';
import { ScreenCoveredProvider } from './ScreenCoveredProvider';
import { stationEditorScreens } from './stationEditorScreens';

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.primary,
    background: COLORS.background,
    text: COLORS.text,
    border: COLORS.divider,
  },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: COMMON_STRINGS.appName,
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontFamily: FONTS.medium,
    fontSize: 18,
    fontWeight: 'normal',
    color: COLORS.text,
  },
  headerTintColor: COLORS.primary,
  headerBackButtonDisplayMode: 'minimal',
  // The menu would jump over screens that ask about unsaved changes.
  headerBackButtonMenuEnabled: false,
};

/** Screens are registered with `getComponent`, so that each is evaluated when it first opens. */
export function AppNavigator(): ReactElement {
  const { speech, toast } = useStores();
  const navigationRef = useNavigationContainerRef<RouteParams>();

  /** Child screens and the gate speak for themselves; adult screens are silent. */
  function applyAudience(): void {
    const routeName = navigationRef.getCurrentRoute()?.name;
    const isChildScreen = CHILD_ROUTE_NAMES.some((name) => name === routeName);
    speech.getState().setMusicAllowed(isChildScreen);
    if (isChildScreen) toast.getState().hideToast();
    else if (routeName !== 'ParentGate') speech.getState().stopSpeech();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={THEME}
      onReady={applyAudience}
      onStateChange={applyAudience}
    >
      <Stack.Navigator
        initialRouteName="ProfilePicker"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <ScreenCoveredProvider>{children}</ScreenCoveredProvider>}
      >
        {childScreens}
        <Stack.Screen
          name="ParentGate"
          getComponent={() => require('@/components/parent-gate/ParentGateScreen').ParentGateScreen}
          options={{ title: GATE_STRINGS.title }}
        />
        {adultScreens}
        {progressScreens}
        {stationEditorScreens}
        {backupScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
