import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';

import { Stack } from './routes';

export const stationEditorScreens = (
  <Stack.Group>
    <Stack.Screen
      name="MyStations"
      getComponent={() => require('@/components/my-stations/MyStationsScreen').MyStationsScreen}
      options={{ title: STATION_STRINGS.listTitle }}
    />
    <Stack.Screen
      name="StationEditor"
      getComponent={() =>
        require('@/components/station-editor/StationEditorScreen').StationEditorScreen
      }
      options={{ title: STATION_STRINGS.editTitle }}
    />
    <Stack.Screen
      name="ItemEditor"
      getComponent={() => require('@/components/item-editor/ItemEditorScreen').ItemEditorScreen}
    />
    <Stack.Screen
      name="WordLibrary"
      getComponent={() => require('@/components/word-library/WordLibraryScreen').WordLibraryScreen}
      options={{ title: STATION_STRINGS.builtInWords }}
    />
  </Stack.Group>
);
