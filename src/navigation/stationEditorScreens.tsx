import { ItemEditorScreen } from '@/components/item-editor/ItemEditorScreen';
import { MyStationsScreen } from '@/components/my-stations/MyStationsScreen';
import { StationEditorScreen } from '@/components/station-editor/StationEditorScreen';
import { WordLibraryScreen } from '@/components/word-library/WordLibraryScreen';
import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';

import { Stack } from './routes';

export const stationEditorScreens = (
  <Stack.Group>
    <Stack.Screen
      name="MyStations"
      getComponent={() => MyStationsScreen}
      options={{ title: STATION_STRINGS.listTitle }}
    />
    <Stack.Screen
      name="StationEditor"
      getComponent={() => StationEditorScreen}
      options={{ title: STATION_STRINGS.editTitle }}
    />
    <Stack.Screen name="ItemEditor" getComponent={() => ItemEditorScreen} />
    <Stack.Screen
      name="WordLibrary"
      getComponent={() => WordLibraryScreen}
      options={{ title: STATION_STRINGS.builtInWords }}
    />
  </Stack.Group>
);
