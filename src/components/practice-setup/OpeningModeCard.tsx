import type { ReactElement } from 'react';

import { PRACTICE_STRINGS } from '@/data/strings/practiceStrings';

import { Card } from '../common/adult/Card';
import { Chip, ChipGroup } from '../common/adult/Chip';
import { AppText } from '../common/AppText';

interface Props {
  isConsonantOnly: boolean;
  onChange(isConsonantOnly: boolean): void;
}

export function OpeningModeCard({ isConsonantOnly, onChange }: Props): ReactElement {
  const mode = isConsonantOnly ? PRACTICE_STRINGS.consonantMode : PRACTICE_STRINGS.unitMode;
  return (
    <Card title={PRACTICE_STRINGS.openingMode}>
      <ChipGroup label={PRACTICE_STRINGS.openingMode}>
        <Chip
          label={PRACTICE_STRINGS.unitMode.name}
          isSelected={!isConsonantOnly}
          onPress={() => onChange(false)}
        />
        <Chip
          label={PRACTICE_STRINGS.consonantMode.name}
          isSelected={isConsonantOnly}
          onPress={() => onChange(true)}
        />
      </ChipGroup>
      <AppText variant="caption">
        <AppText variant="pointed">{mode.example}</AppText>
        {`  ${mode.description}`}
      </AppText>
    </Card>
  );
}
