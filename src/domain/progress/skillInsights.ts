import { rateScore, type Rating } from './accuracy';
import type { LearningSummary } from './learningSummary';
import { EXERCISE_TYPES, type ExerciseType } from '../schemas/exercise';
import type { Score } from '../schemas/stationProgress';

export interface SkillInsight {
  exerciseType: ExerciseType;
  /** The score over the last `RECENT_ROUND_COUNT` rounds. */
  recentScore: Score;
  rating: Rating;
}

/** Returns one insight per exercise type, in play order. */
export function getSkillInsights(summary: LearningSummary): SkillInsight[] {
  return EXERCISE_TYPES.map((exerciseType) => {
    const outcomes = summary.skills[exerciseType]?.recentOutcomes ?? [];
    const recentScore = {
      roundCount: outcomes.length,
      firstTryCount: outcomes.filter(Boolean).length,
    };
    return { exerciseType, recentScore, rating: rateScore(recentScore) };
  });
}

/** Returns the time of the last round in epoch milliseconds, or null before the first round. */
export function getLastPlayedTime(summary: LearningSummary): number | null {
  const times = Object.values(summary.skills).map((history) => history.lastPlayedTime);
  return times.length === 0 ? null : Math.max(...times);
}
