import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { createPromptCue } from '@/data/scripts/cues';
import { CHILD_STRINGS } from '@/data/strings/childStrings';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useScreenSpeech } from '@/hooks/useScreenSpeech';
import { useServices, useStores, useStoreValue } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { PickerHeader } from './PickerHeader';
import { AddChildTile, ChildTile, TILE_HEIGHT_RATIO } from './PickerTiles';
import { RAILS_HEIGHT, TiledLayer } from '../common/child/TiledLayer';
import { GearButton, TopBar } from '../common/child/TopBar';

const MAX_UNCROWDED_TILE_COUNT = 6;

/** A class gets smaller tiles and a shorter header, so that more children are visible. */
function getTileSize(tileCount: number, width: number, scale: number): number {
  if (tileCount === 1) return 210 * scale;
  return tileCount <= MAX_UNCROWDED_TILE_COUNT ? 156 * scale : Math.min(108 * scale, width / 3.5);
}

export function ProfilePickerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const stores = useStores();
  const { logger } = useServices();
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const { width, height, insets, scale } = useChildLayout();
  const isEmpty = profiles.length === 0;
  useScreenSpeech([createPromptCue(isEmpty ? 'picker_empty' : 'picker_choose')]);

  const tiles: (ChildProfile | null)[] = [...profiles, null];
  const tileSize = getTileSize(tiles.length, width, scale);
  const gap = SPACING.md * scale;
  const columnCount = Math.max(1, Math.floor((width - gap) / (tileSize + gap)));
  const rowCount = Math.ceil(tiles.length / columnCount);
  const railY = height * (rowCount === 1 ? 0.52 : rowCount === 2 ? 0.44 : 0.36);
  const meadowHeight = height - railY - RAILS_HEIGHT * scale;
  const gridHeight = rowCount * (tileSize * TILE_HEIGHT_RATIO + gap);
  const gridMargin = Math.max(SPACING.lg * scale, (meadowHeight - insets.bottom - gridHeight) / 2);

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

  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <View style={styles.screen}>
      <TiledLayer name="meadow" top={railY} height={height - railY} />
      <PickerHeader railY={railY} />
      <FlatList
        data={rows}
        initialNumToRender={4}
        contentContainerStyle={{ gap, paddingTop: gridMargin, paddingBottom: insets.bottom + gap }}
        renderItem={({ item: row }) => (
          <View style={[styles.row, { gap }]}>{row.map(renderTile)}</View>
        )}
      />
      {!isEmpty && (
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
  row: { flexDirection: 'row', justifyContent: 'center' },
});
