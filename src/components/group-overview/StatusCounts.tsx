import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_NAMES } from '@/data/strings/overviewStrings';
import type { OverviewSection } from '@/domain/progress/childOverview';
import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { STATUS_STYLES } from './statusStyles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function StatusCounts({ sections }: { sections: OverviewSection[] }): ReactElement {
  const isLargeText = useLargeText();
  return (
    <View style={[styles.card, !isLargeText && styles.row]}>
      {sections.map(({ status, overviews }) => {
        const { color, icon } = STATUS_STYLES[status];
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={`${STATUS_NAMES[status]}: ${overviews.length}`}
            style={isLargeText ? styles.countRow : styles.count}
          >
            <View style={styles.value}>
              <Icon name={icon} size={18} color={color} />
              <AppText variant="title" color={color}>
                {overviews.length}
              </AppText>
            </View>
            <AppText variant="caption" isCentered={!isLargeText} style={styles.label}>
              {STATUS_NAMES[status]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.adultCard,
    backgroundColor: COLORS.white,
  },
  row: { flexDirection: 'row' },
  count: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1, fontSize: 13 },
});
