import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSoundLabel, PRACTICE_STRINGS } from '@/data/strings/practiceStrings';
import { formatSound } from '@/domain/phonology/letters';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { POINTED_LINE_HEIGHT_RATIO } from '@/theme/typography';

import { Card } from '../common/adult/Card';
import { CHIP_GAP, ChipGroup } from '../common/adult/Chip';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Large enough for a dagesh or a shin dot to be legible. */
const LETTER_FONT_SIZE = 26;
const OPTION_WIDTH = 49;

interface Props {
  consonants: string[];
  weakConsonants: string[];
  /** Null selects all sounds. */
  selectedConsonant: string | null;
  onSelect(consonant: string | null): void;
}

export function SoundChoiceCard(props: Props): ReactElement {
  const { consonants, weakConsonants, selectedConsonant, onSelect } = props;
  return (
    <Card title={PRACTICE_STRINGS.sound}>
      <ChipGroup label={PRACTICE_STRINGS.sound}>
        {[null, ...consonants].map((consonant) => (
          <SoundOption
            key={consonant ?? 'all'}
            consonant={consonant}
            isWeak={consonant !== null && weakConsonants.includes(consonant)}
            isSelected={consonant === selectedConsonant}
            onPress={() => onSelect(consonant)}
          />
        ))}
      </ChipGroup>
      {consonants.some((consonant) => weakConsonants.includes(consonant)) && (
        <AppText variant="caption">{PRACTICE_STRINGS.weakSoundNote}</AppText>
      )}
    </Card>
  );
}

interface SoundOptionProps {
  consonant: string | null;
  isWeak: boolean;
  isSelected: boolean;
  onPress(): void;
}

function SoundOption({ consonant, isWeak, isSelected, onPress }: SoundOptionProps): ReactElement {
  const color = isSelected ? COLORS.white : COLORS.text;
  return (
    <Touchable
      role="radio"
      accessibilityLabel={
        consonant === null ? PRACTICE_STRINGS.allSounds : formatSoundLabel(consonant, isWeak)
      }
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        consonant === null && styles.wideOption,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {consonant === null ? (
        <AppText variant="label" color={color}>
          {PRACTICE_STRINGS.allSounds}
        </AppText>
      ) : (
        <AppText variant="pointed" color={color} style={styles.letter}>
          {formatSound(consonant)}
        </AppText>
      )}
      {isWeak && (
        <View style={styles.flag}>
          <Icon name="flag" size={12} color={isSelected ? COLORS.white : COLORS.danger} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: OPTION_WIDTH,
    minHeight: TOUCH_TARGET.adult,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.inactive,
  },
  wideOption: { minWidth: 2 * OPTION_WIDTH + CHIP_GAP },
  selected: { backgroundColor: COLORS.primary, borderColor: COLORS.primary },
  pressed: { opacity: 0.65 },
  letter: { fontSize: LETTER_FONT_SIZE, lineHeight: LETTER_FONT_SIZE * POINTED_LINE_HEIGHT_RATIO },
  flag: { position: 'absolute', top: 3, end: 3 },
});
