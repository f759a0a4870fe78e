import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { AppText } from '../common/AppText';

interface Props {
  label: string;
  percentage: number;
}

export function TransferProgress({ label, percentage }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption">{`${percentage}%`}</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TOUCH_TARGET.adult, justifyContent: 'center', gap: SPACING.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: COLORS.divider },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: COLORS.primary },
});
