import { useState } from 'react';

import { formatWriteError } from '@/data/strings/commonStrings';
import { LIBRARY_STRINGS } from '@/data/strings/stationEditorStrings';
import { findRhymeTag } from '@/domain/editor/rhymeTags';
import { findItemWithWord } from '@/domain/editor/validateItem';
import { MAX_ITEM_COUNT, type CustomStation, type Item } from '@/domain/schemas/station';

import { useClipPlayback } from './useClipPlayback';
import { useServices, useStores } from './useStores';

interface WordLibrary {
  errorMessage: string | null;
  isAdded(builtInItem: Item): boolean;
  /** Adds the word, or undoes its addition. A word from an earlier visit is never removed. */
  toggleWord(builtInItem: Item): void;
}

export function useWordLibrary({ station, items }: CustomStation): WordLibrary {
  const { createId, logger } = useServices();
  const { stations, toast } = useStores();
  const playClip = useClipPlayback();
  const [initialItems] = useState(items);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function saveItems(update: (items: Item[]) => Item[]): void {
    const { updateItems } = stations.getState();
    setErrorMessage(null);
    updateItems(station.id, update).catch((error: unknown) => {
      logger.logError(`Could not update the items of stationId="${station.id}"`, error);
      setErrorMessage(formatWriteError(error));
    });
  }

  function appendItem(current: Item[], builtInItem: Item): Item[] {
    const isRepeatedTap = findItemWithWord(current, builtInItem.word) !== undefined;
    if (isRepeatedTap || current.length >= MAX_ITEM_COUNT) return current;
    const rhymeGroup = findRhymeTag(builtInItem, current);
    return [...current, { ...builtInItem, id: createId(), stationId: station.id, rhymeGroup }];
  }

  function toggleWord(builtInItem: Item): void {
    const addedItem = findItemWithWord(items, builtInItem.word);
    if (!addedItem) {
      saveItems((current) => appendItem(current, builtInItem));
      void playClip(builtInItem.audioUri, builtInItem.word);
    } else if (initialItems.some(({ id }) => id === addedItem.id)) {
      toast.getState().showToast(LIBRARY_STRINGS.alreadyAdded);
    } else {
      saveItems((current) => current.filter(({ id }) => id !== addedItem.id));
    }
  }

  return {
    errorMessage,
    isAdded: (builtInItem) => findItemWithWord(items, builtInItem.word) !== undefined,
    toggleWord,
  };
}
