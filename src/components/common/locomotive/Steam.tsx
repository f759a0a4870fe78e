import type { ReactElement } from 'react';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { PAINT, type Region } from './geometry';
import { Part } from './Part';

/** Centred on the chimney's opening, from which the plume grows. */
const PLUME: Region = { cx: 76, cy: 14, radius: 84 };

/** Offsets 0% and 100% are omitted, so the animation starts and ends at the static drawing. */
const PUFF: CSSAnimationProperties = {
  animationName: css.keyframes({
    '45%': { opacity: 1 },
    '65%': { opacity: 0, transform: [{ scale: 1.25 }] },
    '66%': { opacity: 0, transform: [{ scale: 0.25 }] },
    '74%': { opacity: 1, transform: [{ scale: 0.55 }] },
  }),
  animationDuration: 2000,
  animationTimingFunction: 'linear',
};

const PUFF_LOOP: CSSAnimationProperties = { ...PUFF, animationIterationCount: 'infinite' };

/** The plume is one animated view, because each running animation delays a touch's response. */
export function Steam({ unit, isLooping }: { unit: number; isLooping: boolean }): ReactElement {
  return (
    <Part region={PLUME} unit={unit} animation={isLooping ? PUFF_LOOP : PUFF}>
      <Circle cx={84} cy={-2} r={10} fill={PAINT.white} />
      <Circle cx={104} cy={-20} r={15} fill={PAINT.white} />
      <Circle cx={120} cy={-16} r={11} fill={PAINT.white} />
      <Circle cx={146} cy={-34} r={9} fill={PAINT.white} opacity={0.7} />
    </Part>
  );
}
