import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.25;

/** Whether the system font is too large for the columns of a table row to share one line. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
