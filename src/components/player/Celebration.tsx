import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseType } from '@/domain/schemas/exercise';
import { RADIUS } from '@/theme/metrics';

import { POP_IN } from '../common/animations';
import { Confetti } from '../common/child/Confetti';
import { ExerciseStrip, Tick } from '../common/child/ExerciseStrip';
import { Glow } from '../common/child/Glow';
import { Tile } from '../common/child/Tile';
import { ExerciseIcon } from '../common/ExerciseIcon';
import { Motion } from '../common/Motion';
import { getBoxStyle, type Box } from '../common/placement';

interface Props {
  plan: ExerciseType[];
  completedTypes: ExerciseType[];
  area: Box;
}

/** A medal for the exercise that just ended, above what is left of the station. */
export function Celebration({ plan, completedTypes, area }: Props): ReactElement {
  const finishedType = completedTypes.at(-1);
  const size = area.height * 0.38;
  return (
    <>
      <View testID="celebration" style={[getBoxStyle(area), styles.content]}>
        {finishedType && (
          <Motion animation={POP_IN}>
            <Glow radius={RADIUS.pill} />
            <Tile width={size} height={size} radius={RADIUS.pill}>
              <ExerciseIcon exerciseType={finishedType} size={size * 0.62} />
            </Tile>
            <View style={styles.badge}>
              <Tick size={size * 0.36} />
            </View>
          </Motion>
        )}
        <ExerciseStrip plan={plan} completedTypes={completedTypes} />
      </View>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'space-evenly' },
  badge: { position: 'absolute', bottom: -6, start: -6 },
});
