import { getOpeningLetter } from '@/domain/phonology/letters';
import { normalizeHebrew, stripPoints } from '@/domain/phonology/normalizeHebrew';
import {
  getClosingUnit,
  getOpeningUnit,
  getRhymeGroup,
  getUnits,
  getVowel,
} from '@/domain/phonology/phonemes';

import { readContent } from '../../../scripts/content/readContent';
import type { LexiconEntry, StationFile } from '../contentSchemas';

const { lexicon, stations } = readContent();

/** A word that starts with the conjunction, the article, or a preposition with the article. */
const PREFIXED_WORD = /(?:^| )(?:וְ|וּ|[הבל]\u05B7\u05BC?[א-ת][\u05B0-\u05BB]?\u05BC)/;

function getEntry(id: string): LexiconEntry {
  const entry = lexicon.find((candidate) => candidate.id === id);
  if (entry === undefined) throw new Error(`No lexicon entry has id "${id}"`);
  return entry;
}

function getEntryUnits(id: string): string[] {
  return getUnits(getEntry(id).phonemes);
}

function countSyllables(units: string[]): number {
  return units.filter((unit) => getVowel(unit) !== null).length;
}

/** Counts the keys that at least `minimumSize` of the station's words share. Null is no key. */
function countGroups(
  station: StationFile,
  getKey: (entry: LexiconEntry) => string | null,
  minimumSize: number,
): number {
  const keys = station.itemIds.map((id) => getKey(getEntry(id))).filter((key) => key !== null);
  return [...new Set(keys)].filter(
    (key) => keys.filter((other) => other === key).length >= minimumSize,
  ).length;
}

function getRhymeKey({ phonemes, flags }: LexiconEntry): string | null {
  return flags?.hasVariableStress ? null : getRhymeGroup(phonemes);
}

function getOpeningKey({ word, phonemes }: LexiconEntry): string | null {
  const unit = getOpeningUnit(phonemes);
  return getVowel(unit) === null ? null : unit + getOpeningLetter(word, unit);
}

function getClosingKey({ phonemes }: LexiconEntry): string | null {
  const unit = getClosingUnit(phonemes);
  return getVowel(unit) === null ? unit : null;
}

test('there are at least 14 stations, numbered from 0 without gaps', () => {
  expect(stations.length).toBeGreaterThanOrEqual(14);
  expect(stations.map(({ order }) => order)).toEqual([...stations.keys()]);
});

test('at least 8 stations have 3 or more deletion tasks', () => {
  const withDeletion = stations.filter(({ deletionTasks }) => deletionTasks.length >= 3);

  expect(withDeletion.length).toBeGreaterThanOrEqual(8);
});

test('at least 2 stations have no deletion exercise', () => {
  expect(stations.filter(({ hasDeletion }) => !hasDeletion).length).toBeGreaterThanOrEqual(2);
});

describe.each(stations)('station $id', (station) => {
  const levelOneSentences = station.sentences.filter(({ level }) => level === 1);

  test('has at least 30 words', () => {
    expect(station.itemIds.length).toBeGreaterThanOrEqual(30);
  });

  test.each([
    { name: 'rhyme', getKey: getRhymeKey, minimumSize: 2, minimumCount: 7 },
    { name: 'opening', getKey: getOpeningKey, minimumSize: 2, minimumCount: 7 },
    { name: 'opening', getKey: getOpeningKey, minimumSize: 3, minimumCount: 3 },
    { name: 'closing', getKey: getClosingKey, minimumSize: 2, minimumCount: 6 },
    { name: 'closing', getKey: getClosingKey, minimumSize: 3, minimumCount: 3 },
  ])(
    'has at least $minimumCount $name groups of $minimumSize or more words',
    ({ getKey, minimumSize, minimumCount }) => {
      expect(countGroups(station, getKey, minimumSize)).toBeGreaterThanOrEqual(minimumCount);
    },
  );

  test('has at least 12 sentences', () => {
    expect(station.sentences.length).toBeGreaterThanOrEqual(12);
  });

  test.each([
    { level: 1, wordCounts: [2, 3, 4] },
    { level: 2, wordCounts: [2, 3, 4, 5] },
    { level: 3, wordCounts: [3, 4, 5, 6] },
  ])('has five sentences for level $level that cover $wordCounts', ({ level, wordCounts }) => {
    const availableCounts = station.sentences
      .filter((sentence) => sentence.level <= level && wordCounts.includes(sentence.wordCount))
      .map(({ wordCount }) => wordCount);

    expect(availableCounts.length).toBeGreaterThanOrEqual(5);
    expect(new Set(availableCounts)).toEqual(new Set(wordCounts));
  });

  test('has no article, conjunction or את in a level 1 sentence', () => {
    const invalidSentences = levelOneSentences.filter(
      ({ text }) =>
        PREFIXED_WORD.test(normalizeHebrew(text)) || stripPoints(text).split(' ').includes('את'),
    );

    expect(invalidSentences).toEqual([]);
  });

  test('has no sentence whose syllable count equals its word count', () => {
    const countableBySyllables = station.sentences.filter(
      ({ phonemes, wordCount }) =>
        countSyllables(phonemes.split(' ').flatMap(getUnits)) === wordCount,
    );

    expect(countableBySyllables).toEqual([]);
  });
});

describe.each(stations.flatMap(({ deletionTasks }) => deletionTasks))(
  'deletion task $id',
  (task) => {
    const sourceUnits = getEntryUnits(task.sourceItemId);
    const answerUnits = getEntryUnits(task.answerItemId);
    const syllableUnits = getUnits(task.syllablePhonemes);
    const [headUnits, tailUnits] =
      task.side === 'head' ? [syllableUnits, answerUnits] : [answerUnits, syllableUnits];

    test('has an answer that is the source without the dropped part', () => {
      expect([...headUnits, ...tailUnits]).toEqual(sourceUnits);
    });

    test('drops exactly one whole syllable', () => {
      expect(countSyllables(syllableUnits)).toBe(1);
      expect(countSyllables(tailUnits.slice(0, 1))).toBe(1);
    });

    test('has a source that is not reduplicated', () => {
      expect(syllableUnits).not.toEqual(answerUnits);
    });

    test('has no distractor that is a part of the source', () => {
      const sourceParts = task.distractorItemIds.filter((id) =>
        `.${sourceUnits.join('.')}.`.includes(`.${getEntryUnits(id).join('.')}.`),
      );

      expect(sourceParts).toEqual([]);
    });
  },
);
