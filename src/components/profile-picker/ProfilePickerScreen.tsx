import { useDeferredValue, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createPromptCue } from '@/data/scripts/cues';
import { CHILD_STRINGS } from '@/data/strings/childStrings';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useScreenSpeech } from '@/hooks/useScreenSpeech';
import { useServices, useStores, useStoreValue } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';

import { PickerHeader } from './PickerHeader';
import { getPickerLayout } from './pickerLayout';
import { AddChildTile, ChildTile } from './PickerTiles';
import { RAILS_HEIGHT, TiledLayer } from '../common/child/TiledLayer';
import { GearButton, TopBar } from '../common/child/TopBar';

export function ProfilePickerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const stores = useStores();
  const { logger } = useServices();
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const layout = useChildLayout();
  const { height, insets, scale } = layout;
  const isEmpty = profiles.length === 0;
  // The rows in view come first; the header and the other rows follow in a background render.
  const isComplete = useDeferredValue(true, false);
  useScreenSpeech([createPromptCue(isEmpty ? 'picker_empty' : 'picker_choose')]);

  const tiles: (ChildProfile | null)[] = [...profiles, null];
  const { tileSize, gap, columnCount, rowCount, visibleRowCount, railY, gridMargin } =
    getPickerLayout(layout, tiles.length);

  async function openMap(childId: string): Promise<void> {
    stores.speech.getState().playEffect('pop');
    try {
      await stores.profiles.getState().selectChild(childId);
      navigation.navigate('RailMap');
    } catch (error) {
      logger.logError(`Could not load the record of childId="${childId}"`, error);
      stores.toast.getState().showToast(CHILD_STRINGS.openFailed);
    }
  }

  function renderTile(profile: ChildProfile | null): ReactElement {
    return profile ? (
      <ChildTile
        key={profile.id}
        profile={profile}
        size={tileSize}
        onPress={() => void openMap(profile.id)}
      />
    ) : (
      <AddChildTile
        key="add"
        size={tileSize}
        isOnlyTile={isEmpty}
        onPress={() => navigation.navigate('ParentGate', { destination: 'ProfileEditor' })}
      />
    );
  }

  const rows = Array.from({ length: isComplete ? rowCount : visibleRowCount }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={styles.screen}>
      {isComplete && <TiledLayer name="meadow" top={railY} height={height - railY} />}
      <View style={[styles.header, { height: railY + RAILS_HEIGHT * scale }]}>
        {isComplete && <PickerHeader railY={railY} />}
      </View>
      <ScrollView
        contentContainerStyle={{ gap, paddingTop: gridMargin, paddingBottom: insets.bottom + gap }}
      >
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, { gap }]}>
            {row.map(renderTile)}
          </View>
        ))}
      </ScrollView>
      {isComplete && !isEmpty && (
        <TopBar>
          <View />
          <GearButton />
        </TopBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.meadow },
  header: { overflow: 'hidden', backgroundColor: COLORS.skyTop },
  row: { flexDirection: 'row', justifyContent: 'center' },
});
