import type { ViewStyle } from 'react-native';

import { getBoxStyle } from '../placement';

/** The size of the drawing, in drawing units. The wheels touch its bottom edge. */
export const DRAWING = { width: 245, height: 200 } as const;

export const PAINT = {
  ink: '#27324D',
  slate: '#34507A',
  red: '#F2543D',
  darkRed: '#CF3D2B',
  gold: '#FFC933',
  darkGold: '#E39A12',
  teal: '#1FA8A0',
  darkTeal: '#178A84',
  cream: '#FFF3D6',
  glass: '#BDE9FA',
  blush: '#FF9E8F',
  white: '#FFFFFF',
} as const;

/** A square part of the drawing: its centre and half of its side, in drawing units. */
export interface Region {
  cx: number;
  cy: number;
  radius: number;
}

/** `unit` is the number of points per drawing unit. */
export function getRegionStyle({ cx, cy, radius }: Region, unit: number): ViewStyle {
  const side = radius * 2 * unit;
  return getBoxStyle({
    x: (cx - DRAWING.width / 2) * unit,
    y: cy * unit,
    width: side,
    height: side,
  });
}

export function getRegionViewBox({ cx, cy, radius }: Region): string {
  return `${cx - radius} ${cy - radius} ${radius * 2} ${radius * 2}`;
}
