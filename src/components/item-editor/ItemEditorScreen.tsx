import { useLayoutEffect, useState, type ReactElement } from 'react';

import { ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import type { ItemDraft } from '@/domain/schemas/draft';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useCustomStation } from '@/hooks/useCustomStation';
import { useStoredDrafts } from '@/hooks/useStoredDrafts';
import { useServices } from '@/hooks/useStores';

import { ItemForm } from './ItemForm';
import { LoadingState } from '../common/adult/StatusViews';
import { MissingStation } from '../common/editor/MissingStation';

/** `route.params.itemId` names a saved item, or the stored draft of a new one. */
export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { stationId } = route.params;
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const [itemId, setItemId] = useState(() => route.params.itemId ?? createId());
  const customStation = useCustomStation(stationId);
  const { drafts } = useStoredDrafts();
  const isSaved = customStation?.items.some(({ id }) => id === itemId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: isSaved ? ITEM_STRINGS.editTitle : STATION_STRINGS.newWord });
  }, [navigation, isSaved]);

  if (!customStation) return <MissingStation />;
  if (drafts === null) return <LoadingState />;
  const restoredDraft = drafts.find(
    (draft): draft is ItemDraft =>
      draft.kind === 'item' && draft.stationId === stationId && draft.id === itemId,
  );
  return (
    <ItemForm
      key={itemId}
      customStation={customStation}
      itemId={itemId}
      restoredDraft={restoredDraft}
      onAddAnother={() => setItemId(createId())}
    />
  );
}
