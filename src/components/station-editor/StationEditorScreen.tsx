import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { formatDeleteTitle, STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import type { StationDraft } from '@/domain/schemas/draft';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStationEditor } from '@/hooks/useStationEditor';
import { useStoredDrafts, type StoredDrafts } from '@/hooks/useStoredDrafts';
import { useServices, useStores } from '@/hooks/useStores';

import { AddWordButtons } from './AddWords';
import { DetailsCard } from './DetailsCard';
import { StationContents } from './StationContents';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { UnsavedChangesDialog } from '../common/adult/ConfirmDialog';
import { LoadingState } from '../common/adult/StatusViews';
import { AppText } from '../common/AppText';
import { DeleteDialog } from '../common/editor/DeleteDialog';
import { SaveProblemBanner } from '../common/editor/SaveProblemBanner';

interface Props {
  stationId: string;
  storedDrafts: StoredDrafts;
}

function StationForm({ stationId, storedDrafts }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { stations, toast } = useStores();
  const restoredDraft = storedDrafts.drafts?.find(
    (draft): draft is StationDraft => draft.kind === 'station' && draft.id === stationId,
  );
  const editor = useStationEditor(stationId, restoredDraft);
  const guard = useLeaveGuard(editor.isChanged);
  const [titleToDelete, setTitleToDelete] = useState<string | null>(null);
  const { customStation } = editor;
  const isNew = !customStation && titleToDelete === null;

  useLayoutEffect(() => {
    navigation.setOptions({ title: isNew ? STATION_STRINGS.newTitle : STATION_STRINGS.editTitle });
  }, [navigation, isNew]);

  function saveDetails(): void {
    Keyboard.dismiss();
    void editor.saveStation();
  }

  async function deleteStation(): Promise<void> {
    await stations.getState().deleteStation(stationId);
    toast.getState().showToast(STATION_STRINGS.stationDeleted);
    guard.allowLeave();
    navigation.goBack();
  }

  function renderFooter(): ReactNode {
    if (customStation && !editor.isChanged) {
      return customStation.items.length > 0 && <AddWordButtons customStation={customStation} />;
    }
    return (
      <>
        <SaveProblemBanner
          errorMessage={editor.saveErrorMessage}
          hasDraftWriteFailed={editor.hasWriteFailed}
        />
        <Button
          label={isNew ? STATION_STRINGS.create : STATION_STRINGS.saveDetails}
          isBusy={editor.isSaving}
          onPress={saveDetails}
        />
      </>
    );
  }

  return (
    <AdultScreen footer={renderFooter()}>
      <DetailsCard editor={editor} />
      {isNew && <AppText variant="caption">{STATION_STRINGS.newHint}</AppText>}
      {customStation && (
        <>
          <StationContents customStation={customStation} storedDrafts={storedDrafts} />
          <Button
            variant="plainDanger"
            icon="trash-outline"
            label={STATION_STRINGS.deleteStation}
            onPress={() => setTitleToDelete(customStation.station.title)}
          />
        </>
      )}
      {titleToDelete !== null && (
        <DeleteDialog
          title={formatDeleteTitle(titleToDelete)}
          message={STATION_STRINGS.deleteStationMessage}
          onDelete={deleteStation}
          onClose={() => setTitleToDelete(null)}
        />
      )}
      <UnsavedChangesDialog guard={guard} onDiscard={editor.discardDraft} />
    </AdultScreen>
  );
}

export function StationEditorScreen({ route }: ScreenProps<'StationEditor'>): ReactElement {
  const { createId } = useServices();
  const [stationId] = useState(() => route.params?.stationId ?? createId());
  const storedDrafts = useStoredDrafts();
  if (storedDrafts.drafts === null) return <LoadingState />;
  return <StationForm stationId={stationId} storedDrafts={storedDrafts} />;
}
