import { createSeededRandom } from '../random';
import type { BuildContext } from './buildContext';
import { groupBy, uniqueBy } from '../collections';
import { getDeletions } from './deletionRounds';
import { buildExerciseRounds, buildSoundRounds, type RoundSource } from './exerciseRounds';
import { getSoundRule, OPENING_CONSONANT_RULE, type SoundRule } from './matchRules';
import { buildPairRounds } from './pairRounds';
import type { Round, RoundOptions } from './round';
import { toWord, type Word } from './word';
import { CONSONANTS } from '../phonology/letters';
import { getConsonant } from '../phonology/phonemes';
import { MIN_ROUND_COUNT, ROUNDS_PER_EXERCISE, type ExerciseType } from '../schemas/exercise';
import type { PracticePlan } from '../schemas/practice';
import type { StationContent } from '../schemas/station';

/** An adult's rhyme tag has a meaning only within its station. */
function scopeRhymeGroup(word: Word): Word {
  if (word.rhymeGroup === null) return word;
  return { ...word, rhymeGroup: `${word.item.stationId}:${word.rhymeGroup}` };
}

/** Returns each word of `contents` once. The built-in item of a word replaces a custom one. */
function mergeWords(contents: StationContent[]): Word[] {
  const builtInItems = contents.flatMap(({ station, items }) => (station.builtIn ? items : []));
  const customItems = contents.flatMap(({ station, items }) => (station.builtIn ? [] : items));
  const builtInWords = uniqueBy(builtInItems, (item) => item.id).map(toWord);
  const customWords = customItems.map(toWord).map(scopeRhymeGroup);
  return uniqueBy(builtInWords.concat(customWords), (word) => word.spelling);
}

function createPracticeSource(contents: StationContent[]): RoundSource {
  return {
    getWords: () => mergeWords(contents),
    getSentences: () => contents.flatMap((content) => content.sentences),
    getDeletions: () => contents.flatMap(getDeletions),
  };
}

/** Returns null unless `exerciseType` is opening or closing. */
function getPracticeRule(exerciseType: ExerciseType, isConsonantOnly: boolean): SoundRule | null {
  if (exerciseType !== 'opening' && exerciseType !== 'closing') return null;
  if (exerciseType === 'opening' && isConsonantOnly) return OPENING_CONSONANT_RULE;
  return getSoundRule(exerciseType, 'builtIn');
}

function groupByConsonant(words: Word[], rule: SoundRule): Map<string, Word[]> {
  return groupBy(words, (word) => getConsonant(rule.getKey(word)));
}

function buildPlanRounds(source: RoundSource, plan: PracticePlan, context: BuildContext): Round[] {
  const rule = getPracticeRule(plan.exerciseType, plan.isConsonantOnly);
  if (!rule) return buildExerciseRounds(source, plan.exerciseType, context);

  const words = source.getWords();
  if (plan.consonant === null) return buildSoundRounds(words, rule, context);
  // With one consonant, the same basket would be the answer in every round, so all are pairs.
  const targets = groupByConsonant(words, rule).get(plan.consonant) ?? [];
  return buildPairRounds(words, rule, context, { targets });
}

/** Returns the rounds of a focused practice over `contents`, or none if fewer than two exist. */
export function buildPracticeRounds(
  contents: StationContent[],
  plan: PracticePlan,
  options: RoundOptions,
): Round[] {
  const rounds = buildPlanRounds(createPracticeSource(contents), plan, {
    ...options,
    exclusions: 'builtIn',
    roundLimit: ROUNDS_PER_EXERCISE,
  });
  return rounds.length >= MIN_ROUND_COUNT ? rounds : [];
}

/** Returns, in alphabetical order, the consonants for which `buildPracticeRounds` has rounds. */
export function getPracticeConsonants(
  contents: StationContent[],
  exerciseType: ExerciseType,
  isConsonantOnly: boolean,
): string[] {
  const rule = getPracticeRule(exerciseType, isConsonantOnly);
  if (!rule) return [];

  const words = mergeWords(contents);
  const wordsByConsonant = groupByConsonant(words, rule);
  const context: BuildContext = {
    level: 1,
    random: createSeededRandom(0),
    exclusions: 'builtIn',
    roundLimit: MIN_ROUND_COUNT,
  };
  return CONSONANTS.filter((consonant) => {
    const targets = wordsByConsonant.get(consonant) ?? [];
    return buildPairRounds(words, rule, context, { targets }).length === MIN_ROUND_COUNT;
  });
}
