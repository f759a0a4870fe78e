import { useMemo } from 'react';

import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { getPracticeConsonants } from '@/domain/rounds/practiceRounds';
import type { PracticePlan } from '@/domain/schemas/practice';
import type { CustomStation } from '@/domain/schemas/station';
import { getAllContents } from '@/stores/stationsStore';

import { useAppNavigation } from './useAppNavigation';
import { useServices, useStores, useStoreValue } from './useStores';

type PracticeMode = Omit<PracticePlan, 'consonant'>;

function listConsonants(customStations: CustomStation[], mode: PracticeMode): string[] {
  const contents = getAllContents(customStations);
  return getPracticeConsonants(contents, mode.exerciseType, mode.isConsonantOnly);
}

/** Returns the consonants that have enough words for focused practice. */
export function usePracticeConsonants({ exerciseType, isConsonantOnly }: PracticeMode): string[] {
  const customStations = useStoreValue('stations', (state) => state.customStations);
  return useMemo(
    () => listConsonants(customStations, { exerciseType, isConsonantOnly }),
    [customStations, exerciseType, isConsonantOnly],
  );
}

/**
 * Returns a function that leaves the adult screens and starts `plan` for the child. If
 * `plan.consonant` has too few words, the exercise is practised with all sounds.
 */
export function usePracticeStart(childId: string): (plan: PracticePlan) => Promise<void> {
  const navigation = useAppNavigation();
  const { logger } = useServices();
  const { profiles, stations, toast } = useStores();

  return async (plan) => {
    try {
      await profiles.getState().selectChild(childId);
    } catch (error) {
      logger.logError(`Could not select childId="${childId}"`, error);
      toast.getState().showToast(PROGRESS_STRINGS.loadErrorTitle);
      return;
    }
    const isPlayable =
      plan.consonant === null ||
      listConsonants(stations.getState().customStations, plan).includes(plan.consonant);
    const practicePlan = isPlayable ? plan : { ...plan, consonant: null };
    navigation.reset({
      index: 2,
      routes: [
        { name: 'ProfilePicker' },
        { name: 'RailMap' },
        { name: 'Player', params: { practicePlan } },
      ],
    });
  };
}
