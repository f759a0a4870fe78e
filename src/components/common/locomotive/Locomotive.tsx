import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties, type SharedValue } from 'react-native-reanimated';

import { Body } from './Body';
import { Face, type Mood } from './Face';
import { DRAWING, type Region } from './geometry';
import { Steam } from './Steam';
import { Wheel } from './Wheel';
import { Motion } from '../Motion';

export const LOCOMOTIVE_ASPECT_RATIO = DRAWING.width / DRAWING.height;

const WHEELS: Region[] = [
  { cx: 70, cy: 180, radius: 20 },
  { cx: 116, cy: 180, radius: 20 },
  { cx: 186, cy: 166, radius: 34 },
];

const HOP: CSSAnimationProperties = {
  animationName: css.keyframes({
    '40%': { transform: [{ translateY: -22 }, { rotate: '5deg' }] },
    '80%': { transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  }),
  animationDuration: 480,
  animationIterationCount: 2,
  animationTimingFunction: 'ease-in-out',
};

export interface LocomotiveProps {
  width: number;
  /** The locomotive hops when it becomes happy. */
  mood?: Mood;
  isSpeaking?: boolean;
  /** Each new value plays the steam animation once. When undefined, the animation loops. */
  puffKey?: number;
  /** The distance ridden to the left, in points. It turns the wheels. */
  distance?: SharedValue<number>;
}

export function Locomotive(props: LocomotiveProps): ReactElement {
  const { width, mood = 'calm', isSpeaking = false, puffKey, distance } = props;
  const unit = width / DRAWING.width;
  return (
    <View aria-hidden style={[styles.container, { width }]}>
      <Steam key={puffKey} unit={unit} isLooping={puffKey === undefined} />
      <Motion animation={mood === 'happy' && HOP}>
        <Body unit={unit} />
        <Face unit={unit} mood={mood} isSpeaking={isSpeaking} />
        {WHEELS.map((region) => (
          <Wheel key={region.cx} region={region} unit={unit} distance={distance} />
        ))}
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
