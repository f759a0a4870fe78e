import type { LexiconEntry, StationFile } from '@/data/contentSchemas';

import { findContentErrors } from '../findContentErrors';

const ELEPHANT: LexiconEntry = {
  id: 'elephant',
  word: 'פִּיל'.normalize('NFC'),
  phonemes: "'pi.l",
  spellings: ['פיל'],
  picture: 'noto:elephant',
};
const HORSE: LexiconEntry = {
  id: 'horse',
  word: 'סוּס',
  phonemes: "'su.s",
  spellings: ['סוס'],
  picture: 'noto:horse',
};
const SENTENCE: StationFile['sentences'][number] = {
  id: 'zoo_01',
  text: 'סוּס רָץ',
  phonemes: "'su.s 'ra.ts",
  wordCount: 2,
  level: 1,
};
const STATION: StationFile = {
  id: 'zoo',
  title: 'גן חיות',
  iconId: 'elephant',
  order: 0,
  welcome: { text: 'סוּס!', phonemes: "'su.s !" },
  itemIds: ['elephant', 'horse'],
  sentences: [SENTENCE],
  hasDeletion: false,
  deletionTasks: [],
};

function findErrors(horse: Partial<LexiconEntry>, station: Partial<StationFile> = {}): string[] {
  return findContentErrors({
    lexicon: [ELEPHANT, { ...HORSE, ...horse }],
    stations: [{ ...STATION, ...station }],
  });
}

test('reports nothing for consistent content', () => {
  expect(findErrors({})).toEqual([]);
});

test.each<[Partial<LexiconEntry>, string]>([
  [{ picture: 'noto:elephant' }, 'duplicate picture "noto:elephant"'],
  [{ spellings: ['פיל'] }, 'duplicate spelling "פיל"'],
  [{ picture: 'noto:no-such-icon' }, 'entry horse: unknown icon noto:no-such-icon'],
  [{ picture: 'drawn' }, 'entry horse: art/words/horse.svg does not exist'],
  [{ word: 'ס\uFB35ס' }, 'entry horse: text is not normalized; expected "סוּס"'],
  [
    { phonemes: "su.'s" },
    'entry horse: "su.\'s" needs exactly one stress mark, on a unit with a vowel',
  ],
  [{ phonemes: "su.su.su.su.su.'su.s" }, 'entry horse: phonemes has 7 units; the maximum is 6'],
])('reports an entry with %j', (override, expectedError) => {
  expect(findErrors(override)).toEqual([expectedError]);
});

test.each<[Partial<StationFile>, string]>([
  [{ itemIds: ['elephant'] }, 'entry horse: no station uses this entry'],
  [{ iconId: 'lion' }, 'station zoo: "lion" is not in the lexicon'],
  [{ hasDeletion: true }, 'station zoo: hasDeletion is true with 0 deletion tasks'],
  [
    { sentences: [{ ...SENTENCE, wordCount: 3 }] },
    'station zoo: sentence zoo_01: wordCount is 3, text has 2 words',
  ],
  [
    { sentences: [{ ...SENTENCE, phonemes: "'su.s" }] },
    'station zoo: sentence zoo_01: text has 2 words, phonemes has 1',
  ],
])('reports a station with %j', (override, expectedError) => {
  expect(findErrors({}, override)).toEqual([expectedError]);
});
