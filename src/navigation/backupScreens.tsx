import { BackupScreen } from '@/components/backup/BackupScreen';
import { ImportScreen } from '@/components/backup/ImportScreen';
import { StationShareScreen } from '@/components/backup/StationShareScreen';
import { BACKUP_STRINGS } from '@/data/strings/backupStrings';

import { Stack } from './routes';

export const backupScreens = (
  <>
    <Stack.Screen
      name="Backup"
      getComponent={() => BackupScreen}
      options={{ title: BACKUP_STRINGS.backupTitle }}
    />
    <Stack.Screen
      name="Restore"
      getComponent={() => ImportScreen}
      options={{ title: BACKUP_STRINGS.restoreTitle }}
    />
    <Stack.Screen
      name="StationImport"
      getComponent={() => ImportScreen}
      options={{ title: BACKUP_STRINGS.stationImportTitle }}
    />
    <Stack.Screen
      name="StationShare"
      getComponent={() => StationShareScreen}
      options={{ title: BACKUP_STRINGS.shareTitle }}
    />
  </>
);
