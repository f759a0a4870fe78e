import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoreValue } from '@/hooks/useStores';
import { TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

const RING_WIDTH = 5;

/** A blue ring around its parent while the voice names the option `id`. */
export function SpokenHighlight({
  id,
  radius = RADIUS.childCard,
}: {
  id: string;
  radius?: number;
}): ReactElement | null {
  const isSpoken = useStoreValue('speech', (state) => state.highlightId === id);
  if (!isSpoken) return null;
  return (
    <View testID="spoken-highlight" style={[styles.ring, { borderRadius: radius + RING_WIDTH }]} />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    backgroundColor: TONES.blue.fill,
    pointerEvents: 'none',
  },
});
