import { screen } from '@testing-library/react-native';

import { buildStationProgress } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';
import { openAdultHome, passGate, pressControl, renderApp } from '@test/support/renderApp';

import {
  createServicesWithStorage,
  pressHeaderBack,
  STORAGE_FULL_MESSAGE,
  typeText,
} from './adultSupport';
import { buildHits, createHistory, NOA, openAdultScreen } from './progressSupport';

const MAYA = buildProfile({ id: 'maya', name: 'מאיה', avatarId: 1, colorId: 1, group: 'g1' });

async function openNewChildEditor(profiles = [NOA]) {
  const services = await createServicesWithStorage(profiles);
  await renderApp(services);
  await pressControl('הוספת ילד/ה');
  await passGate();
  return services;
}

async function openNoaEditor(profiles = [NOA, MAYA]) {
  const services = await createServicesWithStorage(profiles);
  await openAdultScreen('ילדים', services);
  await pressControl(/^עריכת נועה/);
  return services;
}

async function deleteOpenProfile() {
  await pressControl('מחיקת הילד/ה');
  await pressControl('מחיקה');
}

describe('adding a child', () => {
  test('saves the chosen fields and returns to the picker', async () => {
    const { repository } = await openNewChildEditor([]);

    typeText('שם', 'דניאל');
    for (const label of ['גדולים', 'צפרדע', 'ורוד', 'שמירה']) await pressControl(label);

    expect(await repository.getProfiles()).toMatchObject([
      { name: 'דניאל', group: 'older', avatarId: 4, colorId: 6 },
    ]);
    expect(screen.getByRole('button', { name: 'דניאל' })).toBeOnTheScreen();
  });

  test('stores a pasted name as clean text', async () => {
    const { repository } = await openNewChildEditor([]);

    typeText('שם', '\u200F  בת   אל\n');
    await pressControl('שמירה');

    expect(await repository.getProfiles()).toMatchObject([{ name: 'בת אל' }]);
  });

  test.each([
    ['a blank name', ' \u200F ', 'כתבו שם או כינוי.'],
    ['a name of 21 characters', 'א'.repeat(21), 'השם ארוך מדי. אפשר עד 20 תווים.'],
  ])('rejects %s', async (_, name, expectedMessage) => {
    const { repository } = await openNewChildEditor([]);

    typeText('שם', name);
    await pressControl('שמירה');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await repository.getProfiles()).toEqual([]);
  });

  test('defaults to an avatar and a colour that no child has', async () => {
    await openNewChildEditor([NOA, MAYA]);

    expect(screen.getByLabelText('חד־קרן')).toBeChecked();
    expect(screen.getByLabelText('סגול')).toBeChecked();
  });

  test('refuses the tile of another child, and names that child', async () => {
    const { repository } = await openNewChildEditor();

    typeText('שם', 'דניאל');
    for (const label of ['שועל', 'כתום', 'שמירה']) await pressControl(label);

    expect(screen.getByText('לנועה כבר יש שועל בצבע כתום.')).toBeOnTheScreen();
    expect(await repository.getProfiles()).toEqual([NOA]);
  });

  test('replaces a tile that is in use with one press', async () => {
    await openNewChildEditor();

    for (const label of ['שועל', 'כתום', 'בחירת צירוף פנוי']) await pressControl(label);

    expect(screen.queryByText(/לנועה כבר יש/)).toBeNull();
  });

  test('points out a name that another child has', async () => {
    await openNewChildEditor();

    typeText('שם', 'נועה ');

    expect(screen.getByText(/כבר יש ילד\/ה בשם הזה/)).toBeOnTheScreen();
  });

  test('keeps the input when the save fails', async () => {
    const { storage } = await openNewChildEditor();
    storage.isFull = true;

    typeText('שם', 'דניאל');
    await pressControl('שמירה');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('שם')).toHaveDisplayValue('דניאל');
  });

  test('leads to restoring a backup on a fresh install', async () => {
    await openNewChildEditor([]);

    await pressControl(/שחזור מקובץ/);

    expect(screen.getByLabelText('בחירת קובץ')).toBeOnTheScreen();
  });
});

describe('editing a child', () => {
  test('changes only the edited field, and shows it in the list', async () => {
    const visitor = { ...NOA, lastStationId: 'sea' };
    const { repository } = await openNoaEditor([visitor]);

    typeText('שם', 'נועה ל.');
    await pressControl('שמירה');

    expect(await repository.getProfiles()).toEqual([{ ...visitor, name: 'נועה ל.' }]);
    expect(screen.getByText('נועה ל.')).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    await openNoaEditor();
    await pressControl('גדולים');

    await pressHeaderBack();

    expect(screen.getByText('לצאת בלי לשמור?')).toBeOnTheScreen();
  });

  test('leaves without asking when nothing changed', async () => {
    await openNoaEditor();

    await pressHeaderBack();

    expect(screen.getByLabelText(/^עריכת נועה/)).toBeOnTheScreen();
  });

  test('shows the level that the history of the child has reached', async () => {
    await openAdultScreen('ילדים', await createHistory(buildHits(10), [NOA]));

    await pressControl(/^עריכת נועה/);
    await pressControl(/^רמות הקושי/);

    expect(screen.getAllByText('עכשיו: רמה 2')).toHaveLength(1);
    expect(screen.getAllByText('עכשיו: רמה 1')).toHaveLength(6);
  });

  test('fixes one level and makes another automatic again', async () => {
    const { repository } = await openNoaEditor([{ ...NOA, fixedLevels: { blend: 2 } }]);

    await pressControl(/^רמות הקושי/);
    await pressControl('חרוזים: רמה 3 קבועה');
    await pressControl('הרכבת מילה: רמה אוטומטית');
    await pressControl('שמירה');

    const [profile] = await repository.getProfiles();
    expect(profile.fixedLevels).toStrictEqual({ rhyme: 3 });
  });
});

describe('deleting a child', () => {
  test('acceptance 11: the attempts and progress of a deleted child leave Progress', async () => {
    const services = await createHistory(buildHits(5), [NOA, MAYA]);
    const progress = buildStationProgress({ childId: NOA.id, stars: 3 });
    await services.repository.updateChildRecord(NOA.id, { progress });
    await openAdultScreen('התקדמות', services);
    expect(screen.getByText('ג׳ונגל')).toBeOnTheScreen();
    await pressHeaderBack();

    await pressControl(/^ילדים, /);
    await pressControl(/^עריכת נועה/);
    await deleteOpenProfile();
    await pressHeaderBack();
    await pressControl(/^התקדמות, /);
    await pressControl(/^בחירת ילד\/ה: מאיה/);

    expect(screen.queryByText('נועה')).toBeNull();
    expect(screen.queryByText('ג׳ונגל')).toBeNull();
    expect(await services.repository.getAttempts(NOA.id)).toEqual([]);
    expect(await services.repository.getChildRecord(NOA.id)).toBeNull();
  });

  test('keeps the child when the confirmation is cancelled', async () => {
    const { repository } = await openNoaEditor();

    await pressControl('מחיקת הילד/ה');
    await pressControl('ביטול');

    expect(await repository.getProfiles()).toEqual([NOA, MAYA]);
  });

  test('cannot be cancelled while the deletion runs', async () => {
    const { repository } = await openNoaEditor();
    jest.spyOn(repository, 'deleteProfile').mockReturnValue(new Promise(() => {}));

    await deleteOpenProfile();

    expect(screen.getByLabelText('ביטול')).toBeDisabled();
  });

  test('shows the empty state after the last child', async () => {
    await openNoaEditor([NOA]);

    await deleteOpenProfile();

    expect(screen.getByText('עוד אין ילדים')).toBeOnTheScreen();
  });
});

describe('the list of children', () => {
  test('marks the active child', async () => {
    await renderApp(await createServicesWithStorage([NOA, MAYA]));
    await pressControl('מאיה');
    await openAdultHome();

    await pressControl(/^ילדים, /);

    expect(screen.getByLabelText('עריכת מאיה, כיתה א׳, משחק/ת עכשיו')).toBeOnTheScreen();
    expect(screen.getByLabelText('עריכת נועה, גן')).toBeOnTheScreen();
  });

  test('switches to the map of a child and removes the adult screens', async () => {
    await openAdultScreen('ילדים', await createServicesWithStorage([NOA, MAYA]));

    await pressControl('למשחק של מאיה');

    expect(screen.getByLabelText(/החלפת ילד\/ה/)).toHaveAccessibleName(/מאיה/);
    expect(screen.queryByLabelText('חזרה למשחק', { includeHiddenElements: true })).toBeNull();
  });
});
