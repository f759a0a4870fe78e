import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../common/AppText';

/** A labelled choice of sound tiles. Six of them fit on one line of the narrowest phone. */
export function TileGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
});
