import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { getBuiltInWords } from '@/data/builtInWords';
import { LIBRARY_STRINGS } from '@/data/strings/stationEditorStrings';
import { searchWords } from '@/domain/editor/builtInWord';
import type { Item } from '@/domain/schemas/station';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

import { WordFilters } from './WordFilters';
import { WordTile, type WordTileProps } from './WordTile';
import { useAdultContentStyle } from '../adult/AdultScreen';
import { Button } from '../adult/Button';
import { EmptyState } from '../adult/StatusViews';

const MIN_TILE_WIDTH = 104;
const TILE_GAP = SPACING.sm;

interface Props {
  role: WordTileProps['role'];
  isChecked(item: Item): boolean;
  /** Disables the tiles that are not checked. */
  isFull?: boolean;
  onPress(item: Item): void;
}

function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg + TILE_GAP;
  const columnCount = Math.max(2, Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP)));
  return { columnCount, tileWidth: rowWidth / columnCount - TILE_GAP };
}

/** The built-in words as tiles, with a search field and a topic filter. */
export function WordGrid({ role, isChecked, isFull, onPress }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const [topicId, setTopicId] = useState<string | null>(null);
  const words = useMemo(() => searchWords(getBuiltInWords(topicId), query), [topicId, query]);
  const { columnCount, tileWidth } = useGridLayout();
  const contentStyle = useAdultContentStyle();

  const emptyState = (
    <EmptyState title={LIBRARY_STRINGS.noResultsTitle} message={LIBRARY_STRINGS.noResultsMessage}>
      {topicId !== null && (
        <Button
          variant="secondary"
          label={LIBRARY_STRINGS.searchAllTopics}
          onPress={() => setTopicId(null)}
        />
      )}
    </EmptyState>
  );

  return (
    <>
      <WordFilters
        query={query}
        topicId={topicId}
        onChangeQuery={setQuery}
        onChangeTopic={setTopicId}
      />
      <FlatList
        // A new list starts at the top, and FlatList cannot change its column count.
        key={`${columnCount}-${topicId}-${query}`}
        data={words}
        numColumns={columnCount}
        initialNumToRender={6}
        windowSize={5}
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.gap]}
        columnWrapperStyle={styles.gap}
        ListEmptyComponent={emptyState}
        renderItem={({ item: { item } }) => (
          <WordTile
            item={item}
            role={role}
            width={tileWidth}
            isChecked={isChecked(item)}
            isDisabled={isFull && !isChecked(item)}
            onPress={() => onPress(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { gap: TILE_GAP },
});
