import { useState, type ReactElement } from 'react';

import { getStationIconUri } from '@/data/stationArt';
import {
  DRAFT_STRINGS,
  formatDeleteDraftLabel,
  formatResumeLabel,
  formatWordDraftDescription,
} from '@/data/strings/stationEditorStrings';
import type { Draft, ItemDraft } from '@/domain/schemas/draft';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStores';
import { findCustomStation } from '@/stores/stationsStore';

import { DeleteDialog } from './DeleteDialog';
import { EditableRow } from './EditableRow';
import { RowCard } from '../adult/Card';

interface Props {
  drafts: Draft[];
  onDelete(draftId: string): Promise<void>;
}

function getDraftName(draft: Draft): string {
  return draft.kind === 'item'
    ? draft.word.trim() || DRAFT_STRINGS.untitledWord
    : draft.title.trim() || DRAFT_STRINGS.untitledStation;
}

/** Offers to resume or delete each of `drafts`. Renders nothing when there is none. */
export function DraftList({ drafts, onDelete }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const customStations = useStoreValue('stations', (state) => state.customStations);
  const [draftIdToDelete, setDraftIdToDelete] = useState<string | null>(null);

  function describeItemDraft({ stationId }: ItemDraft): string {
    const title = findCustomStation(customStations, stationId)?.station.title;
    return title === undefined ? DRAFT_STRINGS.orphanedWord : formatWordDraftDescription(title);
  }

  function resumeDraft(draft: Draft): void {
    if (draft.kind === 'station') navigation.navigate('StationEditor', { stationId: draft.id });
    else navigation.navigate('ItemEditor', { stationId: draft.stationId, itemId: draft.id });
  }

  if (drafts.length === 0) return null;
  return (
    <>
      <RowCard title={DRAFT_STRINGS.title}>
        {drafts.map((draft) => (
          <EditableRow
            key={draft.id}
            imageUri={draft.kind === 'item' ? draft.imageUri : getStationIconUri(draft.iconId)}
            title={getDraftName(draft)}
            description={
              draft.kind === 'item' ? describeItemDraft(draft) : DRAFT_STRINGS.stationDescription
            }
            editLabel={formatResumeLabel(getDraftName(draft))}
            deleteLabel={formatDeleteDraftLabel(getDraftName(draft))}
            onEdit={() => resumeDraft(draft)}
            onDelete={() => setDraftIdToDelete(draft.id)}
          />
        ))}
      </RowCard>
      {draftIdToDelete !== null && (
        <DeleteDialog
          title={DRAFT_STRINGS.deleteTitle}
          message={DRAFT_STRINGS.deleteMessage}
          onDelete={() => onDelete(draftIdToDelete)}
          onClose={() => setDraftIdToDelete(null)}
        />
      )}
    </>
  );
}
