import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/data/strings/backupStrings';
import { formatStationCount } from '@/data/strings/commonStrings';
import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoredDrafts } from '@/hooks/useStoredDrafts';
import { useStoreValue } from '@/hooks/useStores';

import { StationRow } from './StationRow';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { EmptyState } from '../common/adult/StatusViews';
import { ButtonRow } from '../common/editor/ButtonRow';
import { DraftList } from '../common/editor/DraftList';

export function MyStationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const customStations = useStoreValue('stations', (state) => state.customStations);
  const { drafts, deleteDraft } = useStoredDrafts();

  const footer = (
    <ButtonRow>
      <Button
        label={STATION_STRINGS.addStation}
        icon="add"
        onPress={() => navigation.navigate('StationEditor')}
      />
      <Button
        variant="secondary"
        label={BACKUP_STRINGS.stationImportTitle}
        icon="download-outline"
        onPress={() => navigation.navigate('StationImport')}
      />
    </ButtonRow>
  );

  return (
    <AdultScreen footer={footer}>
      <DraftList drafts={drafts ?? []} onDelete={deleteDraft} />
      {customStations.length === 0 ? (
        <EmptyState title={STATION_STRINGS.emptyTitle} message={STATION_STRINGS.emptyMessage} />
      ) : (
        <RowCard title={formatStationCount(customStations.length)}>
          {customStations.map((customStation) => (
            <StationRow key={customStation.station.id} customStation={customStation} />
          ))}
        </RowCard>
      )}
    </AdultScreen>
  );
}
