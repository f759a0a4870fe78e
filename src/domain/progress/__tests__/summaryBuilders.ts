import type { Attempt } from '../../schemas/attempt';
import { addAttempt, EMPTY_SUMMARY, type LearningSummary } from '../learningSummary';

/** A Wednesday at noon, local time. */
export const NOW = new Date(2027, 0, 13, 12);

export function createHits(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `attempt-${index}`,
    childId: 'child',
    stationId: 'jungle',
    runId: 'run',
    exerciseType: 'opening',
    level: 1,
    roundIndex: index % 5,
    correct: true,
    tries: 1,
    targetIds: ['kof'],
    targetSound: null,
    wrongAnswers: [],
    at: NOW.toISOString(),
    ...overrides,
  }));
}

/** Returns attempts that are correct on the second try. */
export function createMisses(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  return createHits(count, { tries: 2, wrongAnswers: ['ta'], ...overrides });
}

export function buildSummary(...attemptLists: Attempt[][]): LearningSummary {
  return attemptLists.flat().reduce(addAttempt, EMPTY_SUMMARY);
}
