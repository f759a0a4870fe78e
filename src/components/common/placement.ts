import type { ViewStyle } from 'react-native';

/** `x` is physical: it grows to the right from the parent's centre line under any direction. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle around its centre. `y` grows downwards from the parent's top edge. */
export interface Box extends Point {
  width: number;
  height: number;
}

/**
 * Positions a view at `box`. It uses `translateX`, which right-to-left layout does not mirror, so
 * these coordinates agree with gesture translations.
 */
export function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return {
    position: 'absolute',
    top: y - height / 2,
    start: '50%',
    marginStart: -width / 2,
    width,
    height,
    transform: [{ translateX: x }],
  };
}
