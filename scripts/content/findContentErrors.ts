import fs from 'node:fs';

import type { LexiconEntry, StationFile } from '@/data/contentSchemas';
import { normalizeHebrew } from '@/domain/phonology/normalizeHebrew';
import { MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';

import type { Content } from './readContent';
import { resolveProjectPath } from '../assets/files';
import { findNotoSvg, NOTO_PREFIX } from '../images/notoIcons';

const PAUSE_TOKENS = [',', '.', '!'];

function findDuplicateErrors(fieldName: string, values: string[]): string[] {
  const duplicates = new Set(values.filter((value, index) => values.indexOf(value) !== index));
  return [...duplicates].map((value) => `duplicate ${fieldName} "${value}"`);
}

function addPrefix(prefix: string, errors: string[]): string[] {
  return errors.map((error) => `${prefix}: ${error}`);
}

function findTranscriptionErrors(text: string, phonemes: string): string[] {
  const transcribedWords = phonemes.split(' ').filter((token) => !PAUSE_TOKENS.includes(token));
  const errors = transcribedWords
    .filter((word) => !/^[^']*'[^'.]+[aeiou][^']*$/.test(word))
    .map((word) => `"${word}" needs exactly one stress mark, on a unit with a vowel`);
  const textWordCount = text.split(' ').length;
  if (transcribedWords.length !== textWordCount) {
    errors.push(`text has ${textWordCount} words, phonemes has ${transcribedWords.length}`);
  }
  if (normalizeHebrew(text) !== text) {
    errors.push(`text is not normalized; expected "${normalizeHebrew(text)}"`);
  }
  return errors;
}

function findPictureErrors({ id, picture }: LexiconEntry): string[] {
  const drawingPath = `art/words/${id}.svg`;
  const hasDrawing = fs.existsSync(resolveProjectPath(drawingPath));
  if (picture === 'drawn') return hasDrawing ? [] : [`${drawingPath} does not exist`];
  if (hasDrawing) return [`picture must be "drawn", because ${drawingPath} overrides ${picture}`];
  return findNotoSvg(picture.slice(NOTO_PREFIX.length)) ? [] : [`unknown icon ${picture}`];
}

function findEntryErrors(entry: LexiconEntry, usedIds: Set<string>): string[] {
  const errors = [
    ...findTranscriptionErrors(entry.word, entry.phonemes),
    ...findPictureErrors(entry),
  ];
  const unitCount = entry.phonemes.split('.').length;
  if (unitCount > MAX_COUNT_ANSWER) {
    errors.push(`phonemes has ${unitCount} units; the maximum is ${MAX_COUNT_ANSWER}`);
  }
  if (!usedIds.has(entry.id)) errors.push('no station uses this entry');
  return addPrefix(`entry ${entry.id}`, errors);
}

function findSentenceErrors(sentence: StationFile['sentences'][number]): string[] {
  const errors = findTranscriptionErrors(sentence.text, sentence.phonemes);
  const textWordCount = sentence.text.split(' ').length;
  if (sentence.wordCount !== textWordCount) {
    errors.push(`wordCount is ${sentence.wordCount}, text has ${textWordCount} words`);
  }
  return addPrefix(`sentence ${sentence.id}`, errors);
}

function findTaskErrors(
  task: StationFile['deletionTasks'][number],
  station: StationFile,
): string[] {
  const wordIds = [task.sourceItemId, task.answerItemId, ...task.distractorItemIds];
  const errors = findDuplicateErrors('word', wordIds);
  if (task.stationId !== station.id) errors.push(`stationId is "${task.stationId}"`);
  if (!station.itemIds.includes(task.sourceItemId)) {
    errors.push(`sourceItemId "${task.sourceItemId}" is not in itemIds`);
  }
  return addPrefix(`deletion task ${task.id}`, errors);
}

function listUsedIds(station: StationFile): string[] {
  return [
    station.iconId,
    ...station.itemIds,
    ...station.deletionTasks.flatMap((task) => [task.answerItemId, ...task.distractorItemIds]),
  ];
}

function findStationErrors(station: StationFile, lexiconIds: Set<string>): string[] {
  const unknownIds = new Set(listUsedIds(station).filter((id) => !lexiconIds.has(id)));
  const errors = [
    ...[...unknownIds].map((id) => `"${id}" is not in the lexicon`),
    ...findDuplicateErrors('item id', station.itemIds),
    ...addPrefix(
      'welcome',
      findTranscriptionErrors(station.welcome.text, station.welcome.phonemes),
    ),
    ...station.sentences.flatMap(findSentenceErrors),
    ...station.deletionTasks.flatMap((task) => findTaskErrors(task, station)),
  ];
  const taskCount = station.deletionTasks.length;
  if (station.hasDeletion !== taskCount > 0) {
    errors.push(`hasDeletion is ${station.hasDeletion} with ${taskCount} deletion tasks`);
  }
  return addPrefix(`station ${station.id}`, errors);
}

function findUniquenessErrors({ lexicon, stations }: Content): string[] {
  const valuesByFieldName = {
    'entry id': lexicon.map(({ id }) => id),
    word: lexicon.map(({ word }) => word),
    spelling: lexicon.flatMap(({ spellings }) => spellings),
    picture: lexicon.map(({ picture }) => picture).filter((picture) => picture !== 'drawn'),
    'station order': stations.map(({ order }) => String(order)),
    'sentence id': stations.flatMap(({ sentences }) => sentences.map(({ id }) => id)),
    'deletion task id': stations.flatMap(({ deletionTasks }) => deletionTasks.map(({ id }) => id)),
  };
  return Object.entries(valuesByFieldName).flatMap(([fieldName, values]) =>
    findDuplicateErrors(fieldName, values),
  );
}

/** Returns one message for each duplicate, broken reference or inconsistent field in `content`. */
export function findContentErrors(content: Content): string[] {
  const lexiconIds = new Set(content.lexicon.map(({ id }) => id));
  const usedIds = new Set(content.stations.flatMap(listUsedIds));
  return [
    ...findUniquenessErrors(content),
    ...content.lexicon.flatMap((entry) => findEntryErrors(entry, usedIds)),
    ...content.stations.flatMap((station) => findStationErrors(station, lexiconIds)),
  ];
}
