import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

import { buildItems, buildTranscribedItem } from '@test/builders/items';
import { getPlayedClips } from '@test/support/playedClips';
import { pressControl } from '@test/support/renderApp';

import {
  createStationServices,
  enterText,
  fillWord,
  getStoredItems,
  openNewWord,
  openStation,
} from './editorSupport';

const BALLOON = buildTranscribedItem('balloon', 'בָּלוֹן'.normalize(), "ba.'lo.n");

async function openEditor(items = buildItems([])) {
  const services = await createStationServices(items);
  await openNewWord(services);
  return services;
}

describe('the sounds of a word', () => {
  test('are filled in from the points', async () => {
    const services = await openEditor();

    await fillWord('סְתָו');
    expect(screen.getByLabelText('מספר הצלילים 3')).toBeChecked();
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([
      { unitCount: 3, openingUnit: 's', closingUnit: 'v', audioUri: 'media:imported-2.m4a' },
    ]);
  });

  test('come from the lexicon for a known word, whose media take one tap', async () => {
    const services = await openEditor();

    await enterText('המילה', 'שולחן');
    await pressControl(/^שימוש באיור ובקול המוכנים/);
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([
      { unitCount: 4, openingUnit: 'shu', imageUri: 'asset:words/table' },
    ]);
  });

  test('follow the chosen reading of a homograph', async () => {
    await openEditor();
    await enterText('המילה', 'סכה');
    expect(screen.getByLabelText('מספר הצלילים 2')).not.toBeChecked();

    await pressControl('סִכָּה'.normalize());

    expect(screen.getByLabelText('צליל פותח סִ')).toBeChecked();
  });

  test('are not guessed for an unknown word without points', async () => {
    const services = await openEditor();

    await fillWord('טיול');
    await pressControl('שמירה');

    expect(screen.getByText('נשאר להשלים: מספר הצלילים, צליל פותח, צליל סוגר.')).toBeOnTheScreen();
    expect(await getStoredItems(services)).toEqual([]);
  });

  test('are chosen from the suggested letters, played, and stored as sounds', async () => {
    const services = await openEditor();

    await fillWord('טיול');
    for (const label of ['מספר הצלילים 3', 'צליל פותח טִ', 'צליל סוגר ל', 'שמירה']) {
      await pressControl(label);
    }

    expect(getPlayedClips(services.audio.voice)).toContain('units/ti');
    expect(await getStoredItems(services)).toMatchObject([
      { word: 'טיול', unitCount: 3, openingUnit: 'ti', closingUnit: 'l' },
    ]);
  });

  test('can be any letter and vowel', async () => {
    await openEditor();
    await enterText('המילה', 'טיול');

    for (const label of ['בחירת צליל סוגר אחר', 'האות ר', 'התנועה רָ', 'אישור']) {
      await pressControl(label);
    }

    expect(screen.getByLabelText('צליל סוגר רָ')).toBeChecked();
  });

  test('replace the phonemes of an edited built-in word', async () => {
    const services = await createStationServices([BALLOON]);
    await openStation(services);

    for (const label of [/^עריכת ב/, 'מספר הצלילים 2', 'שמירה']) await pressControl(label);

    const [item] = await getStoredItems(services);
    expect(item?.unitCount).toBe(2);
    expect(item).not.toHaveProperty('phonemes');
  });
});

test.each([
  ['ball', /רק אותיות בעברית/],
  ['בית ספר', /מילה אחת בלבד/],
  ['אלקטרומגנט', /יותר מ־6 צלילים/],
  ['בלון', /כבר נמצאת בתחנה/],
])('the word "%s" gets a message that names the cause', async (word, message) => {
  await openEditor([BALLOON]);

  await enterText('המילה', word);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('the rhyme tag', () => {
  test('of a built-in word is shown by its word, and suggested', async () => {
    const services = await openEditor([BALLOON]);

    await fillWord('חִדּוֹן');
    await pressControl(`כמו ${BALLOON.word}, מוצע`);
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([
      { rhymeGroup: 'on' },
      { rhymeGroup: 'on' },
    ]);
  });

  test('stays when the word is retyped through a built-in word', async () => {
    const services = await openEditor();
    await fillWord('דֻּבּוֹן');
    await pressControl('קבוצה חדשה');
    await enterText('שם הקבוצה', 'ון');

    for (const text of ['דוב', 'דובו', 'דֻּבּוֹן']) await enterText('המילה', text);
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([{ rhymeGroup: 'ון' }]);
  });

  test('can be created', async () => {
    const services = await openEditor();

    await fillWord('שָׁלוֹם');
    await pressControl('קבוצה חדשה');
    await enterText('שם הקבוצה', ' ום ');
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([{ rhymeGroup: 'ום' }]);
  });
});

test('the confirmation of a save shows above the keyboard', async () => {
  await openEditor();
  await fillWord('שָׁלוֹם');
  await pressControl('שמירה ועוד מילה');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom).toBeGreaterThan(300);
});

test('saving and adding another keeps the first word and empties the form', async () => {
  const services = await openEditor();

  await fillWord('שָׁלוֹם');
  await pressControl('שמירה ועוד מילה');
  expect(screen.getByLabelText('המילה')).toHaveDisplayValue('');
  await fillWord('חֲלוֹם');
  await pressControl('שמירה');

  expect(await getStoredItems(services)).toMatchObject([
    { openingUnit: 'sha' },
    { openingUnit: 'xa' },
  ]);
  expect(await services.media.listFileNames()).toHaveLength(4);
});
