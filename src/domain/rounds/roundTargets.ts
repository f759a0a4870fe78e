import type { Round } from './round';
import type { Item } from '../schemas/station';

/** Returns the items that `round` asks about: none in word count, and two in pairs. */
function getTargetItems(round: Round): Item[] {
  if (round.mode === 'pairs') {
    const { items, pairs } = round.payload;
    return pairs[0].itemIds.flatMap((itemId) => items.filter((item) => item.id === itemId));
  }
  switch (round.exerciseType) {
    case 'wordCount':
      return [];
    case 'blend':
      return [round.payload.answer];
    case 'deletion':
      return [round.payload.source];
    default:
      return [round.payload.item];
  }
}

export function getTargetIds(round: Round): string[] {
  if (round.exerciseType === 'wordCount') return [round.payload.sentence.id];
  return getTargetItems(round).map((item) => item.id);
}

/** Returns every item that takes part in a correct answer to `round`. */
export function getAnswerItems(round: Round): Item[] {
  if (round.exerciseType === 'deletion') return [round.payload.source, round.payload.answer];
  if (round.mode !== 'pairs') return getTargetItems(round);
  const { items, pairs } = round.payload;
  return items.filter((item) => pairs.some((pair) => pair.itemIds.includes(item.id)));
}

/** Returns null unless `round` is an opening or closing round. */
export function getTargetSound(round: Round): string | null {
  if (round.mode === 'basket') return round.payload.sound;
  return round.mode === 'pairs' ? round.payload.pairs[0].sound : null;
}

/** Returns true if `round` asks about an opening consonant apart from the vowel that follows it. */
export function isConsonantOnlyRound(round: Round): boolean {
  const sound = getTargetSound(round);
  return (
    round.exerciseType === 'opening' &&
    getTargetItems(round).some((item) => item.openingUnit !== sound)
  );
}
