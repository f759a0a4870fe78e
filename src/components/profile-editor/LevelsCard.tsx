import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { formatFixedLevelCount, PROFILE_STRINGS } from '@/data/strings/profileStrings';
import { EMPTY_SUMMARY } from '@/domain/progress/learningSummary';
import { getLevel } from '@/domain/progress/levels';
import { EXERCISE_TYPES, type ExerciseType, type Level } from '@/domain/schemas/exercise';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useChildRecords } from '@/hooks/useChildRecords';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { TONES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { LevelRow } from './LevelRow';
import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { LoadingState } from '../common/adult/StatusViews';
import { AppText } from '../common/AppText';

interface Props {
  form: ProfileForm;
  /** Undefined for a new child. */
  storedProfile: ChildProfile | undefined;
}

export function LevelsCard({ form, storedProfile }: Props): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <RowCard>
      <Row
        title={PROFILE_STRINGS.levels}
        description={formatFixedLevelCount(Object.keys(form.fields.fixedLevels).length)}
        leading={<RowIcon name="speedometer" tone={TONES.teal} />}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && <LevelList form={form} storedProfile={storedProfile} />}
    </RowCard>
  );
}

function LevelList({ form: { fields, updateFields }, storedProfile }: Props): ReactElement {
  const profiles = useMemo(() => (storedProfile ? [storedProfile] : []), [storedProfile]);
  const { recordByChild, hasFailed, retry } = useChildRecords(profiles);
  if (!recordByChild && hasFailed) {
    return (
      <View style={styles.list}>
        <Banner kind="error" message={PROFILE_STRINGS.levelsFailed}>
          <Button variant="onTint" label={COMMON_STRINGS.retry} onPress={retry} />
        </Banner>
      </View>
    );
  }
  if (!recordByChild) return <LoadingState />;
  const summary = (storedProfile && recordByChild[storedProfile.id]?.summary) ?? EMPTY_SUMMARY;

  function setFixedLevel(exerciseType: ExerciseType, level: Level | undefined): void {
    const fixedLevels = { ...fields.fixedLevels, [exerciseType]: level };
    if (level === undefined) delete fixedLevels[exerciseType];
    updateFields({ fixedLevels });
  }

  return (
    <View style={styles.list}>
      <AppText variant="caption">{PROFILE_STRINGS.levelsHint}</AppText>
      {EXERCISE_TYPES.map((exerciseType) => (
        <LevelRow
          key={exerciseType}
          exerciseType={exerciseType}
          currentLevel={getLevel(fields, summary, exerciseType)}
          fixedLevel={fields.fixedLevels[exerciseType]}
          onChange={(level) => setFixedLevel(exerciseType, level)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.lg, gap: SPACING.xl },
});
