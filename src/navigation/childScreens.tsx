import { PlayerScreen } from '@/components/player/PlayerScreen';
import { ProfilePickerScreen } from '@/components/profile-picker/ProfilePickerScreen';
import { RailMapScreen } from '@/components/rail-map/RailMapScreen';
import { StationCompleteScreen } from '@/components/station-complete/StationCompleteScreen';
import { StationIntroScreen } from '@/components/station-intro/StationIntroScreen';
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
    <Stack.Screen name="ProfilePicker" getComponent={() => ProfilePickerScreen} />
    <Stack.Screen name="RailMap" getComponent={() => RailMapScreen} />
    <Stack.Screen name="StationIntro" getComponent={() => StationIntroScreen} />
    <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
    <Stack.Screen name="StationComplete" getComponent={() => StationCompleteScreen} />
  </Stack.Group>
);
