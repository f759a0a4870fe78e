import { getConsonant } from '../phonology/phonemes';
import { shuffle, shuffleWeighted } from '../random';
import { getDrawWeight, type BuildContext } from './buildContext';
import { groupBy, sortBy } from '../collections';
import { getWordPenalty } from './levelPreferences';
import { areMatching, type MatchRule } from './matchRules';
import { createOptionArranger } from './optionOrder';
import { findPairDistractors, MIN_PICTURE_COUNT } from './pairDistractors';
import type { MatchingPair, PairsRound } from './round';
import { areDuplicates, countDistinctWords, type Word } from './word';

type WordPair = [Word, Word];

interface PairOptions {
  /** The targets of the basket rounds that precede these rounds. */
  usedWords?: Word[];
  reviewConsonants?: Set<string>;
  /** The words that may be targets; by default, all. Distractors are not restricted. */
  targets?: Word[];
}

// A repeated word is worse than a word outside the level, which is worse than a repeated sound.
const USED_WORD_PENALTY = 8;
const LEVEL_PENALTY = 2;
const USED_KEY_PENALTY = 1;
const REVIEW_PENALTY = -1;

function listPairs(words: Word[]): WordPair[] {
  return words.flatMap((first, index) =>
    words.slice(index + 1).map((second): WordPair => [first, second]),
  );
}

/** Returns pairs of which no two share a word, the most suitable first. */
function rankDisjointPairs(
  groups: Map<string, Word[]>,
  rule: MatchRule,
  context: BuildContext,
  { usedWords = [], reviewConsonants }: PairOptions,
): WordPair[] {
  const { level, random, roundLimit } = context;
  const getWeight = (word: Word): number => getDrawWeight(word.item.id, context);
  const getPenalty = (word: Word): number =>
    (usedWords.includes(word) ? USED_WORD_PENALTY : 0) +
    LEVEL_PENALTY * getWordPenalty(word, level);

  const candidates: { pair: WordPair; penalty: number }[] = [];
  groups.forEach((group, key) => {
    const words = sortBy(shuffleWeighted(group, getWeight, random), getPenalty);
    const isKeyUsed = usedWords.some((word) => rule.getKey(word) === key);
    for (let index = 0; index < roundLimit; index++) {
      const first = words[2 * index];
      const second = words[2 * index + 1];
      if (!first || !second) break;
      const wordPenalty = getPenalty(first) + getPenalty(second);
      const isReviewed =
        index === 0 && wordPenalty < USED_WORD_PENALTY && reviewConsonants?.has(getConsonant(key));
      const keyPenalty = index > 0 || isKeyUsed ? USED_KEY_PENALTY : 0;
      const penalty = isReviewed ? REVIEW_PENALTY : wordPenalty + keyPenalty;
      candidates.push({ pair: [first, second], penalty });
    }
  });

  const shuffled = shuffleWeighted(
    candidates,
    ({ pair }) => Math.max(...pair.map(getWeight)),
    random,
  );
  return sortBy(shuffled, ({ penalty }) => penalty).map(({ pair }) => pair);
}

function toMatchingPair([first, second]: WordPair, rule: MatchRule): MatchingPair {
  const sound = rule.exerciseType === 'rhyme' ? null : rule.getKey(first);
  return { itemIds: [first.item.id, second.item.id], sound };
}

function createRound(target: WordPair, options: Word[], rule: MatchRule): PairsRound {
  const otherPairs = listPairs(options).filter(
    (pair) => areMatching(rule, ...pair) && !pair.every((word) => target.includes(word)),
  );
  const targetPair = toMatchingPair(target, rule);
  return {
    id: [rule.exerciseType, ...targetPair.itemIds].join(':'),
    exerciseType: rule.exerciseType,
    mode: 'pairs',
    payload: {
      items: options.map((word) => word.item),
      pairs: [targetPair, ...otherPairs.map((pair) => toMatchingPair(pair, rule))],
    },
  };
}

export function buildPairRounds(
  allWords: Word[],
  rule: MatchRule,
  context: BuildContext,
  options: PairOptions = {},
): PairsRound[] {
  const { random, roundLimit } = context;
  const words = allWords.filter(rule.isUsable);
  if (countDistinctWords(words) < MIN_PICTURE_COUNT) return [];

  const groups = groupBy(options.targets?.filter(rule.isUsable) ?? words, rule.getKey);
  const arrangeOptions = createOptionArranger(random);
  const roundsByTarget = new Map<string, PairsRound>();

  const addRounds = (pairs: WordPair[]): void => {
    for (const pair of pairs) {
      if (roundsByTarget.size === roundLimit) return;
      const targetKey = [pair[0].spelling, pair[1].spelling].sort().join(':');
      if (roundsByTarget.has(targetKey) || areDuplicates(...pair)) continue;
      const distractors = findPairDistractors(pair, shuffle(words, random), rule, context);
      if (!distractors) continue;
      roundsByTarget.set(targetKey, createRound(pair, arrangeOptions(pair, distractors), rule));
    }
  };

  addRounds(rankDisjointPairs(groups, rule, context, options));
  if (roundsByTarget.size < roundLimit) {
    // A word for which no distractors exist is dropped once, instead of once per pair.
    const hasDistractors = (word: Word): boolean =>
      findPairDistractors([word], words, rule, context) !== null;
    const overlappingPairs = [...groups.values()]
      .filter((group) => group.length > 2)
      .flatMap((group) => listPairs(group.filter(hasDistractors)));
    addRounds(shuffle(overlappingPairs, random));
  }
  return shuffle([...roundsByTarget.values()], random);
}
