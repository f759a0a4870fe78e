import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import { listUnits } from '@/domain/editor/suggestUnits';
import { CONSONANTS, formatSound } from '@/domain/phonology/letters';
import { getConsonant } from '@/domain/phonology/phonemes';

import { SoundTile } from './SoundTile';
import { useAdultContentStyle } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { Card } from '../common/adult/Card';
import { ChipGroup } from '../common/adult/Chip';
import { AppText } from '../common/AppText';
import { FullScreenModal } from '../common/editor/FullScreenModal';

interface Props {
  title: string;
  selectedUnit: string | null;
  /** The letter that is selected at first comes from this unit. */
  initialUnit: string | undefined;
  onSelect(unit: string): void;
  onClose(): void;
}

/** Picks any unit by its letter and then its vowel. Render it only while it is open. */
export function SoundPicker(props: Props): ReactElement {
  const { title, selectedUnit, initialUnit = '?', onSelect, onClose } = props;
  const [consonant, setConsonant] = useState(getConsonant(initialUnit));
  const contentStyle = useAdultContentStyle();
  const units = listUnits(consonant);
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={contentStyle}>
        <Card>
          <ChipGroup isLabelVisible label={ITEM_STRINGS.letters}>
            {CONSONANTS.map((option) => (
              <SoundTile
                key={option}
                label={formatSound(option)}
                groupName={ITEM_STRINGS.letters}
                isSelected={option === consonant}
                onPress={() => setConsonant(option)}
              />
            ))}
          </ChipGroup>
          <AppText variant="caption">{ITEM_STRINGS.soundPickerHint}</AppText>
          <ChipGroup isLabelVisible label={ITEM_STRINGS.vowels}>
            {units.map((unit) => (
              <SoundTile
                key={unit}
                label={formatSound(unit)}
                groupName={ITEM_STRINGS.vowels}
                isSelected={unit === selectedUnit}
                onPress={() => onSelect(unit)}
              />
            ))}
          </ChipGroup>
        </Card>
        <Button
          label={ITEM_STRINGS.confirmSound}
          isDisabled={!units.some((unit) => unit === selectedUnit)}
          onPress={onClose}
        />
      </ScrollView>
    </FullScreenModal>
  );
}
