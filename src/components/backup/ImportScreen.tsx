import type { ReactElement } from 'react';

import { BACKUP_STRINGS, IMPORT_STRINGS } from '@/data/strings/backupStrings';
import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useBackupImport } from '@/hooks/useBackupImport';

import { ArchiveContents } from './ArchiveContents';
import { TransferProgress } from './TransferProgress';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { OutcomeState } from '../common/adult/OutcomeState';
import { EmptyState } from '../common/adult/StatusViews';
import { AppText } from '../common/AppText';

/** Both routes accept both kinds of file. The route only chooses the opening text. */
export function ImportScreen({ route }: ScreenProps<'Restore' | 'StationImport'>): ReactElement {
  const navigation = useAppNavigation();
  const { preview, isBusy, percentage, isImported, errorMessage, pickArchive, confirmImport } =
    useBackupImport();
  const strings =
    IMPORT_STRINGS[preview?.kind ?? (route.name === 'Restore' ? 'backup' : 'station')];

  function renderContent(): ReactElement {
    if (isImported) {
      return (
        <OutcomeState kind="success" title={strings.doneTitle} message={strings.doneMessage} />
      );
    }
    if (errorMessage) {
      return (
        <OutcomeState kind="error" title={BACKUP_STRINGS.refusedTitle} message={errorMessage}>
          <AppText variant="caption" isCentered>
            {BACKUP_STRINGS.nothingChanged}
          </AppText>
        </OutcomeState>
      );
    }
    if (preview) return <ArchiveContents preview={preview} />;
    return <EmptyState title={strings.introTitle} message={strings.introMessage} />;
  }

  function renderFooter(): ReactElement {
    if (percentage !== null) {
      return <TransferProgress label={BACKUP_STRINGS.importing} percentage={percentage} />;
    }
    if (isImported) return <Button label={BACKUP_STRINGS.done} onPress={navigation.goBack} />;
    if (preview) {
      const confirmLabel = errorMessage ? COMMON_STRINGS.retry : strings.confirm;
      return (
        <>
          <Button label={confirmLabel} isBusy={isBusy} onPress={confirmImport} />
          <Button variant="plain" label={BACKUP_STRINGS.pickOtherFile} onPress={pickArchive} />
        </>
      );
    }
    const pickLabel = errorMessage ? BACKUP_STRINGS.pickOtherFile : BACKUP_STRINGS.pickFile;
    return (
      <Button icon="folder-open-outline" label={pickLabel} isBusy={isBusy} onPress={pickArchive} />
    );
  }

  return <AdultScreen footer={renderFooter()}>{renderContent()}</AdultScreen>;
}
