import { Fragment, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import type { ItemEditor } from '@/hooks/useItemEditor';
import type { PermissionState } from '@/hooks/usePermission';
import type { Recording } from '@/hooks/useRecording';

import { MissingFieldError } from './MissingFieldError';
import { PermissionNotice } from './PermissionNotice';
import { RecordingRow } from './RecordingRow';
import { Card } from '../common/adult/Card';

interface Props {
  editor: ItemEditor;
  recordings: Recording[];
  isRecording: boolean;
  microphone: PermissionState;
}

export function RecordingsCard(props: Props): ReactElement {
  const { editor, recordings, isRecording, microphone } = props;

  async function startRecording(recording: Recording): Promise<void> {
    Keyboard.dismiss();
    if (await microphone.requestAccess()) await recording.startRecording();
  }

  return (
    <Card title={ITEM_STRINGS.recordingsTitle}>
      <PermissionNotice permission={microphone} />
      {recordings.map((recording) => (
        <Fragment key={recording.field}>
          <RecordingRow
            recording={recording}
            audioUri={editor.draft[recording.field]}
            isDisabled={microphone.isRefused || isRecording}
            isPlaybackHidden={isRecording}
            onStart={() => void startRecording(recording)}
          />
          {recording.field === 'audioUri' && !isRecording && (
            <MissingFieldError editor={editor} field="audioUri" />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
