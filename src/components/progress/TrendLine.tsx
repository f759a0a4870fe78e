import type { ReactElement } from 'react';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import type { WeekScore } from '@/domain/progress/weeklyTrend';
import {
  formatPolyline,
  getChartPoints,
  getChartY,
  type ChartArea,
} from '@/domain/reports/chartGeometry';
import { COLORS } from '@/theme/colors';

interface Props {
  area: ChartArea;
  weeks: WeekScore[];
  color: string;
  /** Whether every week has a point; otherwise only the last one has. */
  isDetailed?: boolean;
}

/** The SVG elements of a weekly accuracy line, with the area below it tinted. */
export function TrendLine({ area, weeks, color, isDetailed = false }: Props): ReactElement | null {
  const points = getChartPoints(area, weeks);
  const firstPoint = points[0];
  const lastPoint = points[points.length - 1];
  if (!firstPoint || !lastPoint) return null;

  const baselineY = getChartY(area, 0);
  const baseline = [lastPoint, firstPoint].map(({ x }) => ({ x, y: baselineY }));
  return (
    <G strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
      <Polygon points={formatPolyline([...points, ...baseline])} fill={color} fillOpacity={0.12} />
      <Polyline points={formatPolyline(points)} fill="none" stroke={color} />
      {(isDetailed ? points : [lastPoint]).map(({ x, y, week, isConclusive }) => (
        <Circle
          key={week.weekKey}
          cx={x}
          cy={y}
          r={isDetailed ? 4 : 2.5}
          stroke={color}
          fill={isConclusive ? color : COLORS.white}
        />
      ))}
    </G>
  );
}
