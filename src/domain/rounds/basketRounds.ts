import type { Sound } from '../phonology/contrast';
import { formatSound, formatSoundWithLetter } from '../phonology/letters';
import { shuffle, shuffleWeighted } from '../random';
import { getDrawWeight, type BuildContext } from './buildContext';
import { groupBy, sortBy } from '../collections';
import { fillSlots, type Slot } from './fillSlots';
import { getWordPenalty, LEVEL_PREFERENCES } from './levelPreferences';
import { areMismatching, type SoundRule } from './matchRules';
import type { Basket, BasketRound } from './round';
import { removeDuplicates, toSound, type Word } from './word';
import { getUnitAudioUri } from '../schemas/mediaUri';

const BASKET_ROUND_COUNT = 3;
const MIN_BASKET_COUNT = 2;
const MIN_GROUP_SIZE = 2;

/** The words that one basket can take, the most suitable first. */
interface WordGroup {
  words: [Word, ...Word[]];
  sound: Sound;
  isReviewed: boolean;
}

function getWordGroups(
  words: Word[],
  rule: SoundRule,
  context: BuildContext,
  reviewConsonants: Set<string>,
): WordGroup[] {
  const { exclusions, level, random } = context;
  const getWeight = (word: Word): number => getDrawWeight(word.item.id, context);
  const getGroupKey = (word: Word): string =>
    rule.getKey(word) + (exclusions === 'none' ? '' : rule.getLetter(word));

  // Baskets keep the pictures sorted into them, so duplicates would meet across rounds.
  const usableWords = removeDuplicates(words).filter(rule.isUsable);
  const groups = [...groupBy(usableWords, getGroupKey).values()].flatMap((group): WordGroup[] => {
    const shuffled = shuffleWeighted(group, getWeight, random);
    const [first, ...others] = sortBy(shuffled, (word) => getWordPenalty(word, level));
    if (!first) return [];
    const sound = toSound(rule.getKey(first));
    return [
      { words: [first, ...others], sound, isReviewed: reviewConsonants.has(sound.consonant) },
    ];
  });
  return shuffleWeighted(groups, (group) => getWeight(group.words[0]), random);
}

/** Returns every way to assign a basket index to each round. */
function listSequences(basketCount: number): number[][] {
  return Array.from({ length: basketCount ** BASKET_ROUND_COUNT }, (_, sequenceIndex) =>
    Array.from(
      { length: BASKET_ROUND_COUNT },
      (__, roundIndex) => Math.floor(sequenceIndex / basketCount ** roundIndex) % basketCount,
    ),
  );
}

/** Returns the slot of a basket that is the answer in `targetCount` rounds. */
function createBasketSlot(targetCount: number, { level }: BuildContext): Slot<WordGroup> {
  return (group, chosen) => {
    if (group.words.length < targetCount) return Infinity;
    if (group.isReviewed && targetCount > 0) return 0;

    const targets = group.words.slice(0, targetCount);
    const wordPenalty = targets.reduce((sum, word) => sum + getWordPenalty(word, level), 0);
    const similarity = LEVEL_PREFERENCES[level].otherBaskets[chosen.length - 1];
    const sharesVowel = chosen.some(({ sound }) => sound.vowel === group.sound.vowel);
    const isSimilarityMet = !similarity || sharesVowel === (similarity !== 'unrelated');
    return 1 + 2 * wordPenalty + Number(!isSimilarityMet);
  };
}

function createBasket({ words, sound }: WordGroup, rule: SoundRule): Basket {
  const letter = rule.getLetter(words[0]);
  const isLetterShared = words.every((word) => rule.getLetter(word) === letter);
  return {
    sound: sound.symbol,
    label: isLetterShared ? formatSoundWithLetter(sound.symbol, letter) : formatSound(sound.symbol),
    audioUri: getUnitAudioUri(sound.symbol),
  };
}

/** Returns the rounds whose answers follow `sequence`, an index into `groups` per round. */
function createRounds(groups: WordGroup[], sequence: number[], rule: SoundRule): BasketRound[] {
  const baskets = groups.map((group) => createBasket(group, rule));
  const remainingWords = groups.map((group) => [...group.words]);
  return sequence.flatMap((basketIndex) => {
    const word = remainingWords[basketIndex]?.shift();
    if (!word) return [];
    return {
      id: `${rule.exerciseType}:${word.item.id}`,
      exerciseType: rule.exerciseType,
      mode: 'basket',
      payload: { item: word.item, sound: rule.getKey(word), baskets },
    };
  });
}

/**
 * Returns three rounds with the same baskets, or none unless two contrasted sounds have two words
 * each. The answers are drawn first and the sounds are fitted to them, so that the pictures
 * already in the baskets are no clue to the next answer.
 */
export function buildBasketRounds(
  words: Word[],
  rule: SoundRule,
  context: BuildContext,
  reviewConsonants = new Set<string>(),
): BasketRound[] {
  const areCompatible = (first: WordGroup, second: WordGroup): boolean =>
    areMismatching(rule, first.words[0], second.words[0]);
  const groups = getWordGroups(words, rule, context, reviewConsonants);
  const fullGroups = groups.filter((group) => group.words.length >= MIN_GROUP_SIZE);
  if (!fullGroups.some((first) => fullGroups.some((second) => areCompatible(first, second)))) {
    return [];
  }

  const candidates = groups.filter((group) => group.isReviewed || fullGroups.includes(group));
  const maxBasketCount = 1 + LEVEL_PREFERENCES[context.level].otherBaskets.length;
  for (let basketCount = maxBasketCount; basketCount >= MIN_BASKET_COUNT; basketCount--) {
    const basketIndexes = Array.from({ length: basketCount }, (_, index) => index);
    for (const sequence of shuffle(listSequences(basketCount), context.random)) {
      const countTargets = (basketIndex: number): number =>
        sequence.filter((index) => index === basketIndex).length;
      // The basket that needs the most words chooses first.
      const fillOrder = sortBy(
        shuffle(basketIndexes, context.random),
        (index) => -countTargets(index),
      );
      const slots = fillOrder.map((index) => createBasketSlot(countTargets(index), context));
      const chosen = fillSlots({
        candidates,
        fixed: [],
        slots,
        minCount: basketCount,
        areCompatible,
      });
      if (!chosen) continue;
      const basketGroups = sortBy(chosen, (group) => fillOrder[chosen.indexOf(group)] ?? 0);
      return createRounds(basketGroups, sequence, rule);
    }
  }
  return [];
}
