import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChildLayout } from '@/hooks/useChildLayout';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { FLICKER } from '../animations';
import { Motion } from '../Motion';

const GLOW_WIDTH = 8;

/** A gold halo around its parent. Render it before the parent's other children. */
export function Glow({ radius = RADIUS.childCard }: { radius?: number }): ReactElement {
  const ringWidth = GLOW_WIDTH * useChildLayout().scale;
  const shape = [styles.shape, { inset: -ringWidth, borderRadius: radius + ringWidth }];
  return (
    <>
      <Motion animation={FLICKER} style={[shape, styles.halo]} />
      <View style={[shape, styles.ring]} />
    </>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', pointerEvents: 'none' },
  halo: { boxShadow: `0 0 24px 14px ${COLORS.glow}` },
  ring: { borderWidth: 2.5, borderColor: COLORS.white, backgroundColor: TONES.gold.fill },
});
