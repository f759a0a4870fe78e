import { sortBy } from '../collections';
import type { ChildRecord } from '../progress/childRecord';
import { addAttempt, EMPTY_SUMMARY } from '../progress/learningSummary';
import type { Attempt } from '../schemas/attempt';

/** The stored facts about a child's play. The summary is derived from `attempts`. */
export interface ChildHistory {
  progressByStation: ChildRecord['progressByStation'];
  demonstratedTypes: ChildRecord['demonstratedTypes'];
  attempts: Attempt[];
}

/** Returns a copy, oldest first. Values with equal timestamps keep their order. */
export function sortByTime<T>(values: readonly T[], getTimestamp: (value: T) => string): T[] {
  return sortBy(values, (value) => Date.parse(getTimestamp(value)));
}

export function buildChildRecord(history: ChildHistory): ChildRecord {
  const attempts = sortByTime(history.attempts, (attempt) => attempt.at);
  return {
    progressByStation: history.progressByStation,
    demonstratedTypes: history.demonstratedTypes,
    summary: attempts.reduce((summary, attempt) => addAttempt(summary, attempt), EMPTY_SUMMARY),
  };
}

/** Returns `history` itself when it holds nothing about `stationId`. */
export function omitStation(history: ChildHistory, stationId: string): ChildHistory {
  const { [stationId]: omittedProgress, ...progressByStation } = history.progressByStation;
  const attempts = history.attempts.filter((attempt) => attempt.stationId !== stationId);
  const isUnchanged = !omittedProgress && attempts.length === history.attempts.length;
  return isUnchanged ? history : { ...history, progressByStation, attempts };
}
