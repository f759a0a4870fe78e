import { formatStationFileName } from '@/data/strings/backupStrings';
import type { CustomStation } from '@/domain/schemas/station';
import { exportStation } from '@/services/backup/exportArchive';

import { useBackupShare, type ArchiveShare } from './useBackupShare';
import { useServices } from './useStores';

export function useStationTransfer(customStation: CustomStation): ArchiveShare {
  const services = useServices();
  const fileName = formatStationFileName(customStation.station.title);
  return useBackupShare((onProgress) =>
    exportStation(services, customStation, { fileName, onProgress }),
  );
}
