import { BACKUP_STRINGS } from '@/data/strings/backupStrings';

import { Stack } from './routes';

export const backupScreens = (
  <>
    <Stack.Screen
      name="Backup"
      getComponent={() => require('@/components/backup/BackupScreen').BackupScreen}
      options={{ title: BACKUP_STRINGS.backupTitle }}
    />
    <Stack.Screen
      name="Restore"
      getComponent={() => require('@/components/backup/ImportScreen').ImportScreen}
      options={{ title: BACKUP_STRINGS.restoreTitle }}
    />
    <Stack.Screen
      name="StationImport"
      getComponent={() => require('@/components/backup/ImportScreen').ImportScreen}
      options={{ title: BACKUP_STRINGS.stationImportTitle }}
    />
    <Stack.Screen
      name="StationShare"
      getComponent={() => require('@/components/backup/StationShareScreen').StationShareScreen}
      options={{ title: BACKUP_STRINGS.shareTitle }}
    />
  </>
);
