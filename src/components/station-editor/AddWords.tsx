import type { ReactElement } from 'react';

import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import { MAX_ITEM_COUNT, type CustomStation } from '@/domain/schemas/station';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { TONES } from '@/theme/colors';

import { FooterBanner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { ButtonRow } from '../common/editor/ButtonRow';

interface Props {
  customStation: CustomStation;
}

function useWordRoutes(stationId: string): { openItemEditor(): void; openLibrary(): void } {
  const navigation = useAppNavigation();
  return {
    openItemEditor: () => navigation.navigate('ItemEditor', { stationId }),
    openLibrary: () => navigation.navigate('WordLibrary', { stationId }),
  };
}

/** Explains the two ways to add a word, in a station that has none. */
export function FirstWordsCard({ customStation }: Props): ReactElement {
  const { openItemEditor, openLibrary } = useWordRoutes(customStation.station.id);
  return (
    <RowCard title={STATION_STRINGS.addFirstWords}>
      <Row
        title={STATION_STRINGS.newWord}
        description={STATION_STRINGS.newWordDescription}
        leading={<RowIcon name="mic" tone={TONES.red} />}
        onPress={openItemEditor}
      />
      <Row
        title={STATION_STRINGS.builtInWords}
        description={STATION_STRINGS.builtInWordsDescription}
        leading={<RowIcon name="images" tone={TONES.teal} />}
        onPress={openLibrary}
      />
    </RowCard>
  );
}

export function AddWordButtons({ customStation }: Props): ReactElement {
  const { openItemEditor, openLibrary } = useWordRoutes(customStation.station.id);
  if (customStation.items.length >= MAX_ITEM_COUNT) {
    return <FooterBanner kind="info" message={STATION_STRINGS.stationFull} />;
  }
  return (
    <ButtonRow>
      <Button label={STATION_STRINGS.newWord} icon="add" onPress={openItemEditor} />
      <Button
        variant="secondary"
        label={STATION_STRINGS.builtInWords}
        icon="images-outline"
        onPress={openLibrary}
      />
    </ButtonRow>
  );
}
