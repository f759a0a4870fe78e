import { createSeededRandom } from '@/domain/random';
import { buildRounds } from '@/domain/rounds/buildRounds';
import { buildExampleRound } from '@/domain/rounds/exampleRound';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import { EXERCISE_TYPES } from '@/domain/schemas/exercise';

import { CONTENTS, SAMPLES, type Sample } from './builtInSamples';
import { getSound, isUsableForSound, stripVowel } from './phonologyOracle';
import {
  CORE_EXERCISE_TYPES,
  getFraction,
  getTargetKey,
  listAnswers,
  listSeeds,
} from './roundInspection';
import { listViolations } from './roundViolations';

const random = createSeededRandom(2);

function listFailingSamples(samples: Sample[], isValid: (sample: Sample) => boolean): string[] {
  return samples
    .filter((sample) => !isValid(sample))
    .map(({ exerciseType, level }) => `${exerciseType} at level ${level}`);
}

describe.each(CONTENTS)('station $station.id', (content) => {
  const samples = SAMPLES.filter((sample) => sample.content === content);
  const coreSamples = samples.filter((sample) => sample.exerciseType !== 'deletion');

  test('gives five rounds of each core exercise at every level', () => {
    const hasFiveRounds = ({ replays }: Sample) => replays.every((rounds) => rounds.length === 5);
    expect(listFailingSamples(coreSamples, hasFiveRounds)).toEqual([]);
  });

  test('gives rounds that obey every rule', () => {
    const exercises = samples.flatMap((sample) => sample.replays);
    expect(exercises.flatMap((rounds) => listViolations(rounds))).toEqual([]);
  });

  test('plays three basket rounds and two pairs rounds of the opening and closing sound', () => {
    const sequences = samples
      .filter(({ exerciseType }) => exerciseType === 'opening' || exerciseType === 'closing')
      .flatMap(({ replays }) => replays.map((rounds) => rounds.map(({ mode }) => mode).join()));
    expect([...new Set(sequences)]).toEqual(['basket,basket,basket,pairs,pairs']);
  });

  test('varies the targets between replays', () => {
    const isVaried = ({ replays }: Sample) => new Set(replays.flat().map(getTargetKey)).size > 5;
    expect(listFailingSamples(coreSamples, isVaried)).toEqual([]);
  });

  test('plans the core exercises, and deletion if the station has it', () => {
    expect(getExercisePlan(content)).toEqual(
      content.station.hasDeletion ? EXERCISE_TYPES : CORE_EXERCISE_TYPES,
    );
  });

  test('has a valid example of every exercise that reveals no answer', () => {
    const hasExample = ({ level, replays: [rounds = []] }: Sample): boolean => {
      const example = buildExampleRound([content, ...CONTENTS], rounds, { level, random });
      if (!example) return rounds.length === 0;
      const answerIds = rounds.flatMap(listAnswers).map((item) => item.id);
      return (
        listViolations([example]).length === 0 &&
        example.mode === rounds[0]?.mode &&
        !rounds.map(getTargetKey).includes(getTargetKey(example)) &&
        !listAnswers(example).some((item) => answerIds.includes(item.id))
      );
    };
    expect(listFailingSamples(samples, hasExample)).toEqual([]);
  });

  test.each(['opening', 'closing'] as const)('reviews each missed %s consonant', (kind) => {
    const sounds = content.items
      .filter((item) => isUsableForSound(item, kind))
      .map((item) => stripVowel(getSound(item, kind)));
    const isRarelyReviewed = (consonant: string): boolean => {
      const reviewWeights = { byTargetId: {}, byConsonant: { [consonant]: 1 } };
      const isReviewed = (): boolean =>
        buildRounds(content, kind, { level: 2, random, reviewWeights })
          .flatMap(listAnswers)
          .some((item) => stripVowel(getSound(item, kind)) === consonant);
      return getFraction(listSeeds(12), isReviewed) < 0.5;
    };
    expect([...new Set(sounds)].filter(isRarelyReviewed)).toEqual([]);
  });
});
