import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSceneId, getStationIconUri } from '@/data/stationArt';
import {
  formatResetLabel,
  formatResetMessage,
  formatResetTitle,
  PROGRESS_STRINGS,
} from '@/data/strings/progressStrings';
import type { StationResult } from '@/domain/progress/stationResults';
import type { ChildProfile } from '@/domain/schemas/profile';
import type { Station } from '@/domain/schemas/station';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStoreValue } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getStationPalette } from '@/theme/stationPalettes';

import { ExerciseResultRow } from './ExerciseResultRow';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { ConfirmDialog } from '../common/adult/ConfirmDialog';
import { Row } from '../common/adult/Row';
import { Picture } from '../common/Picture';
import { Stars } from '../common/Stars';

interface Props {
  result: StationResult;
  profile: ChildProfile;
  now: Date;
}

export function StationCard({ result, profile, now }: Props): ReactElement {
  const { station, stars, exercises } = result;
  const [isConfirming, setConfirming] = useState(false);
  const backgroundColor = getStationPalette(getSceneId(station)).soft;
  return (
    <View>
      <RowCard>
        <Row
          title={station.title}
          leading={
            <View style={[styles.icon, { backgroundColor }]}>
              <Picture uri={getStationIconUri(station.iconId)} size={32} />
            </View>
          }
          trailing={<Stars starCount={stars} size={24} />}
        />
        {exercises.map((exercise) => (
          <ExerciseResultRow key={exercise.exerciseType} result={exercise} now={now} />
        ))}
        <View style={styles.reset}>
          <Button
            variant="plainDanger"
            label={PROGRESS_STRINGS.resetStation}
            accessibilityLabel={formatResetLabel(station.title)}
            onPress={() => setConfirming(true)}
          />
        </View>
      </RowCard>
      {isConfirming && (
        <ResetDialog station={station} profile={profile} onCancel={() => setConfirming(false)} />
      )}
    </View>
  );
}

interface ResetDialogProps {
  station: Station;
  profile: ChildProfile;
  onCancel(): void;
}

/** A successful reset removes the station from the list, which unmounts the dialog. */
function ResetDialog({ station, profile, onCancel }: ResetDialogProps): ReactElement {
  const resetStation = useStoreValue('records', (state) => state.resetStation);
  const showToast = useStoreValue('toast', (state) => state.showToast);
  const { isRunning, errorMessage, runAction } = useAsyncAction();

  async function confirmReset(): Promise<void> {
    await resetStation(profile.id, station.id);
    showToast(PROGRESS_STRINGS.resetDone);
  }

  return (
    <ConfirmDialog
      title={formatResetTitle(station.title)}
      message={formatResetMessage(profile.name)}
      confirmLabel={PROGRESS_STRINGS.resetConfirm}
      isBusy={isRunning}
      errorMessage={errorMessage}
      onConfirm={() => runAction(confirmReset)}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  icon: { padding: 6, borderRadius: RADIUS.control },
  reset: { alignItems: 'flex-start', paddingVertical: SPACING.xs / 2 },
});
