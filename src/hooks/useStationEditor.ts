import { useState } from 'react';

import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { STATION_STRINGS, TITLE_ERRORS } from '@/data/strings/stationEditorStrings';
import {
  applyStationDraft,
  createCustomStation,
  createStationDraft,
  findTitleError,
} from '@/domain/editor/stationDraft';
import type { StationDraft } from '@/domain/schemas/draft';
import type { CustomStation } from '@/domain/schemas/station';

import { useAsyncAction } from './useAsyncAction';
import { useCustomStation } from './useCustomStation';
import { useDraft, type DraftState } from './useDraft';
import { useServices, useStores } from './useStores';

export interface StationEditor extends DraftState<StationDraft> {
  /** Undefined until a new station is saved. */
  customStation: CustomStation | undefined;
  titleErrorMessage: string | null;
  isSaving: boolean;
  saveErrorMessage: string | null;
  saveStation(): Promise<void>;
  discardDraft(): void;
}

/** Edits the title and the icon of the station `stationId`, and creates it if it is new. */
export function useStationEditor(stationId: string, restoredDraft?: StationDraft): StationEditor {
  const { getNow } = useServices();
  const { stations, toast } = useStores();
  const customStation = useCustomStation(stationId);
  const savedDraft = createStationDraft(stationId, customStation?.station);
  const draftState = useDraft(savedDraft, restoredDraft);
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const [isSubmitted, setSubmitted] = useState(false);
  const titleError = findTitleError(draftState.draft.title);
  const isTitleErrorShown = titleError !== null && (isSubmitted || titleError !== 'empty');

  function createStation(): CustomStation {
    const others = stations.getState().customStations.map(({ station }) => station);
    return createCustomStation(stationId, [...BUILT_IN_STATIONS, ...others], getNow());
  }

  async function saveStation(): Promise<void> {
    setSubmitted(true);
    if (titleError) return;
    await runAction(async () => {
      const result = applyStationDraft(customStation ?? createStation(), draftState.draft);
      await stations.getState().saveStation(result);
      await draftState.resetDraft(createStationDraft(stationId, result.station));
      if (customStation) toast.getState().showToast(STATION_STRINGS.detailsSaved);
    });
  }

  return {
    ...draftState,
    customStation,
    titleErrorMessage: isTitleErrorShown ? TITLE_ERRORS[titleError] : null,
    isSaving: isRunning,
    saveErrorMessage: errorMessage,
    saveStation,
    discardDraft: () => void draftState.resetDraft(savedDraft),
  };
}
