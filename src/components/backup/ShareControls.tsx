import type { ReactElement } from 'react';

import { BACKUP_STRINGS, formatFileReady, formatLostFiles } from '@/data/strings/backupStrings';
import type { ArchiveShare } from '@/hooks/useBackupShare';

import { TransferProgress } from './TransferProgress';
import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';

interface Props {
  label: string;
  share: ArchiveShare;
}

/** The button that creates and shares a file, with its progress and its outcome. */
export function ShareControls({ label, share }: Props): ReactElement {
  const { percentage, sharedArchive, errorMessage, shareArchive } = share;
  if (percentage !== null) {
    return <TransferProgress label={BACKUP_STRINGS.creating} percentage={percentage} />;
  }
  return (
    <>
      {errorMessage ? <Banner kind="error" message={errorMessage} /> : null}
      {sharedArchive && (
        <Banner kind="success" message={formatFileReady(sharedArchive.byteCount)} />
      )}
      {sharedArchive && sharedArchive.lostFileCount > 0 && (
        <Banner kind="warning" message={formatLostFiles(sharedArchive.lostFileCount)} />
      )}
      <Button
        variant={sharedArchive ? 'secondary' : 'primary'}
        icon="share-outline"
        label={sharedArchive ? BACKUP_STRINGS.shareAgain : label}
        onPress={shareArchive}
      />
    </>
  );
}
