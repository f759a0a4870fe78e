import { shuffle, shuffleWeighted } from '../random';
import { getDrawWeight, type BuildContext } from './buildContext';
import { groupBy, sortBy } from '../collections';
import { createDistractorSlot } from './distractorSlots';
import { fillSlots, type Slot } from './fillSlots';
import { getWordPenalty, LEVEL_PREFERENCES } from './levelPreferences';
import { createOptionArranger } from './optionOrder';
import type { BlendRound } from './round';
import { areDistinguishable, areDuplicates, countDistinctWords, type Word } from './word';

export const MIN_CHOICE_DISTRACTOR_COUNT = 2;

/** The unit that the first and the second close distractor share with the answer. */
const SHARED_EDGES = ['opening', 'closing'] as const;

function createSlots(answer: Word, context: BuildContext): Slot<Word>[] {
  return LEVEL_PREFERENCES[context.level].choiceDistractors.map((similarity, index) => {
    const slot = createDistractorSlot(similarity, [answer], (word) => word.lastVowel);
    const edge = SHARED_EDGES[index];
    if (similarity !== 'close' || !edge) return slot;
    return (word, chosen) =>
      word[edge].symbol === answer[edge].symbol ? 0 : 1 + slot(word, chosen);
  });
}

/** Returns the possible answers, first those for which the level's preferences can be met. */
function rankAnswers(words: Word[], context: BuildContext): Word[] {
  const { level, random } = context;
  const edges = LEVEL_PREFERENCES[level].choiceDistractors.includes('close') ? SHARED_EDGES : [];
  const wordsWithSharedEdge = edges.map((edge) => {
    const groups = [...groupBy(words, (word) => word[edge].symbol).values()];
    return new Set(groups.filter((group) => group.length > 1).flat());
  });
  const getPenalty = (word: Word): number =>
    2 * getWordPenalty(word, level) + Number(!wordsWithSharedEdge.every((set) => set.has(word)));

  const answers = words.filter((word) => word.item.segmentedAudioUri !== null);
  const shuffled = shuffleWeighted(answers, (word) => getDrawWeight(word.item.id, context), random);
  return sortBy(shuffled, getPenalty);
}

function findDistractors(answer: Word, words: Word[], context: BuildContext): Word[] | null {
  return fillSlots({
    candidates: shuffle(words, context.random),
    fixed: [answer],
    slots: createSlots(answer, context),
    minCount: MIN_CHOICE_DISTRACTOR_COUNT,
    areCompatible:
      context.exclusions === 'none'
        ? (first, second) => !areDuplicates(first, second)
        : areDistinguishable,
  });
}

export function buildBlendRounds(words: Word[], context: BuildContext): BlendRound[] {
  if (countDistinctWords(words) <= MIN_CHOICE_DISTRACTOR_COUNT) return [];

  const arrangeOptions = createOptionArranger(context.random);
  const usedSpellings = new Set<string>();
  const rounds: BlendRound[] = [];
  for (const answer of rankAnswers(words, context)) {
    if (rounds.length === context.roundLimit) break;
    if (usedSpellings.has(answer.spelling)) continue;
    const distractors = findDistractors(answer, words, context);
    if (!distractors) continue;

    usedSpellings.add(answer.spelling);
    const options = arrangeOptions([answer], distractors).map((word) => word.item);
    rounds.push({
      id: `blend:${answer.item.id}`,
      exerciseType: 'blend',
      mode: 'choice',
      payload: { answer: answer.item, options },
    });
  }
  return shuffle(rounds, context.random);
}
