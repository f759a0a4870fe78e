import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ANALYSIS_MESSAGES, FIELD_STRINGS, ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import { changeSounds } from '@/domain/editor/itemDraft';
import { MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';
import type { ItemEditor } from '@/hooks/useItemEditor';
import { SPACING } from '@/theme/metrics';

import { MissingFieldError } from './MissingFieldError';
import { SoundTile } from './SoundTile';
import { UnitField } from './UnitField';
import { Banner } from '../common/adult/Banner';
import { Card } from '../common/adult/Card';
import { ChipGroup } from '../common/adult/Chip';
import { FieldError } from '../common/adult/TextField';
import { AppText } from '../common/AppText';

const UNIT_COUNTS = Array.from({ length: MAX_COUNT_ANSWER }, (_, index) => index + 1);

export function SoundsCard({ editor }: { editor: ItemEditor }): ReactElement {
  const { draft, analysis, validation, isSubmitted, updateDraft } = editor;
  const message = ANALYSIS_MESSAGES[analysis.kind];
  const isAnalysed = analysis.units.length > 0;

  if (analysis.kind === 'invalid') {
    return (
      <Card title={ITEM_STRINGS.soundsTitle}>
        <AppText variant="caption">{message}</AppText>
      </Card>
    );
  }
  return (
    <Card title={ITEM_STRINGS.soundsTitle}>
      <Banner kind={isAnalysed ? 'success' : 'info'} message={message} />
      <ChipGroup isLabelVisible label={FIELD_STRINGS.unitCount.name}>
        {UNIT_COUNTS.map((unitCount) => (
          <SoundTile
            key={unitCount}
            label={String(unitCount)}
            groupName={FIELD_STRINGS.unitCount.name}
            isSelected={unitCount === draft.unitCount}
            onPress={() => void updateDraft((current) => changeSounds(current, { unitCount }))}
          />
        ))}
      </ChipGroup>
      {!isAnalysed && <AppText variant="caption">{ITEM_STRINGS.unitCountHint}</AppText>}
      <MissingFieldError editor={editor} field="unitCount" />
      <View style={styles.units}>
        <UnitField editor={editor} field="openingUnit" />
        <UnitField editor={editor} field="closingUnit" />
      </View>
      {isSubmitted && validation.hasConflictingUnits && (
        <FieldError message={ITEM_STRINGS.conflictingUnits} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
