import type { BuildContext } from './buildContext';
import { createDistractorSlot } from './distractorSlots';
import { fillSlots, type Slot } from './fillSlots';
import { LEVEL_PREFERENCES } from './levelPreferences';
import { areMatching, areMismatching, type MatchRule } from './matchRules';
import { areDuplicates, type Word } from './word';

export const MIN_PICTURE_COUNT = 4;
const MIN_DISTRACTOR_COUNT = MIN_PICTURE_COUNT - 2;

/**
 * Returns the other pictures of a pairs round whose target pair holds `targets`, or null if
 * `words` cannot bring the round to four pictures. In order of preference, they are words that
 * match nothing, a second pair, or, without exclusions, any words. Earlier words win ties.
 */
export function findPairDistractors(
  targets: Word[],
  words: Word[],
  rule: MatchRule,
  context: BuildContext,
): Word[] | null {
  const search = {
    candidates: words,
    fixed: targets,
    minCount: MIN_DISTRACTOR_COUNT,
  };
  const isMismatch = (first: Word, second: Word): boolean =>
    areMismatching(rule, first, second) && !areDuplicates(first, second);

  const unmatchedWords = fillSlots({
    ...search,
    slots: LEVEL_PREFERENCES[context.level].pairDistractors.map((similarity) =>
      createDistractorSlot(similarity, targets, rule.getVowel),
    ),
    areCompatible: isMismatch,
  });
  if (unmatchedWords) return unmatchedWords;

  const fallbackPenalty = context.exclusions === 'none' ? 1 : Infinity;
  const secondPairSlot: Slot<Word> = (word, chosen) => {
    const fitsSecondPair =
      targets.every((target) => isMismatch(target, word)) &&
      chosen.every((partner) => areMatching(rule, partner, word));
    return fitsSecondPair ? 0 : fallbackPenalty;
  };
  return fillSlots({
    ...search,
    slots: [secondPairSlot, secondPairSlot],
    areCompatible: (first, second) => !areDuplicates(first, second),
  });
}
