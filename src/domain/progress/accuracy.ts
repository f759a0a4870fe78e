import type { Score } from '../schemas/stationProgress';

/** No conclusion about a skill, a week or a sound is drawn from fewer rounds. */
export const MIN_CONCLUSION_ROUND_COUNT = 10;
export const MIN_STRONG_PERCENT = 80;
export const MIN_DEVELOPING_PERCENT = 60;

export type AccuracyBand = 'weak' | 'developing' | 'strong';
export type Rating = AccuracyBand | 'insufficient' | 'unplayed';

/** Returns first-try accuracy as a whole percentage, or 0 when `score` has no rounds. */
export function getAccuracyPercent({ roundCount, firstTryCount }: Score): number {
  return roundCount === 0 ? 0 : Math.round((100 * firstTryCount) / roundCount);
}

export function isConclusive(score: Pick<Score, 'roundCount'>): boolean {
  return score.roundCount >= MIN_CONCLUSION_ROUND_COUNT;
}

export function getAccuracyBand(score: Score): AccuracyBand {
  const percent = getAccuracyPercent(score);
  if (percent >= MIN_STRONG_PERCENT) return 'strong';
  return percent >= MIN_DEVELOPING_PERCENT ? 'developing' : 'weak';
}

export function rateScore(score: Score): Rating {
  if (score.roundCount === 0) return 'unplayed';
  return isConclusive(score) ? getAccuracyBand(score) : 'insufficient';
}

export function sumScores(scores: Score[]): Score {
  return {
    roundCount: scores.reduce((sum, score) => sum + score.roundCount, 0),
    firstTryCount: scores.reduce((sum, score) => sum + score.firstTryCount, 0),
  };
}
