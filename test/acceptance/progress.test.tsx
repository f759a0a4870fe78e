import { screen } from '@testing-library/react-native';

import { buildProfile } from '@test/builders/profiles';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { createServicesAt, openPlayer, playToEnd } from '@test/support/playRounds';
import { pressControl } from '@test/support/renderApp';

import {
  buildHits,
  buildMisses,
  createHistory,
  ITAI,
  NOA,
  openAdultScreen,
  WEAK_SOUND_ATTEMPTS,
} from './progressSupport';

function openProgress(services: FakeServices): Promise<FakeServices> {
  return openAdultScreen('התקדמות', services);
}

describe('stations', () => {
  test('acceptance 8: three stars show in Progress after a run of first tries', async () => {
    const services = await createServicesAt();
    await openPlayer(services);
    await playToEnd(services);
    screen.unmount();
    await openProgress(services);

    expect(screen.getByText('ג׳ונגל')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 כוכבים')).toBeOnTheScreen();
  });

  test('an exercise shows its first-try accuracy and last played date', async () => {
    await openProgress(await createHistory([...buildHits(4), ...buildMisses(1)]));

    const label = 'פירוק לצלילים: דיוק 80%, 4 מתוך 5, תרגול אחרון: אתמול';
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('a reset deletes the attempts of one child at one station', async () => {
    const { repository } = await openProgress(
      await createHistory([
        ...buildHits(5),
        ...buildHits(2, { stationId: 'sea' }),
        ...buildHits(3, { childId: ITAI.id }),
      ]),
    );
    await pressControl('איפוס התחנה ג׳ונגל');
    await pressControl('איפוס');

    expect(screen.queryByText('ג׳ונגל')).toBeNull();
    expect(await repository.getAttempts(NOA.id)).toHaveLength(2);
    expect(await repository.getAttempts(ITAI.id)).toHaveLength(3);
  });

  test('a cancelled reset keeps the attempts', async () => {
    const { repository } = await openProgress(await createHistory(buildHits(5)));
    await pressControl('איפוס התחנה ג׳ונגל');
    await pressControl('ביטול');

    expect(await repository.getAttempts(NOA.id)).toHaveLength(5);
  });

  test('a failed reset is reported in its dialog', async () => {
    const { repository } = await openProgress(await createHistory(buildHits(5)));
    jest.spyOn(repository, 'resetStation').mockRejectedValue(new Error('EIO'));
    await pressControl('איפוס התחנה ג׳ונגל');
    await pressControl('איפוס');

    expect(screen.getByText(/לא הצלחנו לשמור/)).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('the selector switches to a child with no practice yet', async () => {
    await openProgress(await createHistory(buildHits(5)));
    await pressControl(/^בחירת ילד\/ה: נועה/);
    await pressControl('איתי');

    expect(screen.getByText('עוד אין תרגול')).toBeOnTheScreen();
  });

  test('opening reads no history', async () => {
    const services = await createHistory(buildHits(5));
    const getAttempts = jest.spyOn(services.repository, 'getAttempts');
    await openProgress(services);

    expect(screen.getByText('ג׳ונגל')).toBeOnTheScreen();
    expect(getAttempts).not.toHaveBeenCalled();
  });

  test('a failed read can be retried', async () => {
    const services = await createHistory(buildHits(5));
    const getRecord = jest.spyOn(services.repository, 'getChildRecord');
    getRecord.mockRejectedValue(new Error('EIO'));
    await openProgress(services);
    getRecord.mockRestore();
    await pressControl('ניסיון נוסף');

    expect(screen.getByText('ג׳ונגל')).toBeOnTheScreen();
  });
});

describe('insights', () => {
  test('nine rounds give no conclusion, and the screen says so', async () => {
    await openProgress(await createHistory(buildMisses(9)));

    expect(screen.getByText('עוד מוקדם להמליץ')).toBeOnTheScreen();
    expect(screen.getByLabelText('פירוק לצלילים, 9 סבבים, מעט נתונים, רמה 1')).toBeOnTheScreen();
  });

  test('a skill shows a level that an adult fixed', async () => {
    const profile = buildProfile({ ...NOA, fixedLevels: { segment: 3 } });
    await openProgress(await createHistory(buildHits(10), [profile]));

    expect(screen.getByLabelText(/^פירוק לצלילים, 100%.*רמה 3 \(קבועה\)/)).toBeOnTheScreen();
  });

  test('the weekly chart of a skill has a text alternative', async () => {
    await openProgress(await createHistory(buildHits(10)));
    await pressControl(/^פירוק לצלילים, /);

    expect(screen.getByLabelText(/בשבוע של 3 בינואר: 100%, 10 סבבים/)).toBeOnTheScreen();
  });

  test('a weak sound shows its counts and what was chosen instead', async () => {
    await openProgress(await createHistory(WEAK_SOUND_ATTEMPTS));

    expect(screen.getByText('7 טעויות ב־12 סבבים')).toBeOnTheScreen();
    expect(screen.getByText('נבחר במקומו: שׁ (7 פעמים)')).toBeOnTheScreen();
  });

  test('one tap on the suggestion starts its exercise and leaves the adult screens', async () => {
    await openProgress(await createHistory(WEAK_SOUND_ATTEMPTS));
    expect(screen.getByText('כדאי לתרגל: צליל סוגר ס')).toBeOnTheScreen();
    await pressControl('תרגול ממוקד');

    expect(screen.getByTestId('board-closing-pairs')).toBeOnTheScreen();
    expect(screen.queryByText('מיומנויות', { includeHiddenElements: true })).toBeNull();
  });
});

describe('focused practice', () => {
  test('the chosen exercise starts', async () => {
    await openAdultScreen('תרגול ממוקד', await createHistory([]));
    await pressControl('הרכבת מילה');
    await pressControl('התחלה ומסירת המכשיר');

    expect(screen.getByTestId('board-blend-choice')).toBeOnTheScreen();
  });

  test('leaving opens the map', async () => {
    await openAdultScreen('תרגול ממוקד', await createHistory([]));
    await pressControl('התחלה ומסירת המכשיר');
    await pressControl('חזרה למפה');
    await pressControl('כן, למפה');

    expect(screen.getByLabelText('לתחנות הבאות')).toBeOnTheScreen();
  });

  test('the rounds target the chosen sound, count for the chosen child and give no stars', async () => {
    const services = await createHistory([]);
    await services.repository.updateChildRecord(ITAI.id, { demonstratedType: 'closing' });
    await openAdultScreen('תרגול ממוקד', services);
    await pressControl(/^בחירת ילד\/ה: נועה/);
    await pressControl('איתי');
    await pressControl('צליל סוגר');
    await pressControl('הצליל ל');
    await pressControl('התחלה ומסירת המכשיר');
    await playToEnd(services);

    const record = await services.repository.getChildRecord(ITAI.id);
    expect(record?.summary.skills.closing?.sounds).toEqual({ l: Array(5).fill(null) });
    expect(record?.progressByStation).toEqual({});
  });

  test('the bare-consonant option deselects א, which has no sound of its own', async () => {
    await openAdultScreen('תרגול ממוקד', await createHistory([]));
    await pressControl('הצליל א');
    await pressControl('עיצור בלבד');

    expect(screen.queryByLabelText('הצליל א')).toBeNull();
    expect(screen.getByLabelText('כל הצלילים')).toBeChecked();
  });
});

describe('group overview', () => {
  async function openOverview(): Promise<void> {
    await openAdultScreen('מבט על הקבוצה', await createHistory(WEAK_SOUND_ATTEMPTS));
  }

  test('it says who needs help and who has not played', async () => {
    await openOverview();

    expect(screen.getByLabelText(/^נועה\. דרושה עזרה.*צליל סוגר: 42%/)).toBeOnTheScreen();
    expect(screen.getByLabelText('איתי. עוד אין תרגול')).toBeOnTheScreen();
  });

  test('the filter lists one group', async () => {
    await openOverview();
    await pressControl('כיתה א׳');

    expect(screen.getByLabelText(/^איתי\. /)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^נועה\. /)).toBeNull();
  });

  test('a row opens the Progress of its child', async () => {
    await openOverview();
    await pressControl(/^איתי\. /);

    expect(screen.getByLabelText(/^בחירת ילד\/ה: איתי/)).toBeOnTheScreen();
  });
});
