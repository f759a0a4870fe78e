import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatShortDate } from '@/data/strings/dateStrings';
import { describeTrend } from '@/data/strings/insightStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import type { WeeklyTrend } from '@/domain/progress/weeklyTrend';
import { getChartX, getChartY } from '@/domain/reports/chartGeometry';
import { COLORS } from '@/theme/colors';

import { TrendLine } from './TrendLine';
import { AppText } from '../common/AppText';

const PLOT_HEIGHT = 104;
const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 20;
const GRID_PERCENTS = [0, 50, 100];
const MAX_WEEK_LABEL_COUNT = 5;

interface Props {
  trend: WeeklyTrend;
  weekCount: number;
  color: string;
  now: Date;
}

function formatWeekLabel(weeksAgo: number, now: Date): string {
  if (weeksAgo === 0) return PROGRESS_STRINGS.thisWeek;
  return formatShortDate(startOfWeek(subWeeks(now, weeksAgo), { weekStartsOn: 0 }));
}

/** The labels are native text, because SVG text does not lay out Hebrew on every platform. */
export function WeeklyChart({ trend, weekCount, color, now }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const area = {
    x: LABEL_WIDTH / 2,
    y: LABEL_HEIGHT / 2,
    width: Math.max(0, width - 1.7 * LABEL_WIDTH),
    height: PLOT_HEIGHT,
    weekCount,
  };
  const weekStep = Math.ceil(weekCount / MAX_WEEK_LABEL_COUNT);
  const labelledWeeks = Array.from(
    { length: Math.ceil(weekCount / weekStep) },
    (_, index) => index * weekStep,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={PLOT_HEIGHT + LABEL_HEIGHT}>
        {GRID_PERCENTS.map((percent) => {
          const y = getChartY(area, percent);
          const x2 = width - LABEL_WIDTH;
          return <Line key={percent} x1={0} x2={x2} y1={y} y2={y} stroke={COLORS.divider} />;
        })}
        <TrendLine area={area} weeks={trend.weeks} color={color} isDetailed />
      </Svg>
      {GRID_PERCENTS.map((percent) => (
        <AxisLabel key={percent} x={width - LABEL_WIDTH / 2} y={getChartY(area, percent)}>
          {`${percent}%`}
        </AxisLabel>
      ))}
      {labelledWeeks.map((weeksAgo) => (
        <AxisLabel
          key={weeksAgo}
          x={getChartX(area, weeksAgo)}
          y={PLOT_HEIGHT + 1.3 * LABEL_HEIGHT}
        >
          {formatWeekLabel(weeksAgo, now)}
        </AxisLabel>
      ))}
    </View>
  );
}

/** Centres `children` on the chart coordinates `x` and `y`. Under RTL, `end` is where x is 0. */
function AxisLabel({ x, y, children }: { x: number; y: number; children: string }): ReactElement {
  const position = { end: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 };
  return (
    <AppText
      variant="caption"
      isCentered
      maxFontSizeMultiplier={1.2}
      style={[styles.label, position]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + 2 * LABEL_HEIGHT },
  label: { position: 'absolute', width: LABEL_WIDTH, fontSize: 12 },
});
