import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStationIconUri } from '@/data/stationArt';
import { BACKUP_STRINGS } from '@/data/strings/backupStrings';
import { formatItemCount } from '@/data/strings/commonStrings';
import type { CustomStation } from '@/domain/schemas/station';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useCustomStation } from '@/hooks/useCustomStation';
import { useStationTransfer } from '@/hooks/useStationTransfer';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { ShareControls } from './ShareControls';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Card } from '../common/adult/Card';
import { AppText } from '../common/AppText';
import { MissingStation } from '../common/editor/MissingStation';
import { Picture } from '../common/Picture';

function StationShare({ customStation }: { customStation: CustomStation }): ReactElement {
  const { station, items } = customStation;
  const share = useStationTransfer(customStation);
  return (
    <AdultScreen>
      <Card>
        <View style={styles.header}>
          <Picture uri={getStationIconUri(station.iconId)} size={64} />
          <View style={styles.text}>
            <AppText variant="title" role="heading">
              {station.title}
            </AppText>
            <AppText variant="caption">{formatItemCount(items.length)}</AppText>
          </View>
        </View>
        <AppText color={COLORS.secondaryText}>{BACKUP_STRINGS.shareContents}</AppText>
        <ShareControls label={BACKUP_STRINGS.share} share={share} />
      </Card>
      <Card title={BACKUP_STRINGS.shareStepsTitle}>
        {BACKUP_STRINGS.shareSteps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText variant="heading" color={COLORS.primary}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </Card>
    </AdultScreen>
  );
}

export function StationShareScreen({ route }: ScreenProps<'StationShare'>): ReactElement {
  const customStation = useCustomStation(route.params.stationId);
  return customStation ? <StationShare customStation={customStation} /> : <MissingStation />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  step: { flexDirection: 'row', gap: SPACING.md },
});
