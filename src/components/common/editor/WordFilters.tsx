import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { getStationIconUri } from '@/data/stationArt';
import { LIBRARY_STRINGS } from '@/data/strings/stationEditorStrings';
import { COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

import { Chip } from '../adult/Chip';
import { TextField } from '../adult/TextField';
import { Picture } from '../Picture';

interface Props {
  query: string;
  /** The id of a built-in station, or null for all words. */
  topicId: string | null;
  onChangeQuery(query: string): void;
  onChangeTopic(topicId: string | null): void;
}

export function WordFilters({ query, topicId, onChangeQuery, onChangeTopic }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <View style={styles.search}>
          <TextField
            label={LIBRARY_STRINGS.searchLabel}
            placeholder={LIBRARY_STRINGS.searchPlaceholder}
            value={query}
            onChangeText={onChangeQuery}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="always"
          />
        </View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={LIBRARY_STRINGS.topics}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.topics}
        >
          <Chip
            label={LIBRARY_STRINGS.allTopics}
            isSelected={topicId === null}
            onPress={() => onChangeTopic(null)}
          />
          {BUILT_IN_STATIONS.map(({ id, title, iconId }) => (
            <View key={id}>
              <Chip
                label={title}
                leading={<Picture uri={getStationIconUri(iconId)} size={24} />}
                isSelected={topicId === id}
                onPress={() => onChangeTopic(id)}
              />
            </View>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.white,
  },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: SPACING.sm },
  search: { paddingHorizontal: SPACING.lg },
  topics: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
