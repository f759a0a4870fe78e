import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTION_NAMES, INSIGHT_STRINGS, RATING_NAMES } from '@/data/strings/insightStrings';
import { formatRecentScore, PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { isConclusive } from '@/domain/progress/accuracy';
import type { SkillReport } from '@/domain/reports/childReport';
import { SPACING } from '@/theme/metrics';

import { WeeklyChart } from './WeeklyChart';
import { AppText } from '../common/AppText';
import { RATING_STYLES } from '../common/insights/ratingStyles';

interface Props {
  skill: SkillReport;
  weekCount: number;
  now: Date;
}

export function SkillDetails({ skill, weekCount, now }: Props): ReactElement {
  const { rating, trend } = skill;
  const { color, graphic } = RATING_STYLES[rating];
  const direction = trend.direction ? ` · ${DIRECTION_NAMES[trend.direction]}` : '';
  return (
    <View style={styles.details}>
      <View>
        <AppText variant="label" color={color}>
          {RATING_NAMES[rating] + direction}
        </AppText>
        <AppText variant="caption">{formatRecentScore(skill)}</AppText>
      </View>
      {trend.weeks.length === 0 ? (
        <AppText variant="caption">{INSIGHT_STRINGS.noRecentWeeks}</AppText>
      ) : (
        <>
          <WeeklyChart trend={trend} weekCount={weekCount} color={graphic} now={now} />
          <AppText variant="caption">
            {PROGRESS_STRINGS.weeklyAccuracy}
            {trend.weeks.every(isConclusive) ? '' : ` ${INSIGHT_STRINGS.hollowPointNote}`}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
