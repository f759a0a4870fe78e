import type { ConsonantLetter } from './mergeVowelLetters';
import type { VowelPoint } from './pointedLetter';

const VOWELS: Readonly<Record<Exclude<VowelPoint, 'shva' | 'qamats'>, string>> = {
  hatafSegol: 'e',
  hatafPatach: 'a',
  hatafQamats: 'o',
  hiriq: 'i',
  tsere: 'e',
  segol: 'e',
  patach: 'a',
  holam: 'o',
  qubuts: 'u',
  qamatsQatan: 'o',
};
/** Letters that cannot start a cluster: the sonorants and the conjunction ו. */
const NON_CLUSTERING_LETTERS = 'ילמנרו';
const GLOTTAL_LETTERS = 'אהע';
/** Two letters of one group share a place of articulation and cannot form an onset. */
const HOMORGANIC_GROUPS = ['דטת', 'במפ'];
/** The definite article, and the prepositions that absorb it. */
const ARTICLE_LETTERS = 'הבכל';

function isStemInitial(letters: readonly ConsonantLetter[], index: number): boolean {
  if (index !== 1) return index === 0;
  const [first, second] = letters;
  return first?.point === 'patach' && ARTICLE_LETTERS.includes(first.base) && !!second?.hasDagesh;
}

function isImpossibleOnset(first: ConsonantLetter, second: ConsonantLetter): boolean {
  return (
    NON_CLUSTERING_LETTERS.includes(first.base) ||
    GLOTTAL_LETTERS.includes(second.base) ||
    HOMORGANIC_GROUPS.some((group) => group.includes(first.base) && group.includes(second.base))
  );
}

/** Loanwords keep three consonants together after נ (אַנְגְּלִית) and in סְטְר (אַסְטְרוֹנָאוּט). */
function isLoanwordCluster(bases: string): boolean {
  return /^(?:נ[גקדט][לרו]|[סק]טר)$/.test(bases);
}

/** Follows spoken Israeli Hebrew, which sounds a shva only to break up a difficult cluster. */
function isVocalShva(letters: readonly ConsonantLetter[], index: number): boolean {
  const [previous, letter, next] = [letters[index - 1], letters[index], letters[index + 1]];
  if (letter === undefined || next === undefined) return false;
  if (next.point === null || next.point === 'shva') return false;
  if (letter.base === next.base) return true;
  if (letter.base === 'ה' && previous?.point === 'segol') return true;
  if (isStemInitial(letters, index)) return isImpossibleOnset(letter, next);
  const followsMedialShva = previous?.point === 'shva' && index > 1;
  return followsMedialShva && !isLoanwordCluster(previous.base + letter.base + next.base);
}

/**
 * A qamats is /o/ before a hataf qamats, and under one of the first two letters in a closed
 * syllable that is not the last. The points cannot tell the noun חָכְמָה from the verb שָׁמְרָה;
 * pictures show nouns, so the noun is assumed.
 */
function isQamatsQatan(letters: readonly ConsonantLetter[], index: number): boolean {
  const [letter, next, afterNext] = letters.slice(index);
  if (letter?.hasVowelLetter || next === undefined) return false;
  if (next.point === 'hatafQamats') return true;
  if (next.point !== 'shva' || next.base === 'י' || isVocalShva(letters, index + 1)) return false;
  if (index > 1 || !afterNext?.point || afterNext.point === 'shva') return false;
  const isPastPluralVerb = afterNext === letters.at(-1) && afterNext.point === 'qubuts';
  return !isPastPluralVerb;
}

/** Returns the vowel phoneme of `letters[index]`, or an empty string if it has none. */
export function readVowel(letters: readonly ConsonantLetter[], index: number): string {
  const point = letters[index]?.point;
  if (!point) return '';
  if (point === 'shva') return isVocalShva(letters, index) ? 'e' : '';
  if (point === 'qamats') return isQamatsQatan(letters, index) ? 'o' : 'a';
  return VOWELS[point];
}
