import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FEEDBACK_STRINGS, formatRating } from '@/data/strings/feedbackStrings';
import { MAX_RATING } from '@/domain/schemas/feedback';
import { COLORS, TONES } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';

import { IconButton } from '../common/adult/Button';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface Props {
  rating: number | null;
  onChange(rating: number | null): void;
}

export function RatingField({ rating, onChange }: Props): ReactElement {
  return (
    <View>
      <AppText variant="label">{FEEDBACK_STRINGS.rating}</AppText>
      <View style={styles.row}>
        <View role="radiogroup" aria-label={FEEDBACK_STRINGS.rating} style={styles.stars}>
          {RATINGS.map((option) => (
            <Touchable
              key={option}
              role="radio"
              accessibilityLabel={formatRating(option)}
              aria-checked={option === rating}
              onPress={() => onChange(option)}
              style={({ pressed }) => [styles.star, pressed && styles.pressed]}
            >
              {option <= (rating ?? 0) ? (
                <Icon name="star" size={32} color={TONES.orange.fill} />
              ) : (
                <Icon name="star-outline" size={32} color={COLORS.fieldBorder} />
              )}
            </Touchable>
          ))}
        </View>
        {rating !== null && (
          <IconButton
            icon="close-circle-outline"
            color={COLORS.secondaryText}
            accessibilityLabel={FEEDBACK_STRINGS.clearRating}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  stars: { flexDirection: 'row' },
  star: {
    width: TOUCH_TARGET.adult,
    height: TOUCH_TARGET.adult,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
});
