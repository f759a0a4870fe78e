import type { ReactElement } from 'react';

import type { MediaUri } from '@/domain/schemas/mediaUri';
import type { Item } from '@/domain/schemas/station';

import { FullScreenModal } from './FullScreenModal';
import { WordGrid } from './WordGrid';

interface Props {
  title: string;
  selectedUri: MediaUri | null;
  onPick(builtInItem: Item): void;
  onClose(): void;
}

/** Picks one of the built-in pictures. Render it only while it is open. */
export function PicturePicker({ title, selectedUri, onPick, onClose }: Props): ReactElement {
  function pickItem(item: Item): void {
    onPick(item);
    onClose();
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <WordGrid
        role="radio"
        isChecked={(item) => item.imageUri === selectedUri}
        onPress={pickItem}
      />
    </FullScreenModal>
  );
}
