import type { PairsRound, Round } from '@/domain/rounds/round';
import type { Item } from '@/domain/schemas/station';

export const CORE_EXERCISE_TYPES = [
  'wordCount',
  'rhyme',
  'opening',
  'segment',
  'blend',
  'closing',
] as const;

export function listSeeds(seedCount: number): number[] {
  return Array.from({ length: seedCount }, (_, index) => index + 1);
}

export function listCombinations<T>(values: T[]): [T, T][] {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second): [T, T] => [first, second]),
  );
}

/** Returns the pictures that the child chooses among; none in count and basket rounds. */
export function listOptions({ payload }: Round): Item[] {
  if ('options' in payload) return payload.options;
  return 'items' in payload ? payload.items : [];
}

/** Returns the correct picture or pair, or the one word of a segment or basket round. */
export function listAnswers({ payload }: Round): Item[] {
  if ('answer' in payload) return [payload.answer];
  if ('item' in payload) return [payload.item];
  if ('sentence' in payload) return [];
  return payload.items.filter((item) => payload.pairs[0].itemIds.includes(item.id));
}

export function listDistractors(round: Round): Item[] {
  const answerIds = listAnswers(round).map((item) => item.id);
  return listOptions(round).filter((item) => !answerIds.includes(item.id));
}

/** Returns a key that is equal for rounds that ask about the same sentence, word or pair. */
export function getTargetKey(round: Round): string {
  if (round.exerciseType === 'wordCount') return round.payload.sentence.text;
  const targets = round.exerciseType === 'deletion' ? [round.payload.source] : listAnswers(round);
  return String(targets.map((item) => item.word).sort());
}

export function isListedPair(round: PairsRound, first: Item, second: Item): boolean {
  return round.payload.pairs.some(
    ({ itemIds }) => itemIds.includes(first.id) && itemIds.includes(second.id),
  );
}

export function hasRepeats(values: unknown[]): boolean {
  return new Set(values).size < values.length;
}

export function getFraction<T>(values: T[], predicate: (value: T) => boolean): number {
  return values.filter(predicate).length / values.length;
}
