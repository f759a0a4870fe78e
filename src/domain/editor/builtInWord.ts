import { sortBy } from '../collections';
import { stripPoints } from '../phonology/normalizeHebrew';
import type { Item } from '../schemas/station';

/** A lexicon word, with its bundled picture and clips. */
export interface BuiltInWord {
  item: Item;
  /** Every unpointed spelling, full and defective. */
  spellings: string[];
}

const FINAL_LETTERS = 'ךםןףץ';
const MEDIAL_LETTERS = 'כמנפצ';

/** A prefix of a word may end in either form of a letter. */
function replaceFinalLetters(text: string): string {
  return text.replace(/[ךםןףץ]/g, (letter) => MEDIAL_LETTERS.charAt(FINAL_LETTERS.indexOf(letter)));
}

function getMatchRank({ spellings }: BuiltInWord, letters: string): number {
  const candidates = spellings.map(replaceFinalLetters);
  if (candidates.includes(letters)) return 0;
  if (candidates.some((spelling) => spelling.startsWith(letters))) return 1;
  return candidates.some((spelling) => spelling.includes(letters)) ? 2 : Infinity;
}

/** Returns the words that contain the letters of `query`: exact matches first, then prefixes. */
export function searchWords(words: BuiltInWord[], query: string): BuiltInWord[] {
  const letters = replaceFinalLetters(stripPoints(query));
  if (letters === '') return words;
  const matches = words.filter((word) => getMatchRank(word, letters) !== Infinity);
  return sortBy(matches, (word) => getMatchRank(word, letters));
}
