import { itemSchema, stationSchema } from '@/domain/schemas/station';

import { BUILT_IN_STATIONS, getBuiltInContent, getBuiltInContents } from '../builtInStations';
import { getLexiconEntry } from '../lexicon';

test('the stations are listed in their order on the map', () => {
  const orders = BUILT_IN_STATIONS.map(({ order }) => order);
  expect(orders).toEqual([...new Set(orders)].sort((first, second) => first - second));
});

test('every station satisfies the station schema', () => {
  expect(BUILT_IN_STATIONS.filter((station) => !stationSchema.safeParse(station).success)).toEqual(
    [],
  );
});

test('every item satisfies the item schema', () => {
  const items = getBuiltInContents().flatMap((content) => [
    ...content.items,
    ...content.deletionItems,
  ]);
  expect(items.filter((item) => !itemSchema.safeParse(item).success)).toEqual([]);
});

test('an item derives its sounds and asset uris from its lexicon entry', () => {
  expect(getBuiltInContent('jungle')?.items.find(({ id }) => id === 'elephant')).toMatchObject({
    stationId: 'jungle',
    imageUri: 'asset:words/elephant',
    audioUri: 'asset:words/elephant',
    segmentedAudioUri: 'asset:segmented/elephant',
    unitCount: 2,
    openingUnit: 'pi',
    closingUnit: 'l',
    rhymeGroup: 'il',
  });
});

test('the content of a station is built once', () => {
  expect(getBuiltInContent('farm')).toBe(getBuiltInContent('farm'));
});

test('an unknown station has no content', () => {
  expect(getBuiltInContent('custom-1')).toBeNull();
});

test('an unknown word has no lexicon entry', () => {
  expect(getLexiconEntry('unknown_word')).toBeNull();
});
