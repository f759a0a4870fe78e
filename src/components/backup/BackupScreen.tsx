import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKUP_STRINGS, formatContents } from '@/data/strings/backupStrings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackupExport } from '@/hooks/useBackupExport';
import { useStoreValue } from '@/hooks/useStores';
import { COLORS, TONES } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { ShareControls } from './ShareControls';
import { UnreadableDataCard } from './UnreadableDataCard';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Banner } from '../common/adult/Banner';
import { Card, RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function BackupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const backup = useBackupExport();
  const childCount = useStoreValue('profiles', (state) => state.profiles.length);
  const stationCount = useStoreValue('stations', (state) => state.customStations.length);

  return (
    <AdultScreen>
      <UnreadableDataCard isExporting={backup.percentage !== null} />
      <Card>
        <View style={styles.header}>
          <RowIcon name="shield-checkmark" tone={TONES.green} />
          <View style={styles.text}>
            <AppText variant="heading" role="heading">
              {BACKUP_STRINGS.createTitle}
            </AppText>
            <AppText variant="caption">{formatContents(childCount, stationCount)}</AppText>
          </View>
        </View>
        <AppText color={COLORS.secondaryText}>{BACKUP_STRINGS.createDescription}</AppText>
        <View style={styles.privacyNote}>
          <Icon name="lock-open-outline" size={20} color={COLORS.warning} />
          <AppText variant="caption" color={COLORS.warning} style={styles.text}>
            {BACKUP_STRINGS.privacyWarning}
          </AppText>
        </View>
        {backup.sharedArchive && backup.hasUnsavedRounds && (
          <Banner kind="warning" message={BACKUP_STRINGS.unsavedRounds} />
        )}
        <ShareControls label={BACKUP_STRINGS.create} share={backup} />
      </Card>
      <RowCard title={BACKUP_STRINGS.fromFileTitle}>
        <Row
          title={BACKUP_STRINGS.restoreTitle}
          description={BACKUP_STRINGS.restoreDescription}
          leading={<RowIcon name="archive" tone={TONES.blue} />}
          onPress={() => navigation.navigate('Restore')}
        />
        <Row
          title={BACKUP_STRINGS.stationImportTitle}
          description={BACKUP_STRINGS.stationImportDescription}
          leading={<RowIcon name="train" tone={TONES.orange} />}
          onPress={() => navigation.navigate('StationImport')}
        />
      </RowCard>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  privacyNote: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
