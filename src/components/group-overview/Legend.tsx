import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import { INSIGHT_STRINGS, RATING_NAMES, RATING_RANGES } from '@/data/strings/insightStrings';
import { OVERVIEW_STRINGS } from '@/data/strings/overviewStrings';
import type { Rating } from '@/domain/progress/accuracy';
import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import { SPACING } from '@/theme/metrics';

import { SkillCell } from './SkillCell';
import { Card } from '../common/adult/Card';
import { AppText } from '../common/AppText';
import { ExerciseIcon } from '../common/ExerciseIcon';

const RATINGS: Rating[] = ['strong', 'developing', 'weak', 'insufficient', 'unplayed'];

export function Legend(): ReactElement {
  return (
    <Card title={OVERVIEW_STRINGS.legend}>
      {RATINGS.map((rating) => (
        <View key={rating} accessible style={styles.entry}>
          <View style={styles.sample}>
            <SkillCell rating={rating} />
          </View>
          <View style={styles.text}>
            <AppText variant="label">{RATING_NAMES[rating]}</AppText>
            <AppText variant="caption">{RATING_RANGES[rating]}</AppText>
          </View>
        </View>
      ))}
      <View style={styles.exercises}>
        {EXERCISE_TYPES.map((exerciseType) => (
          <View key={exerciseType} style={[styles.entry, styles.exercise]}>
            <ExerciseIcon exerciseType={exerciseType} size={24} />
            <AppText variant="caption">{EXERCISE_NAMES[exerciseType]}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption">{INSIGHT_STRINGS.accuracyNote}</AppText>
      <AppText variant="caption">{OVERVIEW_STRINGS.statusRule}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sample: { width: 32 },
  text: { flex: 1 },
  exercises: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
  },
  exercise: { minWidth: 140, gap: SPACING.sm },
});
