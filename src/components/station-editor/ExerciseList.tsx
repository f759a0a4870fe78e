import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import { SHORTFALL_MESSAGES, STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import type { ExerciseAvailability } from '@/domain/rounds/exercisePlan';
import { COLORS } from '@/theme/colors';

import { RowCard } from '../common/adult/Card';
import { Row } from '../common/adult/Row';
import { ExerciseIcon } from '../common/ExerciseIcon';
import { Icon } from '../common/Icon';

export function ExerciseList({ exercises }: { exercises: ExerciseAvailability[] }): ReactElement {
  return (
    <RowCard title={STATION_STRINGS.exercisesTitle}>
      {exercises.map(({ exerciseType, shortfall }) => {
        const title = EXERCISE_NAMES[exerciseType];
        const status = shortfall ? SHORTFALL_MESSAGES[shortfall] : STATION_STRINGS.exerciseReady;
        return (
          <View key={exerciseType} accessible aria-label={`${title}, ${status}`}>
            <Row
              title={title}
              description={status}
              leading={
                <View style={shortfall && styles.skipped}>
                  <ExerciseIcon exerciseType={exerciseType} size={36} />
                </View>
              }
              trailing={
                !shortfall && <Icon name="checkmark-circle" size={24} color={COLORS.success} />
              }
            />
          </View>
        );
      })}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  skipped: { opacity: 0.4 },
});
