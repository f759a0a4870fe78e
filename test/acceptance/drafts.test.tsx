import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayableItems } from '@test/builders/items';
import { pressControl } from '@test/support/renderApp';

import { createServicesWithStorage, pressHeaderBack, STORAGE_FULL_MESSAGE } from './adultSupport';
import {
  createStationServices,
  enterText,
  fillWord,
  getStoredItems,
  openMyStations,
  openNewWord,
  openStation,
  recordClip,
  restartApp,
} from './editorSupport';

const WORD = 'חֲלוֹם';
const RESUME_DRAFT = /^המשך הטיוטה/;

async function openFilledEditor() {
  const services = await createStationServices();
  await openNewWord(services);
  await fillWord(WORD);
  return services;
}

describe('after the app is terminated', () => {
  test('a word is resumed with its photo and recording', async () => {
    const services = await openFilledEditor();

    await restartApp(services);
    await pressControl(RESUME_DRAFT);
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([{ word: WORD, unitCount: 3 }]);
    expect(await services.media.listFileNames()).toHaveLength(2);
    expect(screen.queryByLabelText(RESUME_DRAFT)).toBeNull();
  });

  test('a new station is resumed with its title', async () => {
    const services = await createServicesWithStorage();
    await openMyStations(services);
    await pressControl('הוספת תחנה');
    await enterText('שם התחנה', 'בטיול');

    await restartApp(services);
    await pressControl(RESUME_DRAFT);

    expect(screen.getByLabelText('שם התחנה')).toHaveDisplayValue('בטיול');
  });

  test('the photo that was being picked reaches its draft', async () => {
    const services = await createStationServices();
    services.photos.pickFromLibrary = () => new Promise(() => {});
    await openNewWord(services);
    await pressControl('גלריה');
    services.photos.pendingPhotoUri = 'file:///cache/pending.jpg';

    await restartApp(services);
    await pressControl(RESUME_DRAFT);

    expect(await services.repository.getDrafts()).toMatchObject([
      { imageUri: 'media:imported-1.jpg', isAwaitingPhoto: false },
    ]);
  });

  test('a draft can be deleted with its files', async () => {
    const services = await openFilledEditor();

    await restartApp(services);
    await pressControl(/^מחיקת הטיוטה/);
    await pressControl('מחיקה');

    expect(screen.queryByLabelText(RESUME_DRAFT)).toBeNull();
    expect(await services.media.listFileNames()).toEqual([]);
  });

  test('deleting an item also deletes the draft of its edit', async () => {
    const services = await createStationServices(buildPlayableItems());
    await openStation(services);
    await pressControl(/^עריכת בלון/);
    await recordClip();

    screen.unmount();
    await openStation(services);
    await pressControl('מחיקת בלון');
    await pressControl('מחיקה');

    expect(await services.repository.getDrafts()).toEqual([]);
    expect(await services.media.listFileNames()).toEqual([]);
  });
});

describe('with full storage', () => {
  test('a failed save is reported and keeps the stored draft', async () => {
    const services = await openFilledEditor();
    services.storage.isFull = true;

    await pressControl('שמירה');

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await services.repository.getDrafts()).toMatchObject([{ word: WORD }]);
  });

  test('input that could not be stored is saved once there is space', async () => {
    const services = await createStationServices();
    await openNewWord(services);
    services.storage.isFull = true;
    await fillWord(WORD);
    expect(screen.getByText(/הטיוטה לא נשמרה במכשיר/)).toBeOnTheScreen();

    services.storage.isFull = false;
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([{ word: WORD }]);
    expect(await services.media.listFileNames()).toHaveLength(2);
  });

  test('a recording fails with a message, and is imported by a retry', async () => {
    const services = await openFilledEditor();
    services.media.isFull = true;
    await recordClip('הקלטת המילה בצלילים');
    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();

    services.media.isFull = false;
    await pressControl('ניסיון נוסף');

    expect(await services.repository.getDrafts()).toMatchObject([
      { word: WORD, segmentedAudioUri: expect.stringMatching(/^media:/) },
    ]);
  });
});

test('input during a save leaves no draft behind', async () => {
  const services = await openFilledEditor();

  fireEvent.press(screen.getByLabelText('שמירה ועוד מילה'));
  await pressControl('מספר הצלילים 5');

  expect(await getStoredItems(services)).toMatchObject([{ unitCount: 3 }]);
  expect(await services.repository.getDrafts()).toEqual([]);
});

describe('leaving an editor', () => {
  test('asks first, and keeps the input when the adult stays', async () => {
    await openFilledEditor();

    await pressHeaderBack();
    await pressControl('המשך עריכה');

    expect(screen.getByLabelText('המילה')).toHaveDisplayValue(WORD);
  });

  test('without saving deletes the draft and its files', async () => {
    const services = await openFilledEditor();

    await pressHeaderBack();
    await pressControl('יציאה בלי לשמור');

    expect(await services.repository.getDrafts()).toEqual([]);
    expect(await services.media.listFileNames()).toEqual([]);
  });

  test('does not ask when the input was undone', async () => {
    const services = await createStationServices();
    await openStation(services);
    await enterText('שם התחנה', 'אחר');
    await enterText('שם התחנה', 'התחנה שלי');

    await pressHeaderBack();

    expect(screen.getByLabelText('הוספת תחנה')).toBeOnTheScreen();
    expect(await services.repository.getDrafts()).toEqual([]);
  });
});
