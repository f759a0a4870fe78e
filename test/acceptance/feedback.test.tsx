import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { pressControl } from '@test/support/renderApp';

import {
  createServicesWithStorage,
  pressHeaderBack,
  STORAGE_FULL_MESSAGE,
  typeText,
} from './adultSupport';
import { openAdultScreen } from './progressSupport';

const FIELD_LABEL = 'המשוב שלכם';
const TEXT = 'הילדים אוהבים את הקטר';

async function openFeedback() {
  const services = await createServicesWithStorage();
  await openAdultScreen('שליחת משוב', services);
  return services;
}

async function submitText(text: string) {
  typeText(FIELD_LABEL, text);
  await pressControl('שמירה ושיתוף');
}

test('feedback is stored and shared as a text file with its rating', async () => {
  const { repository, documents, clock } = await openFeedback();

  await pressControl('דירוג 4 מתוך 5');
  await submitText(TEXT);

  expect(await repository.getFeedback()).toMatchObject([
    { text: TEXT, rating: 4, sharedAt: clock.now.toISOString() },
  ]);
  expect(documents.sharedFiles).toMatchObject([{ mimeType: 'text/plain' }]);
  expect(strFromU8(documents.sharedFiles[0].bytes)).toContain(`דירוג 4 מתוך 5\n\n${TEXT}`);
});

test('the result says that the share sheet opened, not that anything was sent', async () => {
  await openFeedback();

  await submitText(TEXT);

  expect(screen.getByText(/חלון השיתוף נפתח/)).toBeOnTheScreen();
  expect(screen.queryByText(/נשלח/)).toBeNull();
});

test('a rating can be removed', async () => {
  const { repository } = await openFeedback();

  await pressControl('דירוג 2 מתוך 5');
  await pressControl('בלי דירוג');
  await submitText(TEXT);

  expect(await repository.getFeedback()).toMatchObject([{ rating: null }]);
});

test('the counter ignores surrounding spaces and direction marks', async () => {
  await openFeedback();

  typeText(FIELD_LABEL, '\u200F  שלום \n');

  expect(screen.getByText('4 מתוך 1000 תווים')).toBeOnTheScreen();
});

test.each([10, 1000])('text of %i characters is accepted', async (length) => {
  const { repository } = await openFeedback();

  await submitText('א'.repeat(length));

  expect(await repository.getFeedback()).toHaveLength(1);
});

test.each([
  [9, 'כתבו לפחות 10 תווים.'],
  [1001, 'המשוב ארוך מדי: 1001 מתוך 1000 תווים.'],
])('text of %i characters is rejected', async (length, expectedMessage) => {
  const { repository } = await openFeedback();

  await submitText('א'.repeat(length));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await repository.getFeedback()).toEqual([]);
});

test.each([
  ['is unavailable', { isSharingAvailable: false }, /אי אפשר לשתף קבצים/],
  ['fails', { isFull: true }, /השיתוף לא הצליח/],
])('feedback stays stored and unshared when sharing %s', async (_, fault, expectedMessage) => {
  const { repository, documents } = await openFeedback();
  Object.assign(documents, fault);

  await submitText(TEXT);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await repository.getFeedback()).toMatchObject([{ text: TEXT, sharedAt: null }]);
});

test('unshared feedback can be shared on a later visit', async () => {
  const { repository, documents, clock } = await openFeedback();
  documents.isSharingAvailable = false;
  await submitText(TEXT);
  await pressHeaderBack();
  documents.isSharingAvailable = true;

  await pressControl(/^שליחת משוב, /);
  await pressControl(/^שיתוף המשוב/);

  expect(await repository.getFeedback()).toMatchObject([{ sharedAt: clock.now.toISOString() }]);
});

test('a failed save keeps the text and shares nothing', async () => {
  const { storage, documents } = await openFeedback();
  storage.isFull = true;

  await submitText(TEXT);

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(TEXT);
  expect(documents.sharedFiles).toEqual([]);
});

test('leaving with unsaved text asks first', async () => {
  await openFeedback();
  typeText(FIELD_LABEL, TEXT);

  await pressHeaderBack();

  expect(screen.getByText('לצאת בלי לשמור?')).toBeOnTheScreen();
});
