import { normalizeHebrew, splitLetters, stripPoints } from '../normalizeHebrew';

const BET_PATACH_DAGESH = 'ב\u05B7\u05BC';

describe('normalizeHebrew', () => {
  test('removes surrounding spaces, direction marks and zero-width characters', () => {
    expect(normalizeHebrew('\u200F \u202Bפי\u200Dל\u202C \uFEFF')).toBe('פיל');
  });

  test('removes cantillation and meteg', () => {
    expect(normalizeHebrew('א\u05B8\u0591\u05BDב')).toBe('א\u05B8ב');
  });

  test('puts the vowel before the dagesh', () => {
    expect(normalizeHebrew('ב\u05BC\u05B7')).toBe(BET_PATACH_DAGESH);
  });

  test.each([
    ['\uFB31\u05B7', BET_PATACH_DAGESH],
    ['\uFB21', 'א'],
    ['\uFB4F', 'אל'],
  ])('decomposes the presentation form %s', (text, expected) => {
    expect(normalizeHebrew(text)).toBe(expected);
  });

  test.each(["'", '’', '`'])('replaces %s with a geresh', (apostrophe) => {
    expect(normalizeHebrew(`ג${apostrophe}יפ`)).toBe('ג׳יפ');
  });

  test('puts the geresh after the points of its letter', () => {
    expect(normalizeHebrew('ג\u05BC׳\u05B4')).toBe('ג\u05B4\u05BC׳');
  });
});

test('stripPoints keeps the letters and the geresh', () => {
  expect(stripPoints('ג׳ִירָפָה')).toBe('ג׳ירפה');
});

test('splitLetters keeps each letter with its marks', () => {
  expect(splitLetters("ג\u05B4'יפ\u05BC!")).toEqual(['ג\u05B4׳', 'י', 'פ\u05BC']);
});
