import { getBuiltInContents } from '@/data/builtInStations';
import { CONSONANTS } from '@/domain/phonology/letters';
import { createSeededRandom } from '@/domain/random';
import { buildPracticeRounds, getPracticeConsonants } from '@/domain/rounds/practiceRounds';
import type { Round } from '@/domain/rounds/round';
import { EXERCISE_TYPES, LEVELS } from '@/domain/schemas/exercise';
import type { PracticePlan } from '@/domain/schemas/practice';

import { getSound, stripVowel } from './phonologyOracle';
import { listAnswers, listSeeds } from './roundInspection';
import { listViolations } from './roundViolations';

const CONTENTS = getBuiltInContents();

function buildReplays(plan: PracticePlan, seedCount: number): Round[][] {
  return LEVELS.flatMap((level) =>
    listSeeds(seedCount).map((seed) =>
      buildPracticeRounds(CONTENTS, plan, { level, random: createSeededRandom(seed) }),
    ),
  );
}

describe.each([
  ...EXERCISE_TYPES.map((exerciseType) => ({ exerciseType, isConsonantOnly: false })),
  { exerciseType: 'opening', isConsonantOnly: true } as const,
])('practice of $exerciseType (isConsonantOnly=$isConsonantOnly)', (choice) => {
  const replays = buildReplays({ ...choice, consonant: null }, 15);

  test('gives five rounds', () => {
    expect([...new Set(replays.map((rounds) => rounds.length))]).toEqual([5]);
  });

  test('obeys every rule', () => {
    expect(replays.flatMap((rounds) => listViolations(rounds, choice.isConsonantOnly))).toEqual([]);
  });

  test('draws on many stations', () => {
    const stationIds = replays.flat().flatMap((round) => {
      const sources = 'sentence' in round.payload ? [round.payload.sentence] : listAnswers(round);
      return sources.map(({ stationId }) => stationId);
    });
    expect(new Set(stationIds).size).toBeGreaterThanOrEqual(8);
  });
});

describe.each([
  { exerciseType: 'opening', isConsonantOnly: false },
  { exerciseType: 'opening', isConsonantOnly: true },
  { exerciseType: 'closing', isConsonantOnly: false },
] as const)(
  'practice of one $exerciseType consonant (isConsonantOnly=$isConsonantOnly)',
  (choice) => {
    const { exerciseType, isConsonantOnly } = choice;
    const samples = CONSONANTS.map((consonant) => ({
      consonant,
      replays: buildReplays({ ...choice, consonant }, 2),
    }));

    test('has rounds exactly for the offered consonants', () => {
      const offered = getPracticeConsonants(CONTENTS, exerciseType, isConsonantOnly);
      const mismatches = samples.filter(({ consonant, replays }) =>
        replays.some((rounds) => rounds.length >= 2 !== offered.includes(consonant)),
      );
      expect(mismatches.map(({ consonant }) => consonant)).toEqual([]);
    });

    test('targets that consonant in every round', () => {
      const otherTargets = samples.flatMap(({ consonant, replays }) =>
        replays
          .flat()
          .flatMap(listAnswers)
          .filter((item) => stripVowel(getSound(item, exerciseType)) !== consonant),
      );
      expect(otherTargets).toEqual([]);
    });

    test('obeys every rule', () => {
      const exercises = samples.flatMap(({ replays }) => replays);
      expect(exercises.flatMap((rounds) => listViolations(rounds, isConsonantOnly))).toEqual([]);
    });
  },
);
