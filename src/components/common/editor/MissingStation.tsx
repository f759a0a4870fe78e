import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/data/strings/backupStrings';

import { AdultScreen } from '../adult/AdultScreen';
import { EmptyState } from '../adult/StatusViews';

export function MissingStation(): ReactElement {
  return (
    <AdultScreen>
      <EmptyState
        title={BACKUP_STRINGS.stationMissingTitle}
        message={BACKUP_STRINGS.stationMissingMessage}
      />
    </AdultScreen>
  );
}
