import type { BuiltInWord } from './builtInWord';
import { normalizeHebrew, splitLetters, stripPoints } from '../phonology/normalizeHebrew';
import { getUnits } from '../phonology/phonemes';
import { parsePointedLetter, type PointedLetter } from '../phonology/pointedLetter';
import { segmentWord } from '../phonology/segmentWord';
import { MAX_COUNT_ANSWER } from '../schemas/exercise';
import { MAX_WORD_LENGTH, type Item } from '../schemas/station';
import { cleanSingleLineText } from '../userText';

export type WordError = 'empty' | 'notHebrew' | 'severalWords' | 'tooManyUnits' | 'tooLong';

export type WordAnalysis = {
  /** The normalized input. */
  word: string;
  /** The lexicon words that the input may spell. */
  matches: Item[];
  /** Every unit of the word. Empty when the input does not determine them. */
  units: string[];
} & (
  | { kind: 'invalid'; error: WordError }
  | { kind: 'known' | 'homograph' | 'pointed' | 'undetermined' }
);

const WORD_SEPARATOR = /[\s\u05BE-]/;
const HEBREW_TEXT = /^[א-ת][א-ת׳\s\u05BE-]*$/;
/** Each of the other letters is a unit of its own. */
const OPTIONALLY_SILENT_LETTERS = /[אהויע׳]/g;

function findWordError(word: string): WordError | null {
  const letters = stripPoints(word);
  if (word === '') return 'empty';
  if (!HEBREW_TEXT.test(letters)) return 'notHebrew';
  if (WORD_SEPARATOR.test(letters)) return 'severalWords';
  const minUnitCount = letters.replace(OPTIONALLY_SILENT_LETTERS, '').length;
  if (minUnitCount > MAX_COUNT_ANSWER) return 'tooManyUnits';
  return word.length > MAX_WORD_LENGTH ? 'tooLong' : null;
}

function isVowelVav(letter: PointedLetter | undefined): boolean {
  return letter?.base === 'ו' && (letter.point === 'holam' || (letter.hasDagesh && !letter.point));
}

function hasVowelSign(letter: PointedLetter | undefined): boolean {
  return Boolean(letter?.point) || isVowelVav(letter);
}

/** Returns true if the points give the vowel of every letter of `word` but the last. */
function isFullyPointed(word: string): boolean {
  const letters = splitLetters(word).map(parsePointedLetter);
  const isDetermined = (letter: PointedLetter, index: number): boolean => {
    const isVowelLetter = 'אוי'.includes(letter.base) && hasVowelSign(letters[index - 1]);
    return hasVowelSign(letter) || isVowelVav(letters[index + 1]) || isVowelLetter;
  };
  return letters.some(hasVowelSign) && letters.slice(0, -1).every(isDetermined);
}

/** Returns true if `pointedWord` has the letters of `word`, and every point that `word` has. */
function hasCompatiblePoints(word: string, pointedWord: string): boolean {
  const pointedLetters = splitLetters(pointedWord);
  return splitLetters(word).every((letter, index) =>
    [...letter].every((character) => pointedLetters[index]?.includes(character)),
  );
}

function haveSameUnits(firstWord: string, secondWord: string): boolean {
  return segmentWord(firstWord).join() === segmentWord(secondWord).join();
}

function findMatches(word: string, builtInWords: BuiltInWord[]): Item[] {
  const letters = stripPoints(word);
  const items = builtInWords.flatMap(({ item, spellings }) =>
    spellings.includes(letters) ? item : [],
  );
  if (word === letters) return items;
  const isMatch = isFullyPointed(word) ? haveSameUnits : hasCompatiblePoints;
  return items.filter((item) => isMatch(word, item.word));
}

/** Determines what typed or pasted `text` says about the sounds of a word. Never guesses a vowel. */
export function analyzeWord(text: string, builtInWords: BuiltInWord[]): WordAnalysis {
  const word = normalizeHebrew(cleanSingleLineText(text));
  const empty = { word, matches: [], units: [] };
  const error = findWordError(word);
  if (error) return { ...empty, kind: 'invalid', error };

  const matches = findMatches(word, builtInWords);
  if (matches.length > 1) return { ...empty, kind: 'homograph', matches };
  const phonemes = matches[0]?.phonemes;
  if (phonemes) return { word, kind: 'known', matches, units: getUnits(phonemes) };

  const units = isFullyPointed(word) ? segmentWord(word) : [];
  if (units.length > MAX_COUNT_ANSWER) return { ...empty, kind: 'invalid', error: 'tooManyUnits' };
  return { ...empty, kind: units.length > 0 ? 'pointed' : 'undetermined', units };
}

/** Two spellings with the same letters differ only when their points give different sounds. */
export function isSameWord(firstWord: string, secondWord: string): boolean {
  if (stripPoints(firstWord) !== stripPoints(secondWord)) return false;
  const areBothPointed = isFullyPointed(firstWord) && isFullyPointed(secondWord);
  return !areBothPointed || haveSameUnits(firstWord, secondWord);
}
