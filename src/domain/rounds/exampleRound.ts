import { buildBasketRounds } from './basketRounds';
import type { BuildContext } from './buildContext';
import { buildExerciseRounds, createStationSource, type RoundSource } from './exerciseRounds';
import { getRhymeRule, getSoundRule, OPENING_CONSONANT_RULE, type SoundRule } from './matchRules';
import { buildPairRounds } from './pairRounds';
import type { BasketRound, PairsRound, Round, RoundOptions, SoundExerciseType } from './round';
import { getAnswerItems, getTargetSound, isConsonantOnlyRound } from './roundTargets';
import { areDuplicates, toWord, type Word } from './word';
import { getVowel } from '../phonology/phonemes';
import type { StationContent } from '../schemas/station';

/** Returns the data of `content` without the sentences and words that answer one of `rounds`. */
function createSourceWithoutAnswers(content: StationContent, rounds: Round[]): RoundSource {
  const source = createStationSource(content);
  const answerWords = rounds.flatMap(getAnswerItems).map(toWord);
  const answerTexts = rounds.flatMap((round) =>
    round.exerciseType === 'wordCount' ? [round.payload.sentence.text] : [],
  );
  const isUnused = (word: Word): boolean =>
    !answerWords.some((answer) => areDuplicates(answer, word));

  return {
    getWords: () => source.getWords().filter(isUnused),
    getSentences: () => source.getSentences().filter(({ text }) => !answerTexts.includes(text)),
    getDeletions: () =>
      source
        .getDeletions()
        .filter((deletion) => [deletion.source, deletion.answer].every(isUnused)),
  };
}

/** Returns a rule whose sounds are units or bare consonants, like those of `rounds`. */
function getExampleRule(exerciseType: SoundExerciseType, rounds: Round[]): SoundRule {
  if (rounds.some(isConsonantOnlyRound)) return OPENING_CONSONANT_RULE;

  const rule = getSoundRule(exerciseType, 'custom');
  const firstSound = rounds.map(getTargetSound)[0] ?? '';
  const needsVowel = exerciseType === 'opening' || getVowel(firstSound) !== null;
  const isUsable = (word: Word): boolean =>
    rule.isUsable(word) && (word[exerciseType].vowel !== null) === needsVowel;
  return { ...rule, isUsable };
}

function buildDragRounds(
  words: Word[],
  model: PairsRound | BasketRound,
  rounds: Round[],
  context: BuildContext,
): Round[] {
  if (model.mode === 'basket') {
    return buildBasketRounds(words, getExampleRule(model.exerciseType, rounds), context);
  }
  const rule =
    model.exerciseType === 'rhyme'
      ? getRhymeRule(context.exclusions)
      : getExampleRule(model.exerciseType, rounds);
  return buildPairRounds(words, rule, context).filter((round) => round.payload.pairs.length === 1);
}

/**
 * Returns a level 1 round with the exercise and mode of `rounds[0]` that reveals none of the
 * answers in `rounds`. It comes from the first of `contents` that has one; null if none has.
 */
export function buildExampleRound(
  contents: StationContent[],
  rounds: Round[],
  { random }: RoundOptions,
): Round | null {
  const [model] = rounds;
  if (!model) return null;

  const context: BuildContext = { level: 1, random, exclusions: 'custom', roundLimit: 1 };
  for (const content of contents) {
    const source = createSourceWithoutAnswers(content, rounds);
    const [example] =
      model.mode === 'choice'
        ? buildExerciseRounds(source, model.exerciseType, context)
        : buildDragRounds(source.getWords(), model, rounds, context);
    if (example) return example;
  }
  return null;
}
