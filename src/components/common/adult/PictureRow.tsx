import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { SPACING } from '@/theme/metrics';

interface Props {
  picture: ReactNode;
  children: ReactNode;
}

/** Shows `picture` beside a form's controls, or below them when large text needs the full width. */
export function PictureRow({ picture, children }: Props): ReactElement {
  const isLargeText = useLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={!isLargeText && styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  // A field at the top of the screen stays above the keyboard.
  column: { flexDirection: 'column-reverse', gap: SPACING.md },
  picture: { alignSelf: 'flex-start' },
  controls: { flex: 1 },
});
