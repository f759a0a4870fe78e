import { useState } from 'react';

import { getBuiltInWords } from '@/data/builtInWords';
import { formatItemSaved } from '@/data/strings/itemEditorStrings';
import { analyzeWord, type WordAnalysis } from '@/domain/editor/analyzeWord';
import { createItemDraft, type EditorContext } from '@/domain/editor/itemDraft';
import { validateItem, type ItemValidation } from '@/domain/editor/validateItem';
import type { ItemDraft } from '@/domain/schemas/draft';
import type { CustomStation } from '@/domain/schemas/station';
import { upsertValue } from '@/domain/upsert';

import { useAsyncAction } from './useAsyncAction';
import { useDraft, type DraftState } from './useDraft';
import { useStores } from './useStores';

export interface ItemEditor extends DraftState<ItemDraft> {
  context: EditorContext;
  analysis: WordAnalysis;
  validation: ItemValidation;
  /** True once the adult has tried to save, which reveals the errors of empty fields. */
  isSubmitted: boolean;
  isSaving: boolean;
  saveErrorMessage: string | null;
  saveItem(onSaved: () => void): Promise<void>;
  discardDraft(): void;
}

export function useItemEditor(
  { station, items }: CustomStation,
  itemId: string,
  restoredDraft?: ItemDraft,
): ItemEditor {
  const { stations, toast } = useStores();
  const savedItem = items.find(({ id }) => id === itemId);
  const savedDraft = createItemDraft(itemId, station.id, savedItem);
  const draftState = useDraft(savedDraft, restoredDraft);
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const [isSubmitted, setSubmitted] = useState(false);

  const context = {
    builtInWords: getBuiltInWords(),
    otherItems: items.filter((item) => item !== savedItem),
  };
  const validation = validateItem(draftState.draft, context);

  async function saveItem(onSaved: () => void): Promise<void> {
    setSubmitted(true);
    const { item } = validation;
    if (!item) return;
    await runAction(async () => {
      const { updateItems } = stations.getState();
      await updateItems(station.id, (current) => upsertValue(current, item, ({ id }) => id));
      await draftState.resetDraft(createItemDraft(itemId, station.id, item));
      toast.getState().showToast(formatItemSaved(item.word));
      onSaved();
    });
  }

  return {
    ...draftState,
    async updateDraft(update) {
      // Input during a save would leave a stored draft of the item that was just saved.
      if (!isRunning) await draftState.updateDraft(update);
    },
    context,
    analysis: analyzeWord(draftState.draft.word, context.builtInWords),
    validation,
    isSubmitted,
    isSaving: isRunning,
    saveErrorMessage: errorMessage,
    saveItem,
    discardDraft: () => void draftState.resetDraft(savedDraft),
  };
}
