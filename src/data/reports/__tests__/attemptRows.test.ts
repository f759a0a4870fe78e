import { getBuiltInContent } from '@/data/builtInStations';
import { getLexiconEntry } from '@/data/lexicon';
import { CSV_HEADERS } from '@/data/strings/reportStrings';
import { PRACTICE_STATION_ID, type Attempt } from '@/domain/schemas/attempt';
import { buildAttempt } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';

import { createAttemptRow, createContentIndex } from '../attemptRows';

const INDEX = createContentIndex(['jungle'].flatMap((id) => getBuiltInContent(id) ?? []));
const [MONKEY, LION] = ['monkey', 'lion'].map((id) => getLexiconEntry(id)?.word);

function getCells(overrides: Partial<Attempt>): Record<string, unknown> {
  const row = createAttemptRow(buildProfile(), buildAttempt(overrides), INDEX);
  return Object.fromEntries(row.map((cell, index) => [CSV_HEADERS[index], cell]));
}

describe('createAttemptRow', () => {
  test('writes Hebrew words and the local time under each header', () => {
    const at = new Date(2027, 0, 10, 9, 30).toISOString();
    expect(
      getCells({
        at,
        exerciseType: 'closing',
        targetSound: 'f',
        tries: 3,
        wrongAnswers: ['s', 'sh'],
      }),
    ).toEqual({
      שם: 'נועה',
      קבוצה: 'גן',
      תאריך: '2027-01-10',
      שעה: '09:30:00',
      תחנה: 'ג׳ונגל',
      תרגיל: 'צליל סוגר',
      רמה: 1,
      סבב: 1,
      'מילה או משפט': MONKEY,
      צליל: 'פ',
      תוצאה: 'נכון אחרי טעות',
      ניסיונות: 3,
      'תשובות שגויות': 'ס | שׁ',
    });
  });

  test('names both words of a wrong rhyme pair', () => {
    const cells = getCells({ exerciseType: 'rhyme', wrongAnswers: ['monkey+lion'] });
    expect(cells['תשובות שגויות']).toBe(`${MONKEY} + ${LION}`);
  });

  test('names focused practice as the station', () => {
    expect(getCells({ stationId: PRACTICE_STATION_ID })['תחנה']).toBe('תרגול ממוקד');
  });

  test('writes no id for a deleted word', () => {
    expect(getCells({ targetIds: ['deleted-item'] })['מילה או משפט']).toBe('מילה שנמחקה');
  });
});
