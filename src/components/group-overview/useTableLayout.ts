import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

interface TableLayout {
  isWide: boolean;
  rowStyle: StyleProp<ViewStyle>;
  nameStyle: StyleProp<ViewStyle>;
  cellsStyle: StyleProp<ViewStyle>;
  cellStyle: StyleProp<ViewStyle>;
}

/** The column widths that every row shares. With large text, the cells move below the name. */
export function useTableLayout(): TableLayout {
  const isLargeText = useLargeText();
  return {
    isWide: useWindowDimensions().width >= MAX_CONTENT_WIDTH,
    rowStyle: [styles.row, !isLargeText && styles.singleLine],
    nameStyle: [styles.group, !isLargeText && styles.name],
    cellsStyle: [styles.group, !isLargeText && styles.cells],
    cellStyle: styles.cell,
  };
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
    backgroundColor: COLORS.white,
  },
  singleLine: { flexDirection: 'row' },
  group: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '31%' },
  cells: { width: '69%' },
  cell: { flex: 1, paddingHorizontal: 1 },
});
