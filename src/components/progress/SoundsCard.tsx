import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatConfusions,
  formatInconclusiveSounds,
  formatMisses,
  INSIGHT_STRINGS,
} from '@/data/strings/insightStrings';
import { formatPractiseSoundLabel } from '@/data/strings/progressStrings';
import type { SoundInsight } from '@/domain/progress/soundInsights';
import { createSoundPlan } from '@/domain/progress/suggestion';
import type { ChildReport } from '@/domain/reports/childReport';
import type { PracticePlan } from '@/domain/schemas/practice';
import { SPACING } from '@/theme/metrics';

import { LetterTile } from './LetterTile';
import { IconButton } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { Row } from '../common/adult/Row';
import { AppText } from '../common/AppText';

interface Props {
  report: ChildReport;
  onStart(plan: PracticePlan): void;
}

export function SoundsCard({ report, onStart }: Props): ReactElement {
  const { weakSounds, inconclusiveSounds } = report;

  function renderSound(sound: SoundInsight): ReactElement {
    return (
      <Row
        key={sound.consonant}
        title={formatMisses(sound)}
        description={formatConfusions(sound) ?? undefined}
        leading={<LetterTile consonant={sound.consonant} />}
        trailing={
          <View style={styles.action}>
            <IconButton
              icon="play-circle"
              accessibilityLabel={formatPractiseSoundLabel(sound.consonant)}
              onPress={() => onStart(createSoundPlan(sound))}
            />
          </View>
        }
      />
    );
  }

  return (
    <RowCard title={INSIGHT_STRINGS.sounds}>
      {weakSounds.length > 0 ? (
        weakSounds.map(renderSound)
      ) : (
        <Row title={INSIGHT_STRINGS.noWeakSounds} description={INSIGHT_STRINGS.soundRule} />
      )}
      {inconclusiveSounds.length > 0 && (
        <AppText variant="caption" style={styles.note}>
          {formatInconclusiveSounds(inconclusiveSounds)}
        </AppText>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: -SPACING.sm },
  note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
