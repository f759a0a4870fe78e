import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BACKUP_STRINGS } from '@/data/strings/backupStrings';
import { useBackupUnreadableData } from '@/hooks/useBackupUnreadableData';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { Card } from '../common/adult/Card';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function UnreadableDataCard({ isExporting }: { isExporting: boolean }): ReactElement | null {
  const { names, errorMessage, dismissNames } = useBackupUnreadableData(isExporting);
  if (names.length === 0) return null;
  return (
    <Card title={BACKUP_STRINGS.unreadableTitle}>
      {names.map((name) => (
        <View key={name} style={styles.row}>
          <Icon name="warning" size={20} color={COLORS.warning} />
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
        </View>
      ))}
      <AppText variant="caption">{BACKUP_STRINGS.unreadableMessage}</AppText>
      {errorMessage ? <Banner kind="error" message={errorMessage} /> : null}
      <Button variant="secondary" label={BACKUP_STRINGS.dismissUnreadable} onPress={dismissNames} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
