import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

interface Props {
  /** Plays when it is set or changes. The view must look right without it. */
  animation: CSSAnimationProperties | false | undefined;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Runs a keyframe animation on the UI thread, unless the system asks for reduced motion. */
export function Motion({ animation, style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && animation]}>{children}</Animated.View>;
}
