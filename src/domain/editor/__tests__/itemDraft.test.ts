import { getBuiltInWords } from '@/data/builtInWords';
import type { ItemDraft } from '@/domain/schemas/draft';
import { itemSchema, type Item } from '@/domain/schemas/station';
import { buildItems } from '@test/builders/items';

import { analyzeWord } from '../analyzeWord';
import { changeSounds, changeWord, createItemDraft, fillBuiltInMedia } from '../itemDraft';
import { listRhymeTags } from '../rhymeTags';
import { validateItem } from '../validateItem';

const CONTEXT = { builtInWords: getBuiltInWords(), otherItems: [] };
const EMPTY_DRAFT = createItemDraft('item', 'station');

function getBuiltInItem(id: string): Item {
  const word = CONTEXT.builtInWords.find(({ item }) => item.id === id);
  if (!word) throw new Error(`No lexicon entry has id="${id}"`);
  return word.item;
}

function createBuiltInDraft(id: string): ItemDraft {
  return createItemDraft('item', 'station', getBuiltInItem(id));
}

describe('changeWord', () => {
  test('replaces the sounds, media and rhyme tag of a built-in word', () => {
    expect(changeWord(createBuiltInDraft('sun'), 'שלום', CONTEXT)).toEqual({
      ...EMPTY_DRAFT,
      word: 'שלום',
    });
  });

  test('keeps the chosen sounds when only a space is added', () => {
    const draft = { ...EMPTY_DRAFT, word: 'שלום', unitCount: 3 };

    expect(changeWord(draft, 'שלום ', CONTEXT).unitCount).toBe(3);
  });

  test("keeps the adult's own recording", () => {
    const draft = { ...createBuiltInDraft('sun'), audioUri: 'media:own.m4a' };

    expect(changeWord(draft, 'שלום', CONTEXT).audioUri).toBe('media:own.m4a');
  });

  test('gives a known word the tag under which the station holds its rhyme', () => {
    const otherItems = [{ ...getBuiltInItem('balloon'), rhymeGroup: 'ון' }];

    expect(changeWord(EMPTY_DRAFT, 'חלון', { ...CONTEXT, otherItems }).rhymeGroup).toBe('ון');
  });
});

test('fillBuiltInMedia keeps a photo', () => {
  const draft = { ...changeWord(EMPTY_DRAFT, 'שמש', CONTEXT), imageUri: 'media:own.jpg' };

  expect(fillBuiltInMedia(draft, getBuiltInItem('sun'))).toMatchObject({
    imageUri: 'media:own.jpg',
    audioUri: 'asset:words/sun',
  });
});

describe('validateItem', () => {
  test('returns each unchanged built-in word as it was', () => {
    for (const { item } of CONTEXT.builtInWords) {
      const draft = createItemDraft(item.id, item.stationId, item);

      expect(itemSchema.parse(validateItem(draft, CONTEXT).item)).toEqual(item);
    }
  });

  test('drops the phonemes, flags and segmented clip of a word whose sounds changed', () => {
    const { item } = validateItem(
      changeSounds(createBuiltInDraft('rain'), { unitCount: 2 }),
      CONTEXT,
    );

    expect(item).toMatchObject({ unitCount: 2, segmentedAudioUri: null });
    expect(item).not.toHaveProperty('phonemes');
    expect(item).not.toHaveProperty('flags');
  });

  test('drops the alternate name of a replaced picture', () => {
    const draft = { ...createBuiltInDraft('rain'), imageUri: 'media:own.jpg' };

    expect(validateItem(draft, CONTEXT).item).not.toHaveProperty('flags');
  });

  test('rejects a word of one unit that opens and closes differently', () => {
    const draft = { ...createBuiltInDraft('sun'), unitCount: 1 };

    expect(validateItem(draft, CONTEXT)).toMatchObject({ hasConflictingUnits: true, item: null });
  });

  test('rejects a new word in a full station', () => {
    const otherItems = buildItems(Array.from({ length: 100 }, () => ({})));

    expect(validateItem(createBuiltInDraft('sun'), { ...CONTEXT, otherItems })).toMatchObject({
      isStationFull: true,
      item: null,
    });
  });
});

test.each(['עִתּוֹן', 'ספרון'])('listRhymeTags suggests only the tag that ends like %s', (word) => {
  const items = ['cloud', 'sun', 'balloon'].map(getBuiltInItem);

  const tags = listRhymeTags(items, analyzeWord(word, []), 'n');

  expect(tags.filter(({ isSuggested }) => isSuggested)).toMatchObject([{ tag: 'on' }]);
});
