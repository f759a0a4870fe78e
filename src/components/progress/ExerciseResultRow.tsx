import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import { formatPlayedDate } from '@/data/strings/dateStrings';
import { formatAccuracy } from '@/data/strings/insightStrings';
import { describeExerciseResult } from '@/data/strings/progressStrings';
import { getAccuracyBand, getAccuracyPercent } from '@/domain/progress/accuracy';
import type { ExerciseResult } from '@/domain/progress/stationResults';
import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../common/AppText';
import { RATING_STYLES } from '../common/insights/ratingStyles';

interface Props {
  result: ExerciseResult;
  now: Date;
}

export function ExerciseResultRow({ result, now }: Props): ReactElement {
  const { exerciseType, score, lastPlayedTime } = result;
  const isLargeText = useLargeText();
  const barStyle = {
    width: `${getAccuracyPercent(score)}%`,
    backgroundColor: RATING_STYLES[getAccuracyBand(score)].graphic,
  } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={describeExerciseResult(result, now)}
      style={styles.row}
    >
      <AppText
        variant="caption"
        color={COLORS.text}
        style={isLargeText ? styles.stackedName : styles.name}
      >
        {EXERCISE_NAMES[exerciseType]}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, barStyle]} />
      </View>
      <AppText variant="label" style={styles.accuracy}>
        {formatAccuracy(score)}
      </AppText>
      <View style={styles.date}>
        <AppText variant="caption">{formatPlayedDate(lastPlayedTime, now)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 1,
  },
  name: { minWidth: 96 },
  stackedName: { width: '100%' },
  track: { flex: 1, height: 8, borderRadius: RADIUS.pill, backgroundColor: COLORS.divider },
  bar: { height: '100%', borderRadius: RADIUS.pill },
  accuracy: { minWidth: 42 },
  date: { minWidth: 66, alignItems: 'flex-end' },
});
