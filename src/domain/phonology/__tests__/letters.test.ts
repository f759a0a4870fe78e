import { unitSchema } from '../../schemas/station';
import { CONSONANTS, formatSound, getClosingLetter, getOpeningLetter } from '../letters';
import { VOWELS } from '../phonemes';

const ALL_SOUNDS = CONSONANTS.flatMap((consonant) =>
  ['', ...VOWELS].map((vowel) => consonant + vowel),
);

test.each([
  ['m', 'מ'],
  ['ba', 'בָּ'],
  ['ve', 'בֶ'],
  ['shi', 'שִׁ'],
  ['ko', 'קוֹ'],
  ['pu', 'פּוּ'],
  ['ji', 'גִ׳'],
  ['?a', 'אָ'],
])('formatSound writes %s as %s', (sound, expected) => {
  expect(formatSound(sound)).toBe(expected.normalize('NFC'));
});

test('no two sounds are written alike', () => {
  expect(new Set(ALL_SOUNDS.map(formatSound)).size).toBe(ALL_SOUNDS.length);
});

test('every listed sound is a valid unit', () => {
  expect(ALL_SOUNDS.filter((sound) => !unitSchema.safeParse(sound).success)).toEqual([]);
});

test.each([
  ['כּוֹבַע', 'ko', 'כּ'],
  ['קוף', 'ko', 'ק'],
  ['שמלה', 'si', 'שׂ'],
  ['ורד', 've', 'ו'],
  ['ענן', '?a', 'ע'],
])('%s opens on %s with the letter %s', (word, sound, letter) => {
  expect(getOpeningLetter(word, sound)).toBe(letter);
});

test.each([
  ['בָּלוֹן', 'n', 'ן'],
  ['מלך', 'x', 'ך'],
  ['תַּפּוּחַ', 'x', 'ח'],
  ['ג׳יפ', 'p', 'פּ'],
  ['מיטה', 'ta', 'ט'],
])('%s closes on %s with the letter %s', (word, sound, letter) => {
  expect(getClosingLetter(word, sound)).toBe(letter);
});

test.each(['ספר', 'book', ''])(
  'the usual letter stands in when "%s" cannot spell the sound',
  (word) => {
    expect(getOpeningLetter(word, 'ta')).toBe('ת');
  },
);
