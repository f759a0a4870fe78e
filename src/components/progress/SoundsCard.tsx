import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatConfusions,
  formatInconclusiveSounds,
  formatMisses,
  INSIGHT_STRINGS,
} from '@/data/strings/insightStrings';
import { formatPractiseSoundLabel, PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import type { SoundInsight } from '@/domain/progress/soundInsights';
import { createSoundPlan } from '@/domain/progress/suggestion';
import type { ChildReport } from '@/domain/reports/childReport';
import type { PracticePlan } from '@/domain/schemas/practice';
import { useLargeText } from '@/hooks/useLargeText';
import { SPACING } from '@/theme/metrics';

import { LetterTile } from './LetterTile';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { Row } from '../common/adult/Row';
import { AppText } from '../common/AppText';

interface Props {
  report: ChildReport;
  onStart(plan: PracticePlan): void;
}

export function SoundsCard({ report, onStart }: Props): ReactElement {
  const { weakSounds, inconclusiveSounds } = report;
  return (
    <RowCard title={INSIGHT_STRINGS.sounds}>
      {weakSounds.map((sound) => (
        <SoundRow key={sound.consonant} sound={sound} onStart={onStart} />
      ))}
      {weakSounds.length === 0 && (
        <Row title={INSIGHT_STRINGS.noWeakSounds} description={INSIGHT_STRINGS.soundRule} />
      )}
      {inconclusiveSounds.length > 0 && (
        <AppText variant="caption" style={styles.row}>
          {formatInconclusiveSounds(inconclusiveSounds)}
        </AppText>
      )}
    </RowCard>
  );
}

interface SoundRowProps extends Pick<Props, 'onStart'> {
  sound: SoundInsight;
}

function SoundRow({ sound, onStart }: SoundRowProps): ReactElement {
  const isLargeText = useLargeText();
  const confusions = formatConfusions(sound);
  const button = (
    <Button
      variant="secondary"
      label={PROGRESS_STRINGS.practiseSound}
      accessibilityLabel={formatPractiseSoundLabel(sound.consonant)}
      onPress={() => onStart(createSoundPlan(sound))}
    />
  );
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <LetterTile consonant={sound.consonant} />
        <AppText variant="label" style={styles.misses}>
          {formatMisses(sound)}
        </AppText>
        {!isLargeText && button}
      </View>
      {confusions !== null && <AppText variant="caption">{confusions}</AppText>}
      {isLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  misses: { flex: 1 },
});
