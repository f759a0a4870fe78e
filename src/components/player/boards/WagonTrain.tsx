import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ChoiceRound } from '@/domain/rounds/round';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import { useStoreValue } from '@/hooks/useStores';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { POP_IN } from '../../common/animations';
import { TiledLayer } from '../../common/child/TiledLayer';
import { Icon } from '../../common/Icon';
import { Motion } from '../../common/Motion';
import { Picture } from '../../common/Picture';
import { getBoxStyle, type Box } from '../../common/placement';

const WAGON_ASPECT_RATIO = 120 / 84;
/** The gap between uncoupled wagons, relative to their width. */
const UNCOUPLED_GAP = 0.28;
const ROLL_TIMING = { duration: 550 };

/** `offset` is in wagon widths to the right of the centre. */
interface WagonPose {
  offset: number;
  isLit: boolean;
  isGone?: boolean;
}

function getRowPoses(wagonCount: number, litCount: number, gap: number): WagonPose[] {
  return Array.from({ length: wagonCount }, (_, index) => ({
    offset: ((wagonCount - 1) / 2 - index) * (1 + gap),
    isLit: index < litCount,
  }));
}

/** The first word or unit is the rightmost wagon, as in reading. */
function getPoses(
  round: ChoiceRound,
  isAnswerShown: boolean,
  litCount: number,
  hasMoved: boolean,
): WagonPose[] {
  switch (round.exerciseType) {
    case 'wordCount':
      return isAnswerShown ? getRowPoses(round.payload.sentence.wordCount, litCount, 0) : [];
    case 'segment':
      return isAnswerShown ? getRowPoses(round.payload.item.unitCount, litCount, 0) : [];
    case 'blend': {
      const { unitCount } = round.payload.answer;
      return hasMoved
        ? getRowPoses(unitCount, unitCount, 0)
        : getRowPoses(unitCount, litCount, UNCOUPLED_GAP);
    }
    case 'deletion': {
      const direction = round.payload.task.side === 'head' ? 1 : -1;
      return [
        { offset: hasMoved ? 0 : -direction / 2, isLit: true },
        { offset: direction * (hasMoved ? 1.6 : 0.5), isLit: false, isGone: hasMoved },
      ];
    }
  }
}

function Wagon({ pose, width }: { pose: WagonPose; width: number }): ReactElement {
  const height = width / WAGON_ASPECT_RATIO;
  const { offset, isLit, isGone } = pose;
  const rollStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isGone ? 0.3 : 1, ROLL_TIMING),
    transform: [{ translateX: withTiming(offset * width, ROLL_TIMING) }],
  }));
  return (
    <Animated.View testID={isLit ? 'wagon-lit' : 'wagon-unlit'} style={[styles.wagon, rollStyle]}>
      <Motion animation={POP_IN}>
        <Picture uri={toAssetUri('interface/wagon_unlit')} style={{ width, height }} />
        <Picture
          uri={toAssetUri('interface/wagon_lit')}
          style={[StyleSheet.absoluteFill, { opacity: isLit ? 1 : 0 }]}
        />
      </Motion>
    </Animated.View>
  );
}

interface Props {
  round: ChoiceRound;
  box: Box;
  /** In a counting round the number of wagons is the answer, so they wait for this. */
  isAnswerShown: boolean;
}

/** A siding on which one wagon stands for each word, unit or part of the word. */
export function WagonTrain({ round, box, isAnswerShown }: Props): ReactElement {
  const litCount = useStoreValue('speech', (state) => state.litWagonCount);
  const hasMoved = useStoreValue('speech', (state) => state.haveWagonsMoved);
  const poses = getPoses(round, isAnswerShown, litCount, hasMoved);
  const slotCount = poses.length * (round.exerciseType === 'blend' ? 1 + UNCOUPLED_GAP : 1);
  const wagonWidth = Math.min(box.height * WAGON_ASPECT_RATIO, box.width / slotCount);
  const badgeSize = box.height * 0.56;

  return (
    <>
      <TiledLayer name="rails" top={box.y + box.height / 2 - 1} height={box.height * 0.22} />
      <View aria-hidden style={[styles.siding, getBoxStyle(box)]}>
        {poses.map((pose, index) => (
          <Wagon key={index} pose={pose} width={wagonWidth} />
        ))}
        {round.exerciseType === 'deletion' && !hasMoved && (
          <View style={[styles.scissors, { width: badgeSize, height: badgeSize }]}>
            <Icon name="cut" size={badgeSize * 0.66} color={COLORS.white} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  siding: { alignItems: 'center', pointerEvents: 'none' },
  wagon: { position: 'absolute', bottom: 0 },
  scissors: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: TONES.purple.fill,
    transform: [{ rotate: '90deg' }],
  },
});
