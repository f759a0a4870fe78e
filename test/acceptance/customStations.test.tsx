import { fireEvent, screen } from '@testing-library/react-native';

import { buildItems, buildPlayableItems } from '@test/builders/items';
import { getPlayedClips } from '@test/support/playedClips';
import { advanceTime, openAdultHome, pressControl, renderApp } from '@test/support/renderApp';

import { createServicesWithStorage, pressHeaderBack, STORAGE_FULL_MESSAGE } from './adultSupport';
import {
  createStationServices,
  enterText,
  fillWord,
  getStoredItems,
  openMyStations,
  openStation,
  STATION_TITLE,
} from './editorSupport';

const SUN = 'שֶׁמֶשׁ'.normalize();
const CLOUD = 'עָנָן';

async function createRecordedServices() {
  const services = await createStationServices(buildPlayableItems());
  for (const fileName of ['item-1.jpg', 'item-1.m4a', 'item-1-segmented.m4a', 'item-2.jpg']) {
    await services.media.writeBytes(fileName, Uint8Array.of(1));
  }
  return services;
}

async function openLibrary(items = buildItems([])) {
  const services = await createStationServices(items);
  await openStation(services);
  await pressControl(/^מילים מוכנות/);
  return services;
}

test('acceptance 9: a station of 3 items is grey on the map, and a 4th makes it playable', async () => {
  const services = await renderApp(await createStationServices(buildPlayableItems().slice(0, 3)));
  await pressControl('נועה');
  await pressControl(STATION_TITLE);
  await advanceTime(2000);

  expect(screen.getByText('הוסיפו עוד מילים')).toBeOnTheScreen();
  expect(getPlayedClips(services.audio.voice)).toContain('prompts/station_needs_words');
  expect(screen.queryByLabelText('יוצאים לדרך')).toBeNull();

  await openAdultHome();
  for (const label of [/^התחנות שלי/, STATION_TITLE, 'מילה חדשה']) await pressControl(label);
  await fillWord('שָׁלוֹם');
  await pressControl('שמירה');
  for (let screenCount = 3; screenCount > 0; screenCount -= 1) await pressHeaderBack();

  expect(screen.queryByText('הוסיפו עוד מילים')).toBeNull();
  await pressControl(STATION_TITLE);
  await advanceTime(2000);
  expect(screen.getByLabelText('יוצאים לדרך')).toBeOnTheScreen();
});

describe('a new station', () => {
  test('is saved with a clean title and its icon, and leads to adding words', async () => {
    const services = await createServicesWithStorage();
    await openMyStations(services);
    expect(screen.getByText('תחנה משלכם על המסילה')).toBeOnTheScreen();

    await pressControl('הוספת תחנה');
    await enterText('שם התחנה', '\u200F מזג   האוויר ');
    for (const label of ['החלפת סמל התחנה', CLOUD, 'המשך להוספת מילים']) await pressControl(label);

    expect(await services.repository.getCustomStations()).toMatchObject([
      { station: { title: 'מזג האוויר', iconId: 'cloud' }, items: [] },
    ]);
    expect(screen.getByText(/^חסרות 4 מילים כדי לשחק/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^מילה חדשה/)).toBeOnTheScreen();
  });

  test.each([
    [' ', 'כתבו שם לתחנה.'],
    ['א'.repeat(31), /עד 30 תווים/],
  ])('is not saved with the title "%s"', async (title, message) => {
    const services = await createServicesWithStorage();
    await openMyStations(services);
    await pressControl('הוספת תחנה');

    await enterText('שם התחנה', title);
    await pressControl('המשך להוספת מילים');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await services.repository.getCustomStations()).toEqual([]);
  });
});

describe('the station editor', () => {
  test('keeps the items of a renamed station', async () => {
    const services = await createStationServices(buildPlayableItems());
    await openStation(services);

    await enterText('שם התחנה', 'בבית');
    await pressControl('שמירת השם והסמל');

    expect(await services.repository.getCustomStations()).toMatchObject([
      { station: { title: 'בבית' }, items: buildPlayableItems() },
    ]);
  });

  test('shows which exercises play, and what the others lack', async () => {
    const items = buildPlayableItems().map((item) => ({ ...item, rhymeGroup: null }));
    await openStation(await createStationServices(items));

    expect(screen.getByLabelText('הרכבת מילה, מוכן')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^חרוזים, דרושות שתי קבוצות/)).toBeOnTheScreen();
    expect(screen.getByText(/ויש בה 4 תרגילים/)).toBeOnTheScreen();
  });

  test('reports a recording that cannot be played', async () => {
    const services = await createRecordedServices();
    services.audio.voice.shouldFail = () => true;
    await openStation(services);

    await pressControl('השמעת בלון');

    expect(screen.getByText(/לא הצלחנו להשמיע את ההקלטה/)).toBeOnTheScreen();
  });

  test('deletes an item and its files only after confirmation', async () => {
    const services = await createRecordedServices();
    await openStation(services);

    await pressControl('מחיקת בלון');
    expect(await getStoredItems(services)).toHaveLength(4);
    await pressControl('מחיקה');

    expect(await getStoredItems(services)).toHaveLength(3);
    expect(await services.media.listFileNames()).toEqual(['item-2.jpg']);
  });

  test('deletes the station with its files, and returns to the list', async () => {
    const services = await createRecordedServices();
    await openStation(services);

    await pressControl('מחיקת התחנה');
    await pressControl('מחיקה');

    expect(await services.repository.getCustomStations()).toEqual([]);
    expect(await services.media.listFileNames()).toEqual([]);
    expect(screen.getByText('תחנה משלכם על המסילה')).toBeOnTheScreen();
  });

  test('explains the item limit in place of the buttons that add words', async () => {
    const items = buildItems(Array.from({ length: 100 }, () => ({})));
    await openStation(await createStationServices(items));

    expect(screen.getByText(/וזה המספר המרבי/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('מילה חדשה')).toBeNull();
  });
});

describe('the word library', () => {
  test('adds a word with its picture and clips in one tap, and marks it', async () => {
    const services = await openLibrary();

    await pressControl(SUN);

    expect(screen.getByLabelText(SUN)).toBeChecked();
    expect(await getStoredItems(services)).toMatchObject([
      { word: SUN, imageUri: 'asset:words/sun', segmentedAudioUri: 'asset:segmented/sun' },
    ]);
  });

  test('adds each word once when taps arrive before the first write ends', async () => {
    const services = await openLibrary();

    for (const label of [SUN, SUN, CLOUD]) fireEvent.press(screen.getByLabelText(label));
    await advanceTime(20);

    expect(await getStoredItems(services)).toMatchObject([{ word: SUN }, { word: CLOUD }]);
  });

  test('removes an added word on a second tap', async () => {
    const services = await openLibrary();

    await pressControl(SUN);
    await pressControl(SUN);

    expect(await getStoredItems(services)).toEqual([]);
  });

  test('does not remove a word from an earlier visit', async () => {
    const services = await openLibrary(buildItems([{ word: 'שמש' }]));

    await pressControl(SUN);

    expect(await getStoredItems(services)).toHaveLength(1);
    expect(screen.getByText(/המילה כבר בתחנה/)).toBeOnTheScreen();
  });

  test('offers to widen a search that finds nothing in the topic', async () => {
    await openLibrary();
    await pressControl('חגים');
    await enterText('חיפוש מילה', 'שולחן');
    expect(screen.getByText('לא מצאנו מילה כזאת')).toBeOnTheScreen();

    await pressControl('חיפוש בכל הנושאים');

    expect(screen.getByRole('checkbox', { name: 'שֻׁלְחָן'.normalize() })).toBeOnTheScreen();
  });

  test('reports full storage and leaves the word unmarked', async () => {
    const services = await openLibrary();
    services.storage.isFull = true;

    await pressControl(SUN);

    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(SUN)).not.toBeChecked();
  });

  test('disables the other words once the station is full', async () => {
    await openLibrary(buildItems(Array.from({ length: 99 }, () => ({}))));

    await pressControl(SUN);

    expect(screen.getByLabelText(CLOUD)).toBeDisabled();
  });
});
