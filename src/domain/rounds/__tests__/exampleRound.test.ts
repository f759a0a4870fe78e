import { getBuiltInContents } from '@/data/builtInStations';
import { buildItems } from '@test/builders/items';
import { buildStationContent, requireBuiltInContent } from '@test/builders/stations';
import { listAnswers, listOptions } from '@test/property/roundInspection';

import { createSeededRandom } from '../../random';
import { buildRounds } from '../buildRounds';
import { buildExampleRound } from '../exampleRound';
import { buildPracticeRounds } from '../practiceRounds';
import type { Round, RoundOptions } from '../round';
import { getTargetSound } from '../roundTargets';

const BUILT_IN_CONTENTS = getBuiltInContents();
const jungle = requireBuiltInContent('jungle');

function createOptions(): RoundOptions {
  return { level: 3, random: createSeededRandom(1) };
}

function requireExample(contents: typeof BUILT_IN_CONTENTS, rounds: Round[]): Round {
  const example = buildExampleRound(contents, rounds, createOptions());
  if (!example) throw new Error(`No example for the rounds ${rounds.map(({ id }) => id)}`);
  return example;
}

test('the example comes from the first station when it has spare words', () => {
  const example = requireExample(
    [jungle, ...BUILT_IN_CONTENTS],
    buildRounds(jungle, 'blend', createOptions()),
  );
  expect(listAnswers(example)[0]?.stationId).toBe('jungle');
});

test('the example is a level 1 round at any level', () => {
  expect(
    listOptions(requireExample([jungle], buildRounds(jungle, 'blend', createOptions()))),
  ).toHaveLength(3);
});

test('the example comes from a later station when the rounds use every word of the first', () => {
  const custom = buildStationContent();
  const example = requireExample([custom, jungle], buildRounds(custom, 'segment', createOptions()));
  expect(listAnswers(example)[0]?.stationId).toBe('jungle');
});

test('there is no example when every word is an answer', () => {
  const custom = buildStationContent();
  const rounds = buildRounds(custom, 'rhyme', createOptions());
  expect(buildExampleRound([custom], rounds, createOptions())).toBeNull();
});

test('there is no example of an empty exercise', () => {
  expect(buildExampleRound([jungle], [], createOptions())).toBeNull();
});

test('the example of consonant-only pairs is a pair with a bare consonant', () => {
  const plan = { exerciseType: 'opening', consonant: 'b', isConsonantOnly: true } as const;
  const example = requireExample(
    BUILT_IN_CONTENTS,
    buildPracticeRounds(BUILT_IN_CONTENTS, plan, createOptions()),
  );
  expect(`${example.mode} ${getTargetSound(example)}`).toMatch(/^pairs [^aeiou]+$/);
});

test('the example of words that close on a vowel closes on a unit too', () => {
  const custom = buildStationContent(
    buildItems(['ra', 'ra', 'ti', 'ti'].map((closingUnit) => ({ closingUnit }))),
  );
  const example = requireExample(
    [custom, ...BUILT_IN_CONTENTS],
    buildRounds(custom, 'closing', createOptions()),
  );
  expect(getTargetSound(example)).toMatch(/[aeiou]$/);
});
