import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CHILD_STRINGS, joinLabel } from '@/data/strings/childStrings';
import type { RoundState } from '@/domain/rounds/round';
import type { Tone } from '@/theme/colors';

import { useShake } from './useShake';
import { POP_IN } from '../../common/animations';
import { Glow } from '../../common/child/Glow';
import { TileButton } from '../../common/child/TileButton';
import { Motion } from '../../common/Motion';
import { getBoxStyle, type Box } from '../../common/placement';

interface Props {
  label: string;
  box: Box;
  tone?: Tone;
  isGlowing: boolean;
  isDimmed: boolean;
  onChoose(): RoundState | null;
  children: ReactNode;
}

/** A number or picture that is chosen with one tap, and shakes when it is wrong. */
export function ChoiceOption({
  label,
  box,
  tone,
  isGlowing,
  isDimmed,
  onChoose,
  children,
}: Props): ReactElement {
  const { angle, startShake } = useShake();
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  function chooseOption(): void {
    const state = onChoose();
    if (state && state.status !== 'correct') startShake();
  }

  return (
    // The glowing option lies lowest, so that its halo does not tint its neighbours.
    <View
      needsOffscreenAlphaCompositing={isDimmed}
      style={[getBoxStyle(box), { opacity: isDimmed ? 0.35 : 1, zIndex: isGlowing ? 0 : 1 }]}
    >
      <Motion animation={POP_IN}>
        <Animated.View style={shakeStyle}>
          {isGlowing && <Glow />}
          <TileButton
            accessibilityLabel={joinLabel(label, isGlowing && CHILD_STRINGS.correctAnswer)}
            width={box.width}
            height={box.height}
            tone={tone}
            onPress={chooseOption}
          >
            {children}
          </TileButton>
        </Animated.View>
      </Motion>
    </View>
  );
}
