import type { BasketRound, PairsRound, Round } from '@/domain/rounds/round';
import type { Item } from '@/domain/schemas/station';

import {
  areNearHomophones,
  compareRhymes,
  compareSounds,
  getExpectedLabel,
  getSound,
  hasDisputedCount,
  isUsableForRhyme,
  isUsableForSound,
  listUnits,
  type SoundKind,
  type Verdict,
} from './phonologyOracle';
import {
  getTargetKey,
  hasRepeats,
  isListedPair,
  listAnswers,
  listCombinations,
  listOptions,
} from './roundInspection';

/** Maps the description of each violation to whether it occurs. */
type Checks = Record<string, boolean>;

function listFailedChecks(checks: Checks): string[] {
  return Object.keys(checks).filter((description) => checks[description]);
}

function checkPairs(round: PairsRound, kind: SoundKind): Checks {
  const { items, pairs } = round.payload;
  const isRhyme = round.exerciseType === 'rhyme';
  const compareItems = (first: Item, second: Item): Verdict =>
    isRhyme
      ? compareRhymes(first, second)
      : compareSounds(getSound(first, kind), getSound(second, kind));
  const combinations = listCombinations(items);
  return {
    'holds more than two pairs': pairs.length > 2,
    'uses an excluded word': !items.every((item) =>
      isRhyme ? isUsableForRhyme(item) : isUsableForSound(item, kind),
    ),
    'holds a near match': combinations.some((pair) => compareItems(...pair) === 'near'),
    'lists other pairs than those that match': combinations.some(
      (pair) => (compareItems(...pair) === 'match') !== isListedPair(round, ...pair),
    ),
    'names another sound': listAnswers(round).some(
      (item) => pairs[0].sound !== (isRhyme ? null : getSound(item, kind)),
    ),
  };
}

function checkBasket({ payload }: BasketRound, kind: SoundKind): Checks {
  const { item, sound, baskets } = payload;
  return {
    'uses an excluded word': !isUsableForSound(item, kind),
    'names another sound': sound !== getSound(item, kind),
    'has baskets that are not clearly different': listCombinations(baskets).some(
      ([first, second]) => compareSounds(first.sound, second.sound) !== 'different',
    ),
    'labels the basket with another letter':
      baskets.find((basket) => basket.sound === sound)?.label !== getExpectedLabel(item, kind),
    'speaks another sound': baskets.some(
      (basket) => basket.audioUri !== `asset:units/${basket.sound.replace('?', 'q')}`,
    ),
  };
}

function checkPhonology(round: Round, isConsonantOnly: boolean): Checks {
  const openingKind = isConsonantOnly ? 'openingConsonant' : 'opening';
  const kind = round.exerciseType === 'closing' ? 'closing' : openingKind;
  if (round.mode === 'pairs') return checkPairs(round, kind);
  if (round.mode === 'basket') return checkBasket(round, kind);
  if (round.exerciseType === 'wordCount') {
    const { text, wordCount } = round.payload.sentence;
    return { 'expects another count': text.split(' ').length !== wordCount };
  }
  if (round.exerciseType === 'segment') {
    const { item } = round.payload;
    return {
      'expects another count': listUnits(item).length !== item.unitCount,
      'has a disputed count': hasDisputedCount(item),
      'has a count without a button': item.unitCount > 6,
    };
  }
  const { answer, options } = round.payload;
  return {
    'has a distractor that sounds like the answer': options.some(
      (option) => option !== answer && areNearHomophones(option, answer),
    ),
  };
}

function checkLayout(round: Round): Checks {
  const options = listOptions(round);
  const basketCount = round.mode === 'basket' ? round.payload.baskets.length : 2;
  return {
    'shows a word twice': hasRepeats(options.map((item) => item.word)),
    'shows a picture twice': hasRepeats(options.map((item) => item.imageUri)),
    'does not show 4 to 6 pictures':
      round.mode === 'pairs' && (options.length < 4 || options.length > 6),
    'does not show 3 or 4 pictures':
      'options' in round.payload && (options.length < 3 || options.length > 4),
    'does not show its answer':
      'answer' in round.payload && !options.includes(round.payload.answer),
    'does not show 2 or 3 baskets': basketCount < 2 || basketCount > 3,
  };
}

function listRoundViolations(rounds: Round[], check: (round: Round) => Checks): string[] {
  return rounds.flatMap((round) => {
    const optionIds = listOptions(round).map((item) => item.id);
    return listFailedChecks(check(round)).map((text) => `${round.id} [${optionIds}] ${text}`);
  });
}

/** Returns the violations, in one exercise, of the rules that hold for every station. */
export function listStructureViolations(rounds: Round[]): string[] {
  const baskets = rounds.flatMap((round) => (round.mode === 'basket' ? [round.payload] : []));
  const exerciseChecks = {
    'a target repeats': hasRepeats(rounds.map(getTargetKey)),
    'a round id repeats': hasRepeats(rounds.map((round) => round.id)),
    'the basket rounds are not the first three':
      baskets.length > 0 && rounds.some((round, index) => (round.mode === 'basket') !== index < 3),
    'the baskets change between rounds':
      new Set(baskets.map((payload) => JSON.stringify(payload.baskets))).size > 1,
    'the baskets receive a picture twice': hasRepeats(baskets.map(({ item }) => item.imageUri)),
  };
  return [...listFailedChecks(exerciseChecks), ...listRoundViolations(rounds, checkLayout)];
}

/** Returns the violations, in one exercise, of every rule for built-in content. */
export function listViolations(rounds: Round[], isConsonantOnly = false): string[] {
  return [
    ...listStructureViolations(rounds),
    ...listRoundViolations(rounds, (round) => checkPhonology(round, isConsonantOnly)),
  ];
}
