import type { ReactElement } from 'react';

import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AdultScreen } from '../adult/AdultScreen';
import { Button } from '../adult/Button';
import { OutcomeState } from '../adult/OutcomeState';

export function MissingStation(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <AdultScreen
      footer={<Button label={STATION_STRINGS.leaveMissing} onPress={navigation.goBack} />}
    >
      <OutcomeState
        kind="error"
        title={STATION_STRINGS.missingTitle}
        message={STATION_STRINGS.missingMessage}
      />
    </AdultScreen>
  );
}
