import { ProfilePickerScreen } from '@/components/profile-picker/ProfilePickerScreen';
import type { RouteParams } from '@/hooks/useAppNavigation';

import { Stack } from './routes';

export const CHILD_ROUTE_NAMES: (keyof RouteParams)[] = [
  'ProfilePicker',
  'RailMap',
  'StationIntro',
  'Player',
  'StationComplete',
];

// The swipe back is off, since it would compete with dragging the map and the cards.
export const childScreens = (
  <Stack.Group screenOptions={{ headerShown: false, animation: 'fade', gestureEnabled: false }}>
    <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
    <Stack.Screen
      name="RailMap"
      getComponent={() => require('@/components/rail-map/RailMapScreen').RailMapScreen}
    />
    <Stack.Screen
      name="StationIntro"
      getComponent={() =>
        require('@/components/station-intro/StationIntroScreen').StationIntroScreen
      }
    />
    <Stack.Screen
      name="Player"
      getComponent={() => require('@/components/player/PlayerScreen').PlayerScreen}
    />
    <Stack.Screen
      name="StationComplete"
      getComponent={() =>
        require('@/components/station-complete/StationCompleteScreen').StationCompleteScreen
      }
    />
  </Stack.Group>
);
