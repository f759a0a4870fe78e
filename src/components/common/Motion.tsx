import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { useIsScreenCovered } from '@/hooks/useIsScreenCovered';

interface Props {
  /** Plays when it is set or changes. The view must look right without it. */
  animation: CSSAnimationProperties | false | undefined;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * Runs a keyframe animation on the UI thread, unless the system asks for reduced motion.
 * The animation pauses while another screen covers it.
 */
export function Motion({ animation, style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = useIsScreenCovered() ? 'paused' : 'running';
  const animationStyle =
    animation && !isMotionReduced && ({ ...animation, animationPlayState } as const);
  return <Animated.View style={[style, animationStyle]}>{children}</Animated.View>;
}
