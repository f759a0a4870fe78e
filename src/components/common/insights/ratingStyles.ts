import type { Rating } from '@/domain/progress/accuracy';
import { COLORS, TONES } from '@/theme/colors';

import type { IconName } from '../Icon';

interface RatingStyle {
  /** The colour of text on `fill` or on white. */
  color: string;
  fill: string;
  /** The colour of bars and lines. */
  graphic: string;
  /** A shape that conveys the rating without colour. */
  icon: IconName;
}

const NEUTRAL_COLORS = {
  color: COLORS.secondaryText,
  fill: COLORS.background,
  graphic: COLORS.fieldBorder,
};

export const RATING_STYLES: Record<Rating, RatingStyle> = {
  strong: {
    color: COLORS.success,
    fill: COLORS.successSoft,
    graphic: TONES.green.fill,
    icon: 'checkmark-circle',
  },
  developing: {
    color: COLORS.warning,
    fill: COLORS.warningSoft,
    graphic: TONES.orange.fill,
    icon: 'contrast',
  },
  weak: { color: COLORS.danger, fill: COLORS.dangerSoft, graphic: TONES.red.edge, icon: 'warning' },
  insufficient: { ...NEUTRAL_COLORS, icon: 'hourglass-outline' },
  unplayed: { ...NEUTRAL_COLORS, icon: 'remove' },
};
