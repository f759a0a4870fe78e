import { memoize } from '@/domain/collections';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import type {
  DeletionTask,
  Item,
  Sentence,
  Station,
  StationContent,
} from '@/domain/schemas/station';

import type { StationFile } from './contentSchemas';
import { createLexiconItem, getLexiconEntry } from './lexicon';
import bodyClothes from './stations/body_clothes.json';
import farm from './stations/farm.json';
import foodKitchen from './stations/food_kitchen.json';
import fruitVegetables from './stations/fruit_vegetables.json';
import gardenForest from './stations/garden_forest.json';
import holidays from './stations/holidays.json';
import home from './stations/home.json';
import jobsTools from './stations/jobs_tools.json';
import jungle from './stations/jungle.json';
import kindergartenMusic from './stations/kindergarten_music.json';
import sea from './stations/sea.json';
import seasons from './stations/seasons.json';
import skyTales from './stations/sky_tales.json';
import vehiclesStreet from './stations/vehicles_street.json';

// The content tests validate the files against their schema, so start-up does not parse them.
const STATION_FILES = [
  seasons,
  holidays,
  jungle,
  farm,
  sea,
  fruitVegetables,
  foodKitchen,
  home,
  bodyClothes,
  vehiclesStreet,
  kindergartenMusic,
  gardenForest,
  skyTales,
  jobsTools,
] as StationFile[];

/** Built-in stations have no creation time of their own. */
const BUILT_IN_CREATED_AT = '1970-01-01T00:00:00.000Z';

function createStation({ id, title, iconId, order, hasDeletion }: StationFile): Station {
  return { id, title, iconId, builtIn: true, order, hasDeletion, createdAt: BUILT_IN_CREATED_AT };
}

function createItem(itemId: string, stationId: string): Item {
  const entry = getLexiconEntry(itemId);
  if (!entry) throw new Error(`Station "${stationId}" refers to unknown lexicon id "${itemId}"`);
  return createLexiconItem(entry, stationId);
}

function createSentences(file: StationFile): Sentence[] {
  return file.sentences.map(({ id, text, wordCount, level }) => ({
    id,
    stationId: file.id,
    text,
    audioUri: toAssetUri(`sentences/${id}`),
    wordCount,
    level,
  }));
}

function createDeletionTasks(file: StationFile): DeletionTask[] {
  return file.deletionTasks.map(({ id, sourceItemId, side, answerItemId, distractorItemIds }) => ({
    id,
    stationId: file.id,
    sourceItemId,
    side,
    answerItemId,
    distractorItemIds,
    syllableAudioUri: toAssetUri(`syllables/${id}`),
  }));
}

function createContent(file: StationFile): StationContent {
  const deletionItemIds = new Set(
    file.deletionTasks.flatMap((task) => [task.answerItemId, ...task.distractorItemIds]),
  );
  return {
    station: createStation(file),
    items: file.itemIds.map((itemId) => createItem(itemId, file.id)),
    sentences: createSentences(file),
    deletionTasks: createDeletionTasks(file),
    deletionItems: [...deletionItemIds].map((itemId) => createItem(itemId, file.id)),
  };
}

/** In their order on the rail map. */
export const BUILT_IN_STATIONS: Station[] = STATION_FILES.map(createStation).sort(
  (first, second) => first.order - second.order,
);

const getCachedContent = memoize(createContent);

/** Returns the same object on every call, or null when `stationId` is not a built-in station. */
export function getBuiltInContent(stationId: string): StationContent | null {
  const file = STATION_FILES.find(({ id }) => id === stationId);
  return file ? getCachedContent(file) : null;
}

/** In their order on the rail map. */
export function getBuiltInContents(): StationContent[] {
  return BUILT_IN_STATIONS.flatMap(({ id }) => getBuiltInContent(id) ?? []);
}
