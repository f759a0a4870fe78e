import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { DRAWING, PAINT } from './geometry';

/** The parts of the locomotive that never move. */
export function Body({ unit }: { unit: number }): ReactElement {
  const { width, height } = DRAWING;
  return (
    <Svg width={width * unit} height={height * unit} viewBox={`0 0 ${width} ${height}`}>
      <Path d="M60 70 52 30h48l-8 40z" fill={PAINT.slate} />
      <Rect x={45} y={16} width={62} height={19} rx={9.5} fill={PAINT.gold} />
      <Path d="M112 68a15 17 0 0 1 30 0z" fill={PAINT.gold} />

      <Rect x={148} y={40} width={80} height={120} rx={14} fill={PAINT.teal} />
      <Rect x={148} y={122} width={80} height={34} fill={PAINT.darkTeal} />
      <Rect x={165} y={58} width={48} height={46} rx={14} fill={PAINT.cream} />
      <Rect x={170} y={63} width={38} height={36} rx={10} fill={PAINT.glass} />
      <Path d="M177 99l18-36h8l-18 36z" fill={PAINT.white} opacity={0.6} />
      <Path d="M136 46q0-22 22-24h60q22 2 22 24z" fill={PAINT.red} />
      <Rect x={134} y={38} width={108} height={11} rx={5.5} fill={PAINT.darkRed} />

      <Rect x={20} y={62} width={138} height={96} rx={42} fill={PAINT.red} />
      <Path d="M60 134h98v24H60z" fill={PAINT.darkRed} />
      <Rect x={122} y={62} width={12} height={96} fill={PAINT.gold} />
      <Rect x={86} y={70} width={28} height={8} rx={4} fill={PAINT.white} opacity={0.35} />
      <Circle cx={58} cy={108} r={52} fill={PAINT.darkRed} />
      <Circle cx={55} cy={108} r={46} fill={PAINT.cream} />
      <Ellipse cx={23} cy={117} rx={8} ry={6} fill={PAINT.blush} />
      <Ellipse cx={85} cy={117} rx={8} ry={6} fill={PAINT.blush} />

      <Rect x={22} y={154} width={212} height={17} rx={8} fill={PAINT.slate} />
      <Path d="M36 156 4 190q-3 6 4 6h34v-40z" fill={PAINT.gold} />
      <Path
        d="M32 168 20 192M39 170l-5 22"
        stroke={PAINT.darkGold}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
