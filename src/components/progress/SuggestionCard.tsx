import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSuggestion } from '@/data/strings/insightStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import type { Suggestion } from '@/domain/progress/suggestion';
import type { PracticePlan } from '@/domain/schemas/practice';
import { TONES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { LetterTile } from './LetterTile';
import { Button } from '../common/adult/Button';
import { Card } from '../common/adult/Card';
import { RowIcon } from '../common/adult/Row';
import { AppText } from '../common/AppText';
import { ExerciseIcon } from '../common/ExerciseIcon';

interface Props {
  suggestion: Suggestion;
  onStart(plan: PracticePlan): void;
  onChoose(): void;
}

function SuggestionIcon({ suggestion }: Pick<Props, 'suggestion'>): ReactElement {
  switch (suggestion.kind) {
    case 'sound':
      return <LetterTile consonant={suggestion.sound.consonant} />;
    case 'skill':
      return <ExerciseIcon exerciseType={suggestion.skill.exerciseType} size={48} />;
    case 'onTrack':
      return <RowIcon name="checkmark-done" tone={TONES.green} />;
    case 'insufficient':
      return <RowIcon name="hourglass-outline" tone={TONES.blue} />;
  }
}

export function SuggestionCard({ suggestion, onStart, onChoose }: Props): ReactElement {
  const { title, reason } = describeSuggestion(suggestion);
  return (
    <Card>
      <View style={styles.summary}>
        <SuggestionIcon suggestion={suggestion} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption">{reason}</AppText>
        </View>
      </View>
      {'plan' in suggestion ? (
        <View style={styles.actions}>
          <View style={styles.mainAction}>
            <Button
              label={PROGRESS_STRINGS.startPractice}
              onPress={() => onStart(suggestion.plan)}
            />
          </View>
          <View style={styles.otherAction}>
            <Button variant="secondary" label={PROGRESS_STRINGS.otherPractice} onPress={onChoose} />
          </View>
        </View>
      ) : (
        <Button variant="secondary" label={PROGRESS_STRINGS.choosePractice} onPress={onChoose} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainAction: { flexGrow: 3, maxWidth: '100%' },
  otherAction: { flexGrow: 1, maxWidth: '100%' },
});
