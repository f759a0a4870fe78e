import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/theme/colors';
import { EDGE_HEIGHT, RADIUS } from '@/theme/metrics';

export interface TileProps {
  /** Omit it to fit the content. */
  width?: number;
  height: number;
  tone?: Tone;
  radius?: number;
  isPressed?: boolean;
  children: ReactNode;
}

/** The shape of a child's card or button: a face over a darker edge that compresses on press. */
export function Tile(props: TileProps): ReactElement {
  const {
    width,
    height,
    tone = TONES.card,
    radius = RADIUS.childCard,
    isPressed,
    children,
  } = props;
  const shape = { height: height - EDGE_HEIGHT, borderRadius: radius };
  return (
    <View style={[styles.edge, shape, { width, backgroundColor: tone.edge }]}>
      <View
        style={[
          styles.face,
          shape,
          { backgroundColor: tone.fill },
          isPressed && styles.pressedFace,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { marginTop: EDGE_HEIGHT },
  face: { top: -EDGE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressedFace: { transform: [{ translateY: EDGE_HEIGHT - 1 }] },
});
