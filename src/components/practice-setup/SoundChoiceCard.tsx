import type { ReactElement } from 'react';

import { formatSoundLabel, PRACTICE_STRINGS } from '@/data/strings/practiceStrings';
import { formatSound } from '@/domain/phonology/letters';
import { COLORS } from '@/theme/colors';

import { Card } from '../common/adult/Card';
import { Chip, ChipGroup } from '../common/adult/Chip';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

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
        <Chip
          label={PRACTICE_STRINGS.allSounds}
          isSelected={selectedConsonant === null}
          onPress={() => onSelect(null)}
        />
        {consonants.map((consonant) => {
          const isWeak = weakConsonants.includes(consonant);
          const isSelected = consonant === selectedConsonant;
          const flagColor = isSelected ? COLORS.white : COLORS.danger;
          return (
            <Chip
              key={consonant}
              label={formatSound(consonant)}
              accessibilityLabel={formatSoundLabel(consonant, isWeak)}
              leading={isWeak && <Icon name="flag" size={14} color={flagColor} />}
              isSelected={isSelected}
              onPress={() => onSelect(consonant)}
            />
          );
        })}
      </ChipGroup>
      {consonants.some((consonant) => weakConsonants.includes(consonant)) && (
        <AppText variant="caption">{PRACTICE_STRINGS.weakSoundNote}</AppText>
      )}
    </Card>
  );
}
