import {
  getClosingUnit,
  getConsonant,
  getOpeningUnit,
  getRhymeGroup,
  getUnits,
  getVowel,
} from '../phonemes';

test('getUnits splits a word and drops the stress mark', () => {
  expect(getUnits("sha.'lo.m")).toEqual(['sha', 'lo', 'm']);
});

test('the opening unit of a word with an initial cluster is a bare consonant', () => {
  expect(getOpeningUnit("s.'ta.v")).toBe('s');
});

test('a word with a furtive patach closes on its consonant', () => {
  expect(getClosingUnit("ta.'pu.?a.x")).toBe('x');
});

test.each([
  ['sha', 'sh', 'a'],
  ['?i', '?', 'i'],
  ['ts', 'ts', null],
])('the unit %s has the consonant %s and the vowel %s', (unit, consonant, vowel) => {
  expect([getConsonant(unit), getVowel(unit)]).toEqual([consonant, vowel]);
});

describe('getRhymeGroup', () => {
  test.each([
    ['a stressed last syllable', "xa.'lo.n", "ba.'lo.n"],
    ['a stressed last syllable with another onset', "sa.'bo.n", "ba.'lo.n"],
    ['a stressed penultimate syllable', "'ba.yi.t", "'za.yi.t"],
    ['a final vowel and its consonant', "pa.'ra", "si.'ra"],
    ['a plural suffix and its consonant', "sha.'ma.yi.m", "'ma.yi.m"],
  ])('is equal for words that share %s', (_, first, second) => {
    expect(getRhymeGroup(first)).toBe(getRhymeGroup(second));
  });

  test.each([
    ['an ending with another stress', "ba.'na.na", "ma.ta.'na"],
    ['a final vowel', "pa.'ra", "mi.'ta"],
    ['the suffix -im', "?a.na.'vi.m", "zi.ku.'ki.m"],
    ['the suffix -ot', "k.fa.'fo.t", "bu.'?o.t"],
    ['the suffix -ayim', "ga.r.'ba.yi.m", "?o.fa.'na.yi.m"],
  ])('differs for words that share only %s', (_, first, second) => {
    expect(getRhymeGroup(first)).not.toBe(getRhymeGroup(second));
  });

  test('is null without a stress mark', () => {
    expect(getRhymeGroup('ba.lo.n')).toBeNull();
  });
});
