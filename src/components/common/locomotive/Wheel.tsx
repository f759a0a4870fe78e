import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { getRegionStyle, PAINT, type Region } from './geometry';

interface Props {
  region: Region;
  unit: number;
  /** The distance ridden to the left, in points. */
  distance?: SharedValue<number>;
}

export function Wheel({ region, unit, distance }: Props): ReactElement {
  const radius = region.radius * unit;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(distance?.get() ?? 0) / radius}rad` }],
  }));
  return (
    <View style={getRegionStyle(region, unit)}>
      <Animated.View style={rotationStyle}>
        <Svg width={radius * 2} height={radius * 2} viewBox="-20 -20 40 40">
          <Circle r={20} fill={PAINT.ink} />
          <Circle r={14.8} fill={PAINT.gold} />
          <Path
            d="M3.8-14.3-3.8 14.3M14.3-3.8-14.3 3.8M10.5 10.5-10.5-10.5"
            stroke={PAINT.darkGold}
            strokeWidth={2.8}
          />
          <Circle r={5.4} fill={PAINT.red} />
        </Svg>
      </Animated.View>
    </View>
  );
}
