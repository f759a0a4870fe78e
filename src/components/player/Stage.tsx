import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createWordCue } from '@/data/scripts/cues';
import type { Round } from '@/domain/rounds/round';
import type { Item } from '@/domain/schemas/station';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { PlayPhase } from '@/stores/play/playState';
import { COLORS, TONES } from '@/theme/colors';

import { SpokenHighlight } from './boards/SpokenHighlight';
import { POP_IN } from '../common/animations';
import { TileButton } from '../common/child/TileButton';
import { ItemPicture } from '../common/ItemPicture';
import type { Mood } from '../common/locomotive/Face';
import { getLocomotiveBox, SpeakingLocomotive } from '../common/locomotive/SpeakingLocomotive';
import { Motion } from '../common/Motion';
import { getBoxStyle, type Box } from '../common/placement';

const WAVES_PATH = 'M31 19q-8 11 0 22M18 8Q3 30 18 52';

function getPicturedItem(round: Round): Item | null {
  if (round.exerciseType === 'segment') return round.payload.item;
  return round.exerciseType === 'deletion' ? round.payload.source : null;
}

function getMood(phase: PlayPhase): Mood {
  if (phase.name !== 'turn') return phase.name === 'idle' ? 'calm' : 'happy';
  const { status, wrongMoves } = phase.turn.state;
  if (status === 'correct') return 'happy';
  return wrongMoves.length > 0 ? 'encouraging' : 'calm';
}

function SoundWaves({ box }: { box: Box }): ReactElement | null {
  if (!useStoreValue('speech', (state) => state.isSpeaking)) return null;
  return (
    <View style={getBoxStyle(box)}>
      <Svg width={box.width} height={box.height} viewBox="0 0 40 60" fill="none">
        <Path d={WAVES_PATH} stroke={COLORS.white} strokeWidth={9} strokeLinecap="round" />
        <Path d={WAVES_PATH} stroke={TONES.blue.fill} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

/** The locomotive on its rails, and the picture of the word that the round asks about. */
export function Stage({ phase, railY }: { phase: PlayPhase; railY: number }): ReactElement {
  const { play } = useStores();
  const { scale, topBarBottom } = useChildLayout();
  const item = phase.name === 'turn' ? getPicturedItem(phase.turn.round) : null;
  const stageHeight = railY - topBarBottom;
  const width = Math.min(176 * scale, stageHeight * 0.98);
  const locomotiveBox = getLocomotiveBox(item ? width * 0.54 : width * 0.06, railY, width);
  const wavesBox = {
    x: -width * 0.58,
    y: railY - width * 0.36,
    width: width * 0.24,
    height: width * 0.36,
  };
  const cardSize = Math.min(168 * scale, stageHeight - 4 * scale);
  const cardBox = {
    x: -cardSize * 0.53,
    y: railY + 18 * scale - cardSize / 2,
    width: cardSize,
    height: cardSize,
  };

  return (
    <>
      <View style={getBoxStyle(locomotiveBox)}>
        <SpeakingLocomotive
          width={width}
          mood={getMood(phase)}
          puffKey={phase.name === 'turn' ? phase.turn.id : undefined}
        />
      </View>
      {item ? (
        <View key={item.id} style={getBoxStyle(cardBox)}>
          <Motion animation={POP_IN}>
            <SpokenHighlight id={item.id} />
            <TileButton
              accessibilityLabel={item.word}
              width={cardSize}
              height={cardSize}
              onPress={() => play.getState().speakOption(createWordCue(item))}
            >
              <ItemPicture uri={item.imageUri} size={cardSize * 0.78} />
            </TileButton>
          </Motion>
        </View>
      ) : (
        <SoundWaves box={wavesBox} />
      )}
    </>
  );
}
