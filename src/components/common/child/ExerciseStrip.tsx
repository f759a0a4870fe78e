import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHILD_STRINGS, joinLabel } from '@/data/strings/childStrings';
import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import type { ExerciseType } from '@/domain/schemas/exercise';
import { useChildLayout } from '@/hooks/useChildLayout';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { Glow } from './Glow';
import { Tile } from './Tile';
import { TileButton } from './TileButton';
import { POP_IN } from '../animations';
import { ExerciseIcon } from '../ExerciseIcon';
import { Icon } from '../Icon';
import { Motion } from '../Motion';

const TILE_RADIUS = 20;

export function Tick({ size }: { size: number }): ReactElement {
  return (
    <Motion animation={POP_IN} style={[styles.tick, { width: size, height: size }]}>
      <Icon name="checkmark-sharp" size={size * 0.7} color={COLORS.white} />
    </Motion>
  );
}

interface Props {
  plan: ExerciseType[];
  completedTypes: ExerciseType[];
  onPress?(exerciseType: ExerciseType): void;
}

/** The exercises of a station in their order: finished ones are ticked, and the next one glows. */
export function ExerciseStrip({ plan, completedTypes, onPress }: Props): ReactElement {
  const { width, scale } = useChildLayout();
  const size = Math.max(TOUCH_TARGET.child, 70 * scale);
  const gap = SPACING.lg * scale;
  const fitsOneRow = plan.length * (size + gap) + gap <= width;
  const columnCount = fitsOneRow ? plan.length : Math.ceil(plan.length / 2);
  const nextType = plan.find((exerciseType) => !completedTypes.includes(exerciseType));
  const tileProps = { width: size, height: size, radius: TILE_RADIUS * scale };

  return (
    <View style={[styles.strip, { gap, width: columnCount * (size + gap) }]}>
      {plan.map((exerciseType) => {
        const isCompleted = completedTypes.includes(exerciseType);
        const icon = <ExerciseIcon exerciseType={exerciseType} size={size * 0.68} />;
        const label = joinLabel(
          EXERCISE_NAMES[exerciseType],
          isCompleted && CHILD_STRINGS.exerciseDone,
          exerciseType === nextType && CHILD_STRINGS.exerciseNext,
        );
        return (
          <View key={exerciseType}>
            {exerciseType === nextType && <Glow radius={tileProps.radius} />}
            {onPress ? (
              <TileButton
                {...tileProps}
                accessibilityLabel={label}
                onPress={() => onPress(exerciseType)}
              >
                {icon}
              </TileButton>
            ) : (
              <View accessible role="img" aria-label={label}>
                <Tile {...tileProps}>{icon}</Tile>
              </View>
            )}
            {isCompleted && (
              <View style={styles.badge}>
                <Tick size={size * 0.42} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  badge: { position: 'absolute', top: -7, start: -7, pointerEvents: 'none' },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: COLORS.white,
    backgroundColor: TONES.green.fill,
  },
});
