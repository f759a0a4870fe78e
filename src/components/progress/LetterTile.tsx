import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSound } from '@/domain/phonology/letters';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { POINTED_LINE_HEIGHT_RATIO } from '@/theme/typography';

import { AppText } from '../common/AppText';

const FONT_SIZE = 28;

export function LetterTile({ consonant }: { consonant: string }): ReactElement {
  return (
    <View style={styles.tile}>
      <AppText
        variant="pointed"
        color={COLORS.warning}
        maxFontSizeMultiplier={1.3}
        style={styles.letter}
      >
        {formatSound(consonant)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.warningSoft,
  },
  letter: { fontSize: FONT_SIZE, lineHeight: FONT_SIZE * POINTED_LINE_HEIGHT_RATIO },
});
