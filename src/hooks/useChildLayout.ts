import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

const REFERENCE_WIDTH = 390;
const REFERENCE_HEIGHTS = { portrait: 760, landscape: 640 };
const MIN_SCALE = 0.82;
const MAX_SCALE = 1.6;

export interface ChildLayout {
  width: number;
  height: number;
  insets: EdgeInsets;
  /** 1 on a typical phone. Child screens multiply their sizes by it. */
  scale: number;
  /** The diameter of the round buttons in the top bar. */
  buttonSize: number;
  topBarTop: number;
  topBarBottom: number;
}

export function useChildLayout(): ChildLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const referenceHeight = REFERENCE_HEIGHTS[width > height ? 'landscape' : 'portrait'];
  const fittingScale = Math.min(width / REFERENCE_WIDTH, height / referenceHeight);
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, fittingScale));
  const buttonSize = TOUCH_TARGET.child * Math.min(1.3, Math.max(1, scale));
  const topBarTop = insets.top + SPACING.sm * scale;
  return {
    width,
    height,
    insets,
    scale,
    buttonSize,
    topBarTop,
    topBarBottom: topBarTop + buttonSize,
  };
}
