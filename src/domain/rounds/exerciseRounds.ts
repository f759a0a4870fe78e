import { buildBasketRounds } from './basketRounds';
import { buildBlendRounds } from './blendRounds';
import { drawReviewConsonants, type BuildContext } from './buildContext';
import { groupBy } from '../collections';
import { buildSegmentRounds, buildWordCountRounds } from './countRounds';
import { buildDeletionRounds, getDeletions, type Deletion } from './deletionRounds';
import { getRhymeRule, getSoundRule, type SoundRule } from './matchRules';
import { buildPairRounds } from './pairRounds';
import type { Round } from './round';
import { toWord, type Word } from './word';
import type { ExerciseType } from '../schemas/exercise';
import type { Sentence, StationContent } from '../schemas/station';

/** The data that rounds are drawn from. An exercise calls only the getter that it needs. */
export interface RoundSource {
  getWords: () => Word[];
  getSentences: () => Sentence[];
  getDeletions: () => Deletion[];
}

export function createStationSource(content: StationContent): RoundSource {
  return {
    getWords: () => content.items.map(toWord),
    getSentences: () => content.sentences,
    getDeletions: () => getDeletions(content),
  };
}

/** Returns basket rounds followed by pairs rounds, or only pairs without data for baskets. */
export function buildSoundRounds(words: Word[], rule: SoundRule, context: BuildContext): Round[] {
  const reviewConsonants = drawReviewConsonants(context);
  const basketRounds = buildBasketRounds(words, rule, context, reviewConsonants);
  const roundLimit = context.roundLimit - basketRounds.length;
  if (roundLimit <= 0) return basketRounds.slice(0, context.roundLimit);

  const usedWords = words.filter(({ item }) =>
    basketRounds.some((round) => round.payload.item === item),
  );
  const pairOptions = { usedWords, reviewConsonants };
  return [
    ...basketRounds,
    ...buildPairRounds(words, rule, { ...context, roundLimit }, pairOptions),
  ];
}

function buildRhymeRounds(words: Word[], context: BuildContext): Round[] {
  const rule = getRhymeRule(context.exclusions);
  const groups = [...groupBy(words, rule.getKey).values()];
  const hasTwoGroups = groups.filter((group) => group.length > 1).length > 1;
  return hasTwoGroups ? buildPairRounds(words, rule, context) : [];
}

/**
 * Returns up to `context.roundLimit` rounds. Whether two rounds are possible depends on `source`
 * and `context.exclusions` only, not on the level, the review weights or the random source.
 */
export function buildExerciseRounds(
  source: RoundSource,
  exerciseType: ExerciseType,
  context: BuildContext,
): Round[] {
  switch (exerciseType) {
    case 'wordCount':
      return buildWordCountRounds(source.getSentences(), context);
    case 'rhyme':
      return buildRhymeRounds(source.getWords(), context);
    case 'opening':
    case 'closing':
      return buildSoundRounds(
        source.getWords(),
        getSoundRule(exerciseType, context.exclusions),
        context,
      );
    case 'segment':
      return buildSegmentRounds(source.getWords(), context);
    case 'blend':
      return buildBlendRounds(source.getWords(), context);
    case 'deletion':
      return buildDeletionRounds(source.getDeletions(), context);
  }
}
