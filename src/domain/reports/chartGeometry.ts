import { getAccuracyPercent, isConclusive } from '../progress/accuracy';
import type { WeekScore } from '../progress/weeklyTrend';

/** The plot area of a weekly chart, in physical coordinates with the origin at the top left. */
export interface ChartArea {
  x: number;
  y: number;
  width: number;
  height: number;
  weekCount: number;
}

export interface ChartPoint {
  x: number;
  y: number;
  week: WeekScore;
  /** An inconclusive week is drawn as a hollow point. */
  isConclusive: boolean;
}

/** Time runs from right to left, so the current week has the lowest x. */
export function getChartX(area: ChartArea, weeksAgo: number): number {
  return area.x + (area.width * weeksAgo) / (area.weekCount - 1);
}

export function getChartY(area: ChartArea, percent: number): number {
  return area.y + (area.height * (100 - percent)) / 100;
}

export function getChartPoints(area: ChartArea, weeks: WeekScore[]): ChartPoint[] {
  return weeks.map((week) => ({
    x: getChartX(area, week.weeksAgo),
    y: getChartY(area, getAccuracyPercent(week)),
    week,
    isConclusive: isConclusive(week),
  }));
}

/** Returns the `points` attribute of an SVG polyline. */
export function formatPolyline(points: Pick<ChartPoint, 'x' | 'y'>[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}
