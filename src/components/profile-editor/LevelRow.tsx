import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import {
  formatCurrentLevel,
  formatLevelOption,
  PROFILE_STRINGS,
} from '@/data/strings/profileStrings';
import { LEVELS, type ExerciseType, type Level } from '@/domain/schemas/exercise';
import { SPACING } from '@/theme/metrics';

import { Chip, ChipGroup } from '../common/adult/Chip';
import { AppText } from '../common/AppText';
import { ExerciseIcon } from '../common/ExerciseIcon';

interface Props {
  exerciseType: ExerciseType;
  currentLevel: Level;
  /** Undefined while the level adapts. */
  fixedLevel: Level | undefined;
  onChange(fixedLevel: Level | undefined): void;
}

export function LevelRow({
  exerciseType,
  currentLevel,
  fixedLevel,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible style={styles.header}>
        <ExerciseIcon exerciseType={exerciseType} size={44} />
        <View style={styles.text}>
          <AppText variant="label">{EXERCISE_NAMES[exerciseType]}</AppText>
          <AppText variant="caption">{formatCurrentLevel(currentLevel)}</AppText>
        </View>
      </View>
      <ChipGroup label={EXERCISE_NAMES[exerciseType]}>
        {[undefined, ...LEVELS].map((level) => (
          <Chip
            key={level ?? 'automatic'}
            label={level ? String(level) : PROFILE_STRINGS.automatic}
            accessibilityLabel={formatLevelOption(exerciseType, level)}
            isSelected={level === fixedLevel}
            onPress={() => onChange(level)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // The options share the line with the header where both fit.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  header: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
