import { getBuiltInWords } from '@/data/builtInWords';

import { analyzeWord, isSameWord } from '../analyzeWord';
import { searchWords } from '../builtInWord';
import { suggestClosingUnits, suggestOpeningUnits } from '../suggestUnits';

const WORDS = getBuiltInWords();

function analyzeText(text: string) {
  return analyzeWord(text, WORDS);
}

describe('analyzeWord', () => {
  test.each(['שולחן', 'שלחן', 'שֻׁלְחָן', 'שׁוּלְחָן', 'שֻלחן'])('finds %s in the lexicon', (text) => {
    expect(analyzeText(text)).toMatchObject({ kind: 'known', units: ['shu', 'l', 'xa', 'n'] });
  });

  test('finds every lexicon word by its pointed form and by each of its spellings', () => {
    const unmatchedTexts = WORDS.flatMap(({ item, spellings }) =>
      [item.word, ...spellings].filter((text) => !analyzeText(text).matches.includes(item)),
    );

    expect(unmatchedTexts).toEqual([]);
  });

  test('segments a pointed word that is not in the lexicon', () => {
    expect(analyzeText('שָׁלוֹם')).toMatchObject({ kind: 'pointed', units: ['sha', 'lo', 'm'] });
  });

  test('prefers the points to a lexicon word with the same letters', () => {
    expect(analyzeText('סִפֵּר')).toMatchObject({ kind: 'pointed', units: ['si', 'pe', 'r'] });
  });

  test('lists the readings of a homograph and chooses none', () => {
    expect(analyzeText('סכה')).toMatchObject({
      kind: 'homograph',
      units: [],
      matches: [{ id: 'sukkah' }, { id: 'safety_pin' }],
    });
  });

  test.each(['שלום', 'שָׁלום', 'שׁלוֹם', 'בּוץ'])('gives no units for %s', (text) => {
    expect(analyzeText(text)).toMatchObject({ kind: 'undetermined', units: [] });
  });

  test.each([
    ['surrounding spaces and direction marks', ' \u200Fשָׁלוֹם\u200E\n', 'שָׁלוֹם'],
    ['a dagesh before its vowel', 'ב\u05BC\u05B7ד', 'ב\u05B7\u05BCד'],
    ['presentation forms', '\uFB2A\u05B8ל\uFB4Bם', 'שָׁלוֹם'],
    ['an apostrophe', "ג'ירפה", 'ג׳ירפה'],
    ['a typographic apostrophe', 'ג\u2019ירפה', 'ג׳ירפה'],
  ])('treats text with %s as clean text', (_name, pastedText, cleanText) => {
    expect(analyzeText(pastedText)).toEqual(analyzeText(cleanText));
  });

  test.each([
    [' \u200F', 'empty'],
    ['shalom', 'notHebrew'],
    ['שלום2', 'notHebrew'],
    ['\u05B8', 'notHebrew'],
    ['בית ספר', 'severalWords'],
    ['בית־ספר', 'severalWords'],
    ['אוּנִיבֶרְסִיטָאוֹת', 'tooManyUnits'],
    ['אלקטרומגנט', 'tooManyUnits'],
    ['א'.repeat(41), 'tooLong'],
  ])('rejects "%s" as %s', (text, error) => {
    expect(analyzeText(text)).toMatchObject({ kind: 'invalid', error });
  });
});

describe('isSameWord', () => {
  test.each([
    ['סבתא', 'סַבְתָּא', true],
    ['סֵפֶר', 'סַפָּר', false],
    ['סבא', 'סבתא', false],
  ])('compares %s with %s', (firstWord, secondWord, expected) => {
    expect(isSameWord(firstWord, secondWord)).toBe(expected);
  });
});

describe('suggested units', () => {
  test.each([
    ['מורה', ['mo', 'mu']],
    ['שוק', ['sho', 'shu', 'so', 'su']],
    ['ג׳ודו', ['jo', 'ju']],
    ['אבא', ['?a', '?e', '?i', '?o', '?u']],
  ])('%s may open with %j', (word, expected) => {
    expect(suggestOpeningUnits(word)).toEqual(expected);
  });

  test.each([
    ['שלום', ['m']],
    ['מורה', ['ra', 're']],
    ['סבא', ['va', 've', 'ba', 'be']],
    ['סתיו', ['yo', 'yu', 'v']],
  ])('%s may close with %j', (word, expected) => {
    expect(suggestClosingUnits(word)).toEqual(expected);
  });
});

describe('searchWords', () => {
  test.each(['שולחן', 'שלחן', 'שֻׁלְחָן', ' שולחנ'])('finds the table by "%s"', (query) => {
    expect(searchWords(WORDS, query)[0]?.item.id).toBe('table');
  });

  test('ranks an exact match before a word that starts with the query', () => {
    const ids = searchWords([...WORDS].reverse(), 'שמש').map(({ item }) => item.id);

    expect(ids.length).toBeGreaterThan(1);
    expect(ids[0]).toBe('sun');
  });
});
