import { getBuiltInContents } from '@/data/builtInStations';
import { buildItems } from '@test/builders/items';
import { buildStationContent } from '@test/builders/stations';

import { createSeededRandom } from '../../random';
import type { PracticePlan } from '../../schemas/practice';
import type { StationContent } from '../../schemas/station';
import { buildPracticeRounds, getPracticeConsonants } from '../practiceRounds';
import type { Round } from '../round';
import { getTargetSound } from '../roundTargets';

const BUILT_IN_CONTENTS = getBuiltInContents();

function buildPractice(contents: StationContent[], plan: Partial<PracticePlan>): Round[] {
  return buildPracticeRounds(
    contents,
    { exerciseType: 'opening', consonant: null, isConsonantOnly: false, ...plan },
    { level: 1, random: createSeededRandom(1) },
  );
}

describe('consonant-only practice', () => {
  const items = buildItems(['ba', 'bu', 'bi', 'sa', 'ko'].map((openingUnit) => ({ openingUnit })));

  test('pairs words whose vowels differ', () => {
    const rounds = buildPractice([buildStationContent(items)], { isConsonantOnly: true });
    expect(rounds.map(getTargetSound)).toEqual(['b', 'b', 'b']);
  });

  test('labels its baskets without a vowel sign', () => {
    const [round] = buildPractice(BUILT_IN_CONTENTS, { isConsonantOnly: true });
    const labels = round?.mode === 'basket' ? round.payload.baskets.map(({ label }) => label) : [];
    expect(labels.join(' ')).toMatch(/^[א-ת][\u05BC\u05C1\u05C2׳]? [א-ת][\u05BC\u05C1\u05C2׳]?$/);
  });

  test('does not offer the onset of א and ע', () => {
    expect(getPracticeConsonants(BUILT_IN_CONTENTS, 'opening', true)).not.toContain('?');
  });
});

test('practice of one consonant plays pairs, since its basket would always be the answer', () => {
  const rounds = buildPractice(BUILT_IN_CONTENTS, { exerciseType: 'closing', consonant: 'n' });
  expect(rounds.map(({ mode }) => mode)).toEqual(Array(5).fill('pairs'));
});

test('a word that two stations hold is practised once', () => {
  const contents = [buildStationContent(), buildStationContent(undefined, { id: 'custom-2' })];
  expect(buildPractice(contents, { exerciseType: 'segment' })).toHaveLength(4);
});

test('equal rhyme tags of two custom stations are no rhyme', () => {
  const contents = ['first', 'second'].map((id) => {
    const items = buildItems([
      { id: `${id}-1`, rhymeGroup: 'א', closingUnit: 'n' },
      { id: `${id}-2`, rhymeGroup: 'ב', closingUnit: 's' },
    ]);
    return buildStationContent(items, { id });
  });
  expect(buildPractice(contents, { exerciseType: 'rhyme' })).toEqual([]);
});

test('practice never drops the exclusions for custom words', () => {
  const items = buildItems(['ba', 'ba', 'bu', 'bu'].map((openingUnit) => ({ openingUnit })));
  expect(buildPractice([buildStationContent(items)], {})).toEqual([]);
});

test('an exercise without a target sound offers no consonants', () => {
  expect(getPracticeConsonants(BUILT_IN_CONTENTS, 'rhyme', false)).toEqual([]);
});
