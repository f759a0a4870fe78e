import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { FLICKER } from '../animations';
import { Motion } from '../Motion';

const GLOW_WIDTH = 8;

/** A gold halo around its parent. Render it before the parent's other children. */
export function Glow({ radius = RADIUS.childCard }: { radius?: number }): ReactElement {
  const shape = [styles.shape, { borderRadius: radius + GLOW_WIDTH }];
  return (
    <>
      <Motion animation={FLICKER} style={[shape, styles.halo]} />
      <View style={[shape, styles.ring]} />
    </>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', inset: -GLOW_WIDTH, pointerEvents: 'none' },
  halo: { boxShadow: `0 0 24px 14px ${COLORS.glow}` },
  ring: { borderWidth: 2.5, borderColor: COLORS.white, backgroundColor: TONES.gold.fill },
});
