import { sortBy } from '../collections';

/**
 * Returns the penalty of `candidate` for one option of a round, given the options `chosen` so
 * far. 0 is ideal, and `Infinity` forbids the candidate.
 */
export type Slot<T> = (candidate: T, chosen: T[]) => number;

interface SlotSearch<T> {
  /** Among equal penalties, an earlier candidate wins. */
  candidates: T[];
  /** Options that the round already holds. Every candidate must be compatible with them. */
  fixed: T[];
  slots: Slot<T>[];
  /** The slots after this many stay empty when no candidate fits. */
  minCount: number;
  areCompatible: (first: T, second: T) => boolean;
}

/**
 * Returns one candidate per slot, all mutually compatible. The search backtracks, so null means
 * that no such `minCount` candidates exist, whatever their order and finite penalties.
 */
export function fillSlots<T>(search: SlotSearch<T>, chosen: T[] = []): T[] | null {
  const slot = search.slots[chosen.length];
  if (!slot) return chosen;

  const options = search.fixed.concat(chosen);
  const deferred: { candidate: T; penalty: number }[] = [];
  for (const candidate of search.candidates) {
    if (!options.every((option) => search.areCompatible(option, candidate))) continue;
    const penalty = slot(candidate, chosen);
    // An ideal candidate is tried at once, which usually ends the scan early.
    const result = penalty === 0 ? fillSlots(search, [...chosen, candidate]) : null;
    if (result) return result;
    if (penalty > 0 && penalty < Infinity) deferred.push({ candidate, penalty });
  }
  for (const { candidate } of sortBy(deferred, (entry) => entry.penalty)) {
    const result = fillSlots(search, [...chosen, candidate]);
    if (result) return result;
  }
  return chosen.length >= search.minCount ? chosen : null;
}
