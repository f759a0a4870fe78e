import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { formatValidationSummary, ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import type { ItemDraft } from '@/domain/schemas/draft';
import { MAX_ITEM_COUNT, type CustomStation } from '@/domain/schemas/station';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useItemEditor } from '@/hooks/useItemEditor';
import { useLargeText } from '@/hooks/useLargeText';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePermission } from '@/hooks/usePermission';
import { usePhotoInput } from '@/hooks/usePhotoInput';
import { useRecording } from '@/hooks/useRecording';

import { PictureCard } from './PictureCard';
import { RecordingsCard } from './RecordingsCard';
import { RhymeCard } from './RhymeCard';
import { SoundsCard } from './SoundsCard';
import { WordCard } from './WordCard';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { UnsavedChangesDialog } from '../common/adult/ConfirmDialog';
import { ButtonRow } from '../common/editor/ButtonRow';
import { SaveProblemBanner } from '../common/editor/SaveProblemBanner';

interface Props {
  customStation: CustomStation;
  itemId: string;
  restoredDraft: ItemDraft | undefined;
  onAddAnother(): void;
}

export function ItemForm(props: Props): ReactElement {
  const { customStation, itemId, restoredDraft, onAddAnother } = props;
  const navigation = useAppNavigation();
  const isLargeText = useLargeText();
  const editor = useItemEditor(customStation, itemId, restoredDraft);
  const photoInput = usePhotoInput(editor);
  const microphone = usePermission('microphone');
  const recordings = [
    useRecording('audioUri', editor.updateDraft),
    useRecording('segmentedAudioUri', editor.updateDraft),
  ];
  const isRecording = recordings.some(({ status }) => status !== 'idle');
  const guard = useLeaveGuard(editor.isChanged || isRecording);

  const isAudioUnavailable = microphone.isRefused && editor.draft.audioUri === null;
  const isSaveDisabled = isAudioUnavailable || isRecording || photoInput.isBusy;
  const hasRoomForAnother = editor.context.otherItems.length + 1 < MAX_ITEM_COUNT;
  const summary = editor.isSubmitted ? formatValidationSummary(editor.validation) : null;

  function closeEditor(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  const saveAndAddButton = hasRoomForAnother && (
    <Button
      variant="secondary"
      label={ITEM_STRINGS.saveAndAdd}
      isDisabled={isSaveDisabled}
      onPress={() => void editor.saveItem(onAddAnother)}
    />
  );

  // With large text, a second button in the footer would leave no room above the keyboard.
  const footer = (
    <>
      <SaveProblemBanner
        errorMessage={summary ?? editor.saveErrorMessage}
        hasDraftWriteFailed={editor.hasWriteFailed}
      />
      <ButtonRow>
        <Button
          label={COMMON_STRINGS.save}
          isDisabled={isSaveDisabled}
          isBusy={editor.isSaving}
          onPress={() => void editor.saveItem(closeEditor)}
        />
        {!isLargeText && saveAndAddButton}
      </ButtonRow>
    </>
  );

  return (
    <AdultScreen footer={footer}>
      <WordCard editor={editor} />
      <PictureCard editor={editor} photoInput={photoInput} />
      <RecordingsCard
        editor={editor}
        recordings={recordings}
        isRecording={isRecording}
        microphone={microphone}
      />
      <SoundsCard editor={editor} />
      {editor.analysis.kind !== 'invalid' && <RhymeCard editor={editor} />}
      {isLargeText && saveAndAddButton}
      <UnsavedChangesDialog guard={guard} onDiscard={editor.discardDraft} />
    </AdultScreen>
  );
}
