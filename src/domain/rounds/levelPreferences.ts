import type { Word } from './word';
import type { Level } from '../schemas/exercise';
import type { Sentence } from '../schemas/station';

/** How near in sound a distractor is to the answer. */
export type Similarity = 'unrelated' | 'related' | 'close';

interface Range {
  min: number;
  max: number;
}

interface LevelPreferences {
  wordCount: Range;
  unitCount: Range;
  allowsInitialCluster: boolean;
  /** One entry per picture beside the target pair. */
  pairDistractors: Similarity[];
  /** One entry per picture beside the answer. */
  choiceDistractors: Similarity[];
  /** One entry per basket beside the first. */
  otherBaskets: Similarity[];
}

export const LEVEL_PREFERENCES: Record<Level, LevelPreferences> = {
  1: {
    wordCount: { min: 2, max: 4 },
    unitCount: { min: 2, max: 4 },
    allowsInitialCluster: false,
    pairDistractors: ['unrelated', 'unrelated'],
    choiceDistractors: ['unrelated', 'unrelated'],
    otherBaskets: ['unrelated'],
  },
  2: {
    wordCount: { min: 2, max: 5 },
    unitCount: { min: 2, max: 5 },
    allowsInitialCluster: true,
    pairDistractors: ['related', 'unrelated', 'unrelated'],
    choiceDistractors: ['related', 'unrelated', 'unrelated'],
    otherBaskets: ['related', 'unrelated'],
  },
  3: {
    wordCount: { min: 3, max: 6 },
    unitCount: { min: 3, max: 6 },
    allowsInitialCluster: true,
    pairDistractors: ['close', 'close', 'close', 'close'],
    choiceDistractors: ['close', 'close', 'close'],
    otherBaskets: ['close', 'close'],
  },
};

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Returns 0 if `level` prefers `word` as a target, and otherwise 1. */
export function getWordPenalty(word: Word, level: Level): number {
  const { unitCount, allowsInitialCluster } = LEVEL_PREFERENCES[level];
  const isOpeningAllowed = allowsInitialCluster || word.opening.vowel !== null;
  return isOpeningAllowed && isInRange(word.item.unitCount, unitCount) ? 0 : 1;
}

/** Returns 0 if `level` prefers `sentence`. Grammar above the level costs more than length. */
export function getSentencePenalty(sentence: Sentence, level: Level): number {
  const lengthPenalty = isInRange(sentence.wordCount, LEVEL_PREFERENCES[level].wordCount) ? 0 : 1;
  return lengthPenalty + (sentence.level > level ? 2 : 0);
}
