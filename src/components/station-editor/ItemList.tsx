import { useState, type ReactElement } from 'react';

import {
  formatDeleteLabel,
  formatDeleteTitle,
  formatEditLabel,
  formatUnitCount,
  formatWordsHeading,
  STATION_STRINGS,
} from '@/data/strings/stationEditorStrings';
import type { CustomStation, Item } from '@/domain/schemas/station';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { RowCard } from '../common/adult/Card';
import { DeleteDialog } from '../common/editor/DeleteDialog';
import { EditableRow } from '../common/editor/EditableRow';
import { PlayButton } from '../common/editor/PlayButton';

interface Props {
  customStation: CustomStation;
  onDelete(itemId: string): Promise<void>;
}

export function ItemList({ customStation: { station, items }, onDelete }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [itemToDelete, setItemToDelete] = useState<Item | null>(null);
  return (
    <>
      <RowCard title={formatWordsHeading(items.length)}>
        {items.map((item) => (
          <EditableRow
            key={item.id}
            imageUri={item.imageUri}
            title={item.word}
            description={formatUnitCount(item.unitCount)}
            editLabel={formatEditLabel(item.word)}
            deleteLabel={formatDeleteLabel(item.word)}
            onEdit={() =>
              navigation.navigate('ItemEditor', { stationId: station.id, itemId: item.id })
            }
            onDelete={() => setItemToDelete(item)}
          >
            <PlayButton audioUri={item.audioUri} name={item.word} />
          </EditableRow>
        ))}
      </RowCard>
      {itemToDelete && (
        <DeleteDialog
          title={formatDeleteTitle(itemToDelete.word)}
          message={STATION_STRINGS.deleteItemMessage}
          onDelete={() => onDelete(itemToDelete.id)}
          onClose={() => setItemToDelete(null)}
        />
      )}
    </>
  );
}
