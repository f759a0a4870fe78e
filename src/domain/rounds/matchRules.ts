import type { Exclusions } from './buildContext';
import type { VowelGetter } from './distractorSlots';
import type { SoundExerciseType } from './round';
import { isStableAcrossPronunciations, type Word } from './word';
import { areSoundsContrasted, getConfusionClass, type Sound } from '../phonology/contrast';
import { getClosingLetter, getOpeningLetter } from '../phonology/letters';
import { getClosingUnit, getConsonant, getOpeningUnit, getRhymeGroup } from '../phonology/phonemes';

/** Defines when two words match in a pairs or basket round. */
export interface MatchRule {
  exerciseType: 'rhyme' | SoundExerciseType;
  /** Words with equal keys match. A word whose key is null matches no other word. */
  getKey: (word: Word) => string | null;
  /** Whether `word` may appear at all, as a target or as a distractor. */
  isUsable: (word: Word) => boolean;
  /** Whether two words with different keys are clearly no match. */
  areContrasted: (first: Word, second: Word) => boolean;
  getVowel: VowelGetter;
}

export interface SoundRule extends MatchRule {
  exerciseType: SoundExerciseType;
  getKey: (word: Word) => string;
  /** Returns the letter that spells the sound in `word`. */
  getLetter: (word: Word) => string;
}

/**
 * Returns true if two words end alike from the last vowel, whatever their stress. A word whose
 * last vowel is unknown may end like any word with the same last consonant.
 */
function areEndingsAlike(first: Word, second: Word): boolean {
  if (first.closing.vowel !== null || second.closing.vowel !== null) {
    return first.closing.vowel === second.closing.vowel;
  }
  const isVowelUnknown = first.lastVowel === null || second.lastVowel === null;
  return (
    (isVowelUnknown || first.lastVowel === second.lastVowel) &&
    getConfusionClass(first.closing.consonant) === getConfusionClass(second.closing.consonant)
  );
}

const RHYME_RULE: MatchRule = {
  exerciseType: 'rhyme',
  getKey: (word) => word.rhymeGroup,
  isUsable: (word) =>
    !word.item.flags?.hasVariableStress && isStableAcrossPronunciations(word, getRhymeGroup),
  areContrasted: (first, second) => !areEndingsAlike(first, second),
  getVowel: (word) => word.lastVowel,
};

const OPENING_RULE: SoundRule = {
  exerciseType: 'opening',
  getKey: (word) => word.opening.symbol,
  isUsable: (word) => isStableAcrossPronunciations(word, getOpeningUnit),
  areContrasted: (first, second) => areSoundsContrasted(first.opening, second.opening),
  getVowel: (word) => word.opening.vowel,
  getLetter: (word) => getOpeningLetter(word.spelling, word.opening.symbol),
};

function removeVowel({ consonant }: Sound): Sound {
  return { symbol: consonant, consonant, vowel: null };
}

/** Matches opening consonants, whatever the vowel. א and ע have no sound of their own. */
export const OPENING_CONSONANT_RULE: SoundRule = {
  ...OPENING_RULE,
  getKey: (word) => word.opening.consonant,
  isUsable: (word) =>
    word.opening.consonant !== '?' &&
    isStableAcrossPronunciations(word, (phonemes) => getConsonant(getOpeningUnit(phonemes))),
  areContrasted: (first, second) =>
    areSoundsContrasted(removeVowel(first.opening), removeVowel(second.opening)),
};

const CLOSING_RULE: SoundRule = {
  exerciseType: 'closing',
  getKey: (word) => word.closing.symbol,
  isUsable: (word) => isStableAcrossPronunciations(word, getClosingUnit),
  areContrasted: (first, second) => areSoundsContrasted(first.closing, second.closing),
  getVowel: (word) => word.lastVowel,
  getLetter: (word) => getClosingLetter(word.spelling, word.closing.symbol),
};

const CLOSING_CONSONANT_RULE: SoundRule = {
  ...CLOSING_RULE,
  isUsable: (word) => word.closing.vowel === null && CLOSING_RULE.isUsable(word),
};

function removeExclusions<Rule extends MatchRule>(rule: Rule): Rule {
  return { ...rule, isUsable: () => true, areContrasted: () => true };
}

export function getRhymeRule(exclusions: Exclusions): MatchRule {
  return exclusions === 'none' ? removeExclusions(RHYME_RULE) : RHYME_RULE;
}

export function getSoundRule(exerciseType: SoundExerciseType, exclusions: Exclusions): SoundRule {
  if (exerciseType === 'closing' && exclusions === 'builtIn') return CLOSING_CONSONANT_RULE;
  const rule = exerciseType === 'opening' ? OPENING_RULE : CLOSING_RULE;
  return exclusions === 'none' ? removeExclusions(rule) : rule;
}

export function areMatching(rule: MatchRule, first: Word, second: Word): boolean {
  const key = rule.getKey(first);
  return key !== null && key === rule.getKey(second);
}

/** Returns true if pairing the two words, or sorting one with the other, is clearly wrong. */
export function areMismatching(rule: MatchRule, first: Word, second: Word): boolean {
  return !areMatching(rule, first, second) && rule.areContrasted(first, second);
}
