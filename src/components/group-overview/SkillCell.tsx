import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rating } from '@/domain/progress/accuracy';
import { COLORS } from '@/theme/colors';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RATING_STYLES } from '../common/insights/ratingStyles';

interface Props {
  rating: Rating;
  /** Shown only when the rating is a conclusion. */
  percent?: number;
}

export function SkillCell({ rating, percent }: Props): ReactElement {
  const { color, fill, icon } = RATING_STYLES[rating];
  const hasValue = percent !== undefined && rating !== 'insufficient' && rating !== 'unplayed';
  // A weak skill is the only dark cell, so it stands out in greyscale too.
  const [foreground, backgroundColor] = rating === 'weak' ? [COLORS.white, color] : [color, fill];
  return (
    <View style={[styles.cell, { backgroundColor }]}>
      {hasValue && (
        <AppText
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={1.6}
          style={styles.value}
        >
          {percent}
        </AppText>
      )}
      <Icon name={icon} size={hasValue ? 11 : 14} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 38,
    paddingVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  value: { fontSize: 13, lineHeight: 17 },
});
