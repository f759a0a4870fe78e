import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import {
  formatAccuracy,
  formatRoundCount,
  formatSkillLevel,
  RATING_NAMES,
} from '@/data/strings/insightStrings';
import { describeSkill } from '@/data/strings/progressStrings';
import type { SkillReport } from '@/domain/reports/childReport';
import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/theme/metrics';

import { TrendLine } from './TrendLine';
import { AppText } from '../common/AppText';
import { ExerciseIcon } from '../common/ExerciseIcon';
import { Icon } from '../common/Icon';
import { RATING_STYLES } from '../common/insights/ratingStyles';
import { Touchable } from '../common/Touchable';

const SPARKLINE_HEIGHT = 36;
const SPARKLINE_INSET = 5;
const MIN_SPARKLINE_WIDTH = 64;
const MAX_SPARKLINE_WIDTH = 280;
/** The width that the margins, the icon, the name and the badge need beside the sparkline. */
const RESERVED_WIDTH = 300;

interface Props {
  skill: SkillReport;
  weekCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function SkillRow({ skill, weekCount, isExpanded, onPress }: Props): ReactElement {
  const isLargeText = useLargeText();
  const isPlayed = skill.rating !== 'unplayed';
  return (
    <Touchable
      accessibilityLabel={describeSkill(skill)}
      aria-expanded={isPlayed ? isExpanded : undefined}
      disabled={!isPlayed}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        isLargeText && styles.stacked,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.cells, !isLargeText && styles.fill]}>
        <ExerciseIcon exerciseType={skill.exerciseType} size={32} />
        <View style={styles.fill}>
          <AppText variant="label">{EXERCISE_NAMES[skill.exerciseType]}</AppText>
          <AppText variant="caption">{formatSkillLevel(skill)}</AppText>
        </View>
      </View>
      {isPlayed ? (
        <View style={[styles.cells, styles.result]}>
          <Sparkline skill={skill} weekCount={weekCount} />
          <AccuracyBadge skill={skill} />
        </View>
      ) : (
        <AppText variant="caption">{RATING_NAMES.unplayed}</AppText>
      )}
    </Touchable>
  );
}

function Sparkline({ skill, weekCount }: Pick<Props, 'skill' | 'weekCount'>): ReactElement {
  const availableWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH;
  const width = Math.max(MIN_SPARKLINE_WIDTH, Math.min(MAX_SPARKLINE_WIDTH, availableWidth));
  const area = {
    x: SPARKLINE_INSET,
    y: SPARKLINE_INSET,
    width: width - 2 * SPARKLINE_INSET,
    height: SPARKLINE_HEIGHT - 2 * SPARKLINE_INSET,
    weekCount,
  };
  return (
    <Svg width={width} height={SPARKLINE_HEIGHT}>
      <Rect
        x={area.x}
        y={area.y + area.height}
        width={area.width}
        height={1}
        fill={COLORS.divider}
      />
      <TrendLine
        area={area}
        weeks={skill.trend.weeks}
        color={RATING_STYLES[skill.rating].graphic}
      />
    </Svg>
  );
}

/** Shows the round count instead of an accuracy from which no conclusion is drawn. */
function AccuracyBadge({ skill: { rating, recentScore } }: Pick<Props, 'skill'>): ReactElement {
  const { color, fill, icon } = RATING_STYLES[rating];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {rating === 'insufficient' ? (
        <AppText variant="caption">{formatRoundCount(recentScore.roundCount)}</AppText>
      ) : (
        <>
          <Icon name={icon} size={14} color={color} />
          <AppText variant="label" color={color}>
            {formatAccuracy(recentScore)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  pressed: { backgroundColor: COLORS.pressed },
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  result: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  badge: {
    minWidth: 72,
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
});
