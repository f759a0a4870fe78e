import { isConclusive } from './accuracy';
import type { LearningSummary, SoundOutcome } from './learningSummary';
import type { SoundExerciseType } from '../rounds/round';
import type { ExerciseType } from '../schemas/exercise';

const MIN_NOTABLE_MISS_COUNT = 3;
const MIN_WEAK_MISS_COUNT = 6;
const MIN_WEAK_MISS_RATE = 0.4;

interface Confusion {
  consonant: string;
  count: number;
}

/** The recent rounds that targeted one consonant, as an opening or a closing sound. */
export interface SoundInsight {
  consonant: string;
  roundCount: number;
  missCount: number;
  /** The exercise in which the consonant was missed most. */
  exerciseType: SoundExerciseType;
  /** What was chosen instead on the first try, most frequent first. */
  confusions: Confusion[];
}

export function isSoundExercise(exerciseType: ExerciseType): boolean {
  return exerciseType === 'opening' || exerciseType === 'closing';
}

/** Returns one insight per consonant that a round has targeted. */
export function getSoundInsights(summary: LearningSummary): SoundInsight[] {
  const openingSounds = summary.skills.opening?.sounds ?? {};
  const closingSounds = summary.skills.closing?.sounds ?? {};
  return Object.keys({ ...openingSounds, ...closingSounds }).map((consonant) => {
    const openingOutcomes = openingSounds[consonant] ?? [];
    const closingOutcomes = closingSounds[consonant] ?? [];
    const openingMisses = getMisses(openingOutcomes);
    const closingMisses = getMisses(closingOutcomes);
    return {
      consonant,
      roundCount: openingOutcomes.length + closingOutcomes.length,
      missCount: openingMisses.length + closingMisses.length,
      exerciseType: closingMisses.length > openingMisses.length ? 'closing' : 'opening',
      confusions: countConfusions(consonant, [...openingMisses, ...closingMisses]),
    };
  });
}

/** Returns the consonants that the child misses repeatedly, highest miss rate first. */
export function getWeakSounds(summary: LearningSummary): SoundInsight[] {
  return getSoundInsights(summary)
    .filter(isWeak)
    .sort((first, second) => getMissRate(second) - getMissRate(first));
}

/** Returns the consonants with repeated misses, but too few rounds or misses for a conclusion. */
export function getInconclusiveSounds(summary: LearningSummary): SoundInsight[] {
  return getSoundInsights(summary)
    .filter((sound) => sound.missCount >= MIN_NOTABLE_MISS_COUNT && !isWeak(sound))
    .filter((sound) => getMissRate(sound) >= MIN_WEAK_MISS_RATE)
    .sort((first, second) => second.missCount - first.missCount);
}

export function getMissRate({ missCount, roundCount }: SoundInsight): number {
  return missCount / roundCount;
}

function isWeak(sound: SoundInsight): boolean {
  return (
    isConclusive(sound) &&
    sound.missCount >= MIN_WEAK_MISS_COUNT &&
    getMissRate(sound) >= MIN_WEAK_MISS_RATE
  );
}

function getMisses(outcomes: SoundOutcome[]): string[] {
  return outcomes.filter((outcome) => outcome !== null);
}

function countConfusions(targetConsonant: string, misses: string[]): Confusion[] {
  const chosenConsonants = misses.filter((miss) => miss !== '' && miss !== targetConsonant);
  return [...new Set(chosenConsonants)]
    .map((consonant) => ({
      consonant,
      count: chosenConsonants.filter((chosen) => chosen === consonant).length,
    }))
    .sort((first, second) => second.count - first.count);
}
