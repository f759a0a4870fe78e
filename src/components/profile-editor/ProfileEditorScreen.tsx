import { useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { formatTileConflictError, PROFILE_STRINGS } from '@/data/strings/profileStrings';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useServices, useStores, useStoreValue } from '@/hooks/useStores';

import { DeleteProfileButton } from './DeleteProfileButton';
import { DetailsCard } from './DetailsCard';
import { LevelsCard } from './LevelsCard';
import { TileCard } from './TileCard';
import { AdultScreen, useAdultContentStyle } from '../common/adult/AdultScreen';
import { FooterBanner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { UnsavedChangesDialog } from '../common/adult/ConfirmDialog';

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>): ReactElement {
  const navigation = useAppNavigation();
  const { createId, getNow } = useServices();
  const { profiles } = useStores();
  const contentStyle = useAdultContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  // Read once, so that the form keeps its layout while the screen closes after a save or a delete.
  const [storedProfiles] = useState(useStoreValue('profiles', (state) => state.profiles));
  const storedProfile = storedProfiles.find(({ id }) => id === route.params?.childId);
  const [childId] = useState(() => storedProfile?.id ?? createId());
  const [wasSubmitted, setSubmitted] = useState(false);
  const form = useProfileForm(childId);
  const guard = useLeaveGuard(form.hasChanges);
  const { isRunning, errorMessage, runAction } = useAsyncAction();

  // A shared tile is accepted only when every tile is in use.
  const tileError = form.tileOwner && form.unusedTile && formatTileConflictError(form.tileOwner);
  const footerError = (wasSubmitted && tileError) || errorMessage;

  function closeEditor(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  async function saveProfile(): Promise<void> {
    setSubmitted(true);
    if (form.nameError) scrollViewRef.current?.scrollTo({ y: 0 });
    if (form.nameError || tileError) return;
    await profiles.getState().saveProfile({
      id: childId,
      lastStationId: storedProfile?.lastStationId ?? null,
      createdAt: storedProfile?.createdAt ?? getNow().toISOString(),
      ...form.fields,
      name: form.cleanName,
    });
    closeEditor();
  }

  return (
    <AdultScreen
      hasOwnScrollView
      footer={
        <>
          {footerError ? <FooterBanner kind="error" message={footerError} /> : null}
          <Button
            label={COMMON_STRINGS.save}
            isBusy={isRunning}
            onPress={() => void runAction(saveProfile)}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        {storedProfiles.length === 0 && (
          <Button
            variant="plain"
            label={PROFILE_STRINGS.restore}
            onPress={() => navigation.replace('Restore')}
          />
        )}
        <DetailsCard form={form} wasSubmitted={wasSubmitted} />
        <TileCard form={form} />
        <LevelsCard form={form} storedProfile={storedProfile} />
        {storedProfile && <DeleteProfileButton profile={storedProfile} onDeleted={closeEditor} />}
      </ScrollView>
      <UnsavedChangesDialog guard={guard} />
    </AdultScreen>
  );
}
