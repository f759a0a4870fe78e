import { parseWord } from './transcription';

const LETTERS: Record<string, string> = {
  ...{ '?': 'א', b: 'בּ', v: 'ב', g: 'ג', d: 'ד', h: 'ה', z: 'ז', x: 'ח', t: 'ת', y: 'י' },
  ...{ k: 'ק', l: 'ל', m: 'מ', n: 'נ', s: 'ס', p: 'פּ', f: 'פ', ts: 'צ', r: 'ר', sh: 'שׁ' },
  ...{ j: 'ג', zh: 'ז', ch: 'צ' },
};
const GERESH_CONSONANTS = ['j', 'zh', 'ch'];
const SHVA = '\u05B0';
const VOWEL_SIGNS: Record<string, { point?: string; letter?: string }> = {
  a: { point: '\u05B7' },
  e: { point: '\u05B6' },
  i: { point: '\u05B4' },
  o: { letter: 'וֹ' },
  u: { letter: 'וּ' },
};

/** Spells one transcribed word phonetically, for units and syllables, which have no spelling. */
export function spellPhonemes(phonemes: string): string {
  return parseWord(phonemes)
    .map(({ consonant, vowel }) => {
      const { point = '', letter = '' } = VOWEL_SIGNS[vowel ?? ''] ?? { point: SHVA };
      const geresh = GERESH_CONSONANTS.includes(consonant) ? '׳' : '';
      return `${LETTERS[consonant]}${point}${geresh}${letter}`;
    })
    .join('');
}
