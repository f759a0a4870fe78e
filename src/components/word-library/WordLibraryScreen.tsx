import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatItemCount } from '@/data/strings/commonStrings';
import {
  formatStationStatus,
  LIBRARY_STRINGS,
  STATION_STRINGS,
} from '@/data/strings/stationEditorStrings';
import { countMissingItems } from '@/domain/editor/stationDraft';
import { MAX_ITEM_COUNT, type CustomStation } from '@/domain/schemas/station';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useCustomStation } from '@/hooks/useCustomStation';
import { useLargeText } from '@/hooks/useLargeText';
import { useWordLibrary } from '@/hooks/useWordLibrary';
import { SPACING } from '@/theme/metrics';

import { AdultScreen } from '../common/adult/AdultScreen';
import { FooterBanner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { AppText } from '../common/AppText';
import { MissingStation } from '../common/editor/MissingStation';
import { WordGrid } from '../common/editor/WordGrid';

function WordLibrary({ customStation }: { customStation: CustomStation }): ReactElement {
  const navigation = useAppNavigation();
  const { errorMessage, isAdded, toggleWord } = useWordLibrary(customStation);
  const isLargeText = useLargeText();
  const itemCount = customStation.items.length;
  const isFull = itemCount >= MAX_ITEM_COUNT;

  // With large text, the banner of a full station would leave no room for the words.
  const footer = (
    <>
      {errorMessage ? <FooterBanner kind="error" message={errorMessage} /> : null}
      {isFull && !isLargeText && <FooterBanner kind="info" message={STATION_STRINGS.stationFull} />}
      <View style={styles.summary}>
        <View accessible aria-live="polite" style={styles.status}>
          <AppText variant="heading">{formatItemCount(itemCount)}</AppText>
          <AppText variant="caption">
            {isFull ? LIBRARY_STRINGS.full : formatStationStatus(countMissingItems(customStation))}
          </AppText>
        </View>
        <Button label={LIBRARY_STRINGS.done} icon="checkmark" onPress={navigation.goBack} />
      </View>
    </>
  );

  return (
    <AdultScreen hasOwnScrollView footer={footer}>
      <WordGrid role="checkbox" isChecked={isAdded} isFull={isFull} onPress={toggleWord} />
    </AdultScreen>
  );
}

export function WordLibraryScreen({ route }: ScreenProps<'WordLibrary'>): ReactElement {
  const customStation = useCustomStation(route.params.stationId);
  return customStation ? <WordLibrary customStation={customStation} /> : <MissingStation />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { flex: 1 },
});
