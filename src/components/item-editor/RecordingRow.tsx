import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  formatRecordLabel,
  formatStopRecordingLabel,
  ITEM_STRINGS,
  RECORDING_STRINGS,
} from '@/data/strings/itemEditorStrings';
import { getFileName, type MediaUri } from '@/domain/schemas/mediaUri';
import type { Recording } from '@/hooks/useRecording';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ImportFailure } from './ImportFailure';
import { LevelMeter } from './LevelMeter';
import { Banner } from '../common/adult/Banner';
import { AppText } from '../common/AppText';
import { PlayButton } from '../common/editor/PlayButton';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BUTTON_SIZE = 56;
const BUTTON_COLORS = {
  empty: { backgroundColor: COLORS.primary, color: COLORS.white },
  recording: { backgroundColor: COLORS.danger, color: COLORS.white },
  recorded: { backgroundColor: COLORS.primarySoft, color: COLORS.primary },
  disabled: { backgroundColor: COLORS.divider, color: COLORS.secondaryText },
};

interface Props {
  recording: Recording;
  audioUri: MediaUri | null;
  /** True without microphone access, and while the other clip is being recorded. */
  isDisabled: boolean;
  isPlaybackHidden: boolean;
  onStart(): void;
}

function getButtonState({ recording, audioUri, isDisabled }: Props): keyof typeof BUTTON_COLORS {
  if (recording.status !== 'idle') return 'recording';
  if (isDisabled) return 'disabled';
  return audioUri === null ? 'empty' : 'recorded';
}

function RecordButton(props: Props): ReactElement {
  const { recording, audioUri, onStart } = props;
  const state = getButtonState(props);
  const { backgroundColor, color } = BUTTON_COLORS[state];
  const { title } = RECORDING_STRINGS[recording.field];
  const isRecording = state === 'recording';
  const isStopping = recording.status === 'stopping';
  return (
    <Touchable
      accessibilityLabel={
        isRecording ? formatStopRecordingLabel(title) : formatRecordLabel(title, audioUri !== null)
      }
      disabled={state === 'disabled' || isStopping}
      onPress={isRecording ? recording.stopRecording : onStart}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      {isStopping ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon name={isRecording ? 'stop' : 'mic'} size={26} color={color} />
      )}
    </Touchable>
  );
}

function ClipStatus({ audioUri, hint }: { audioUri: MediaUri | null; hint: string }): ReactElement {
  if (audioUri === null) return <AppText variant="caption">{hint}</AppText>;
  return (
    <View style={styles.status}>
      <Icon name="checkmark-circle" size={16} color={COLORS.success} />
      <AppText variant="caption" color={COLORS.success} style={styles.text}>
        {getFileName(audioUri) === null ? ITEM_STRINGS.builtInClip : ITEM_STRINGS.recorded}
      </AppText>
    </View>
  );
}

export function RecordingRow(props: Props): ReactElement {
  const { recording, audioUri, isPlaybackHidden } = props;
  const { field, status, notice, levels, mediaImport } = recording;
  const { title, hint } = RECORDING_STRINGS[field];
  return (
    <>
      <View style={styles.row}>
        <RecordButton {...props} />
        <View style={styles.text}>
          {status === 'idle' ? (
            <>
              <AppText variant="heading">{title}</AppText>
              <ClipStatus audioUri={audioUri} hint={hint} />
            </>
          ) : (
            <LevelMeter levels={levels} />
          )}
        </View>
        {audioUri !== null && !isPlaybackHidden && <PlayButton audioUri={audioUri} name={title} />}
      </View>
      {notice && (
        <Banner
          kind={notice === 'recordingFailed' ? 'error' : 'warning'}
          message={ITEM_STRINGS[notice]}
        />
      )}
      <ImportFailure mediaImport={mediaImport} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: 0.65 },
});
