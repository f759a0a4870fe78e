import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLICKER } from '../../src/components/common/animations';
import { Motion } from '../../src/components/common/Motion';
import { Touchable } from '../../src/components/common/Touchable';

/** The least that a child's screen has: one button and one looping animation. */
export function TouchReference(): ReactElement {
  return (
    <View style={styles.screen}>
      <Motion animation={FLICKER} style={styles.square} />
      <Touchable
        accessibilityLabel="reference"
        style={({ pressed }) => [styles.square, pressed && styles.pressed]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  square: { width: 100, height: 100, backgroundColor: 'black' },
  pressed: { transform: [{ translateY: 4 }] },
});
