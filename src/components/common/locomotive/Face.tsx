import type { ReactElement } from 'react';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { PAINT, type Region } from './geometry';
import { Part } from './Part';
import { LOOP } from '../animations';

export type Mood = 'calm' | 'happy' | 'encouraging';

const EYES: Region = { cx: 54, cy: 98, radius: 32 };
const MOUTH: Region = { cx: 54, cy: 122, radius: 22 };

const BROW_PATHS: Record<Mood, string> = {
  calm: 'M29 80q7-5 14-2M64 78q7-3 14 2',
  happy: 'M29 79q7-6 14-3M64 76q7-3 14 3',
  encouraging: 'M29 82q8-1 14-7M64 75q6 6 14 7',
};

/** BLINK restarts after each utterance, so its keyframes are early in the cycle. */
const BLINK: CSSAnimationProperties = {
  ...LOOP,
  animationName: css.keyframes({
    '10%': { transform: [{ scaleY: 1 }] },
    '13%': { transform: [{ scaleY: 0.1 }] },
    '16%': { transform: [{ scaleY: 1 }] },
  }),
  animationDuration: 3800,
};

const TALK: CSSAnimationProperties = {
  ...LOOP,
  animationName: css.keyframes({
    '25%': { transform: [{ scaleY: 0.35 }] },
    '50%': { transform: [{ scaleY: 0.85 }] },
    '75%': { transform: [{ scaleY: 0.45 }] },
  }),
  animationDuration: 560,
};

const STROKE = { stroke: PAINT.ink, strokeLinecap: 'round', fill: 'none' } as const;

interface Props {
  unit: number;
  mood: Mood;
  isSpeaking: boolean;
}

export function Face({ unit, mood, isSpeaking }: Props): ReactElement {
  return (
    <>
      <Part region={EYES} unit={unit}>
        <Path d={BROW_PATHS[mood]} strokeWidth={3} {...STROKE} />
      </Part>
      <Part region={EYES} unit={unit} animation={mood !== 'happy' && !isSpeaking && BLINK}>
        {mood === 'happy' ? (
          <Path d="M27 102q10-15 20 0M60 102q10-15 20 0" strokeWidth={5} {...STROKE} />
        ) : (
          [37, 70].map((cx) => (
            <G key={cx}>
              <Ellipse cx={cx} cy={98} rx={8} ry={11} fill={PAINT.ink} />
              <Circle cx={cx - 2.5} cy={93.5} r={3.2} fill={PAINT.white} />
            </G>
          ))
        )}
      </Part>
      <Part region={MOUTH} unit={unit} animation={isSpeaking && TALK}>
        {isSpeaking || mood === 'happy' ? (
          <>
            <Path d="M39 117h30q0 23-15 23t-15-23z" fill={PAINT.ink} />
            <Path d="M45 135q9-10 18 0-4 5-9 5t-9-5z" fill={PAINT.red} />
          </>
        ) : (
          <Path d="M41 119q13 14 26 0" strokeWidth={4.5} {...STROKE} />
        )}
      </Part>
    </>
  );
}
