import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import type { ItemEditor } from '@/hooks/useItemEditor';
import { usePermission, type PermissionState } from '@/hooks/usePermission';
import type { PhotoInput } from '@/hooks/usePhotoInput';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { CameraModal } from './CameraModal';
import { ImportFailure } from './ImportFailure';
import { MissingFieldError } from './MissingFieldError';
import { PermissionNotice } from './PermissionNotice';
import { Banner } from '../common/adult/Banner';
import { Card } from '../common/adult/Card';
import { PictureRow } from '../common/adult/PictureRow';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/editor/ButtonRow';
import { PicturePicker } from '../common/editor/PicturePicker';
import { Thumbnail } from '../common/editor/Thumbnail';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const PREVIEW_SIZE = 76;

interface SourceButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function SourceButton({ icon, label, onPress }: SourceButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [styles.source, pressed && styles.pressed]}
    >
      <Icon name={icon} size={26} color={COLORS.primary} />
      <AppText variant="label" color={COLORS.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  editor: ItemEditor;
  photoInput: PhotoInput;
}

export function PictureCard({ editor, photoInput }: Props): ReactElement {
  const { draft, updateDraft } = editor;
  const camera = usePermission('camera');
  const library = usePermission('photoLibrary');
  const [openModal, setOpenModal] = useState<'camera' | 'drawings' | null>(null);
  // A refusal is explained only for the source that the adult last tried.
  const [triedName, setTriedName] = useState<PermissionState['name'] | null>(null);
  const triedPermission = [camera, library].find(({ name }) => name === triedName);

  async function openSource(permission: PermissionState, onGranted: () => void): Promise<void> {
    setTriedName(permission.name);
    if (await permission.requestAccess()) onGranted();
  }

  function openDrawings(): void {
    setTriedName(null);
    setOpenModal('drawings');
  }

  const preview = (
    <View
      accessible
      role="img"
      aria-label={draft.imageUri === null ? ITEM_STRINGS.noPicture : ITEM_STRINGS.chosenPicture}
    >
      <Thumbnail uri={draft.imageUri} size={PREVIEW_SIZE} />
      {photoInput.isBusy && <ActivityIndicator color={COLORS.primary} style={styles.spinner} />}
    </View>
  );
  return (
    <Card title={ITEM_STRINGS.pictureTitle}>
      <PictureRow picture={preview}>
        <ButtonRow>
          <SourceButton
            icon="camera"
            label={ITEM_STRINGS.camera}
            onPress={() => void openSource(camera, () => setOpenModal('camera'))}
          />
          <SourceButton
            icon="images"
            label={ITEM_STRINGS.library}
            onPress={() => void openSource(library, photoInput.pickFromLibrary)}
          />
          <SourceButton icon="color-palette" label={ITEM_STRINGS.drawings} onPress={openDrawings} />
        </ButtonRow>
      </PictureRow>
      {triedPermission && <PermissionNotice permission={triedPermission} />}
      {photoInput.errorMessage ? <Banner kind="error" message={photoInput.errorMessage} /> : null}
      <ImportFailure mediaImport={photoInput.mediaImport} />
      <MissingFieldError editor={editor} field="imageUri" />
      {openModal === 'camera' && (
        <CameraModal onCapture={photoInput.importCameraPhoto} onClose={() => setOpenModal(null)} />
      )}
      {openModal === 'drawings' && (
        <PicturePicker
          title={ITEM_STRINGS.drawingPickerTitle}
          selectedUri={draft.imageUri}
          onPick={({ imageUri }) => void updateDraft((current) => ({ ...current, imageUri }))}
          onClose={() => setOpenModal(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: RADIUS.adultCard,
    backgroundColor: COLORS.background,
  },
  source: {
    minHeight: PREVIEW_SIZE,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.primarySoft,
  },
  pressed: { opacity: 0.65 },
});
