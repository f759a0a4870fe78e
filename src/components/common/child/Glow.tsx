import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { FLICKER } from '../animations';
import { Motion } from '../Motion';

const GLOW_WIDTH = 7;

/** A gold halo around its parent. Render it before the parent's other children. */
export function Glow({ radius = RADIUS.childCard }: { radius?: number }): ReactElement {
  return (
    <Motion animation={FLICKER} style={[styles.glow, { borderRadius: radius + GLOW_WIDTH }]} />
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    inset: -GLOW_WIDTH,
    borderWidth: 2,
    borderColor: TONES.gold.edge,
    backgroundColor: TONES.gold.fill,
    boxShadow: `0 0 22px 8px ${COLORS.glow}`,
    pointerEvents: 'none',
  },
});
