import { useMemo, type ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/data/strings/backupStrings';
import {
  formatGreyStation,
  formatReadyStation,
  STATION_STRINGS,
} from '@/data/strings/stationEditorStrings';
import { countMissingItems } from '@/domain/editor/stationDraft';
import { getExerciseAvailability } from '@/domain/rounds/exercisePlan';
import { toStationContent, type CustomStation } from '@/domain/schemas/station';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { StoredDrafts } from '@/hooks/useStoredDrafts';
import { useStores } from '@/hooks/useStores';
import { TONES } from '@/theme/colors';

import { FirstWordsCard } from './AddWords';
import { ExerciseList } from './ExerciseList';
import { ItemList } from './ItemList';
import { Banner } from '../common/adult/Banner';
import { RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { DraftList } from '../common/editor/DraftList';

interface Props {
  customStation: CustomStation;
  storedDrafts: StoredDrafts;
}

/** The words of a saved station, and the exercises that they allow. */
export function StationContents({ customStation, storedDrafts }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { stations } = useStores();
  const stationId = customStation.station.id;
  const exercises = useMemo(
    () => getExerciseAvailability(toStationContent(customStation)),
    [customStation],
  );
  const readyCount = exercises.filter(({ shortfall }) => shortfall === null).length;
  const missingCount = countMissingItems(customStation);
  const itemDrafts = (storedDrafts.drafts ?? []).filter(
    (draft) => draft.kind === 'item' && draft.stationId === stationId,
  );

  async function deleteItem(itemId: string): Promise<void> {
    const { updateItems, deleteUnusedMedia } = stations.getState();
    if (itemDrafts.some(({ id }) => id === itemId)) await storedDrafts.deleteDraft(itemId);
    await updateItems(stationId, (items) => items.filter(({ id }) => id !== itemId));
    await deleteUnusedMedia();
  }

  return (
    <>
      {missingCount > 0 ? (
        <Banner kind="warning" message={formatGreyStation(missingCount)} />
      ) : (
        <Banner kind="success" message={formatReadyStation(readyCount)} />
      )}
      <DraftList drafts={itemDrafts} onDelete={storedDrafts.deleteDraft} />
      {customStation.items.length === 0 ? (
        <FirstWordsCard customStation={customStation} />
      ) : (
        <>
          <ItemList customStation={customStation} onDelete={deleteItem} />
          <ExerciseList exercises={exercises} />
          <RowCard>
            <Row
              title={BACKUP_STRINGS.share}
              description={STATION_STRINGS.shareDescription}
              leading={<RowIcon name="share-outline" tone={TONES.blue} />}
              onPress={() => navigation.navigate('StationShare', { stationId })}
            />
          </RowCard>
        </>
      )}
    </>
  );
}
