import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getRegionStyle, getRegionViewBox, type Region } from './geometry';
import { Motion } from '../Motion';

interface Props {
  region: Region;
  unit: number;
  animation?: CSSAnimationProperties | false;
  /** SVG shapes in drawing units. */
  children: ReactNode;
}

/** A part of the drawing that is animated around the centre of its `region`. */
export function Part({ region, unit, animation, children }: Props): ReactElement {
  const side = region.radius * 2 * unit;
  return (
    <View style={getRegionStyle(region, unit)}>
      <Motion animation={animation}>
        <Svg width={side} height={side} viewBox={getRegionViewBox(region)}>
          {children}
        </Svg>
      </Motion>
    </View>
  );
}
