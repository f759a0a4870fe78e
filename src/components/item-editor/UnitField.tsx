import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FIELD_STRINGS,
  formatOtherSoundLabel,
  ITEM_STRINGS,
} from '@/data/strings/itemEditorStrings';
import { changeSounds } from '@/domain/editor/itemDraft';
import { suggestClosingUnits, suggestOpeningUnits } from '@/domain/editor/suggestUnits';
import { formatClosingUnit, formatOpeningUnit } from '@/domain/editor/unitLabels';
import { getUnitAudioUri } from '@/domain/schemas/mediaUri';
import { useClipPlayback } from '@/hooks/useClipPlayback';
import type { ItemEditor } from '@/hooks/useItemEditor';
import { SPACING } from '@/theme/metrics';

import { MissingFieldError } from './MissingFieldError';
import { SoundPicker } from './SoundPicker';
import { SoundTile } from './SoundTile';
import { Button } from '../common/adult/Button';
import { ChipGroup } from '../common/adult/Chip';

const UNIT_FIELDS = {
  openingUnit: { unitIndex: 0, suggestUnits: suggestOpeningUnits, formatUnit: formatOpeningUnit },
  closingUnit: { unitIndex: -1, suggestUnits: suggestClosingUnits, formatUnit: formatClosingUnit },
};

interface Props {
  editor: ItemEditor;
  field: keyof typeof UNIT_FIELDS;
}

/** Offers the analysed unit, or else the likely ones. Selecting a unit plays it. */
export function UnitField({ editor, field }: Props): ReactElement {
  const { draft, analysis, updateDraft } = editor;
  const playClip = useClipPlayback();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const { unitIndex, suggestUnits, formatUnit } = UNIT_FIELDS[field];
  const { name } = FIELD_STRINGS[field];

  const selectedUnit = draft[field];
  const analysedUnit = analysis.units.at(unitIndex);
  const suggestedUnits = analysedUnit ? [analysedUnit] : suggestUnits(analysis.word);
  const units = [...new Set([...suggestedUnits, ...(selectedUnit ? [selectedUnit] : [])])];

  function selectUnit(unit: string): void {
    void updateDraft((current) => changeSounds(current, { [field]: unit }));
    void playClip(getUnitAudioUri(unit), unit);
  }

  return (
    <View style={styles.field}>
      <ChipGroup isLabelVisible label={name}>
        {units.map((unit) => (
          <SoundTile
            key={unit}
            label={formatUnit(analysis.word, unit)}
            groupName={name}
            isSelected={unit === selectedUnit}
            onPress={() => selectUnit(unit)}
          />
        ))}
        <Button
          variant="secondary"
          label={ITEM_STRINGS.otherSound}
          accessibilityLabel={formatOtherSoundLabel(name)}
          onPress={() => setPickerOpen(true)}
        />
      </ChipGroup>
      <MissingFieldError editor={editor} field={field} />
      {isPickerOpen && (
        <SoundPicker
          title={name}
          selectedUnit={selectedUnit}
          initialUnit={selectedUnit ?? units[0]}
          onSelect={selectUnit}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xs },
});
