import type { ReactElement } from 'react';

import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';

import { AdultScreen } from '../adult/AdultScreen';
import { EmptyState } from '../adult/StatusViews';

export function MissingStation(): ReactElement {
  return (
    <AdultScreen>
      <EmptyState title={STATION_STRINGS.missingTitle} message={STATION_STRINGS.missingMessage} />
    </AdultScreen>
  );
}
