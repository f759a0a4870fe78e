import type { ChildLayout } from '@/hooks/useChildLayout';

export interface MapLayout {
  /** The distance between two stations. */
  spacing: number;
  buildingWidth: number;
  /** The space before the first station and after the last. */
  margin: number;
  lineWidth: number;
  maxScroll: number;
  /** Where the buildings stand. */
  platformY: number;
  railY: number;
}

export function getMapLayout(
  { width, height, scale }: ChildLayout,
  stationCount: number,
): MapLayout {
  const spacing = Math.round(284 * scale);
  // The parked station sits off-centre, so that the next one is partly visible on a phone.
  const margin = Math.max(0, Math.min(width / 2 - spacing / 2 - 44 * scale, spacing * 0.6));
  const lineWidth = margin + spacing * (stationCount + 0.8);
  const railY = Math.round(height * 0.72);
  return {
    spacing,
    buildingWidth: 232 * scale,
    margin,
    lineWidth,
    maxScroll: Math.max(0, lineWidth - width),
    platformY: railY - 62 * scale,
    railY,
  };
}
