export const GERESH = '\u05F3';

/** Direction marks, embeddings and isolates, zero-width characters and the soft hyphen. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\u034F/g;
/** Cantillation, meteg, rafe, varika and the upper and lower dots: none changes a unit. */
const ACCENTS = /[\u0591-\u05AF\u05BD\u05BF\u05C4\u05C5\uFB1E]/g;
const APOSTROPHES = /['\u2018\u2019`\u00B4\u2032]/g;
/** Vowel points, dagesh, and the shin and sin dots. */
const POINTS = /[\u05B0-\u05BC\u05C1\u05C2\u05C7]/g;
const LETTER_WITH_MARKS = /[\u05D0-\u05EA][\u05B0-\u05BC\u05C1\u05C2\u05C7\u05F3]*/g;
const GERESH_BEFORE_POINTS = /\u05F3([\u05B0-\u05BC\u05C1\u05C2\u05C7]+)/g;

/**
 * Returns one canonical form for typed or pasted Hebrew `text`: trimmed, without invisible
 * characters or accents, with presentation forms decomposed, each letter's points in Unicode
 * canonical order, and apostrophes replaced by a geresh that follows the points.
 */
export function normalizeHebrew(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, GERESH)
    .normalize('NFKC')
    .replace(ACCENTS, '')
    .replace(GERESH_BEFORE_POINTS, `$1${GERESH}`)
    .normalize('NFC')
    .trim();
}

/** Returns the normalized `text` without points. A geresh is kept. */
export function stripPoints(text: string): string {
  return normalizeHebrew(text).replace(POINTS, '');
}

/** Splits `word` into Hebrew letters, each with its points and geresh. Drops other characters. */
export function splitLetters(word: string): string[] {
  return normalizeHebrew(word).match(LETTER_WITH_MARKS) ?? [];
}
