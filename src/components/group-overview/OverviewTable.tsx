import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  EXERCISE_SHORT_NAMES,
  OVERVIEW_STRINGS,
  STATUS_NAMES,
} from '@/data/strings/overviewStrings';
import type {
  ChildOverview,
  OverviewSection,
  OverviewStatus,
} from '@/domain/progress/childOverview';
import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ChildRow } from './ChildRow';
import { Legend } from './Legend';
import { STATUS_STYLES } from './statusStyles';
import { useTableLayout } from './useTableLayout';
import { useAdultContentStyle } from '../common/adult/AdultScreen';
import { AppText } from '../common/AppText';
import { ExerciseIcon } from '../common/ExerciseIcon';
import { Icon } from '../common/Icon';

/** Index 0 is `ListHeaderComponent`, so 1 is the row of column names. */
const STICKY_INDEXES = [1];

type TableEntry =
  | { kind: 'columns'; key: string }
  | { kind: 'status'; key: OverviewStatus }
  | { kind: 'child'; key: string; overview: ChildOverview };

function listEntries(sections: OverviewSection[]): TableEntry[] {
  const sectionEntries = sections
    .filter(({ overviews }) => overviews.length > 0)
    .flatMap(({ status, overviews }): TableEntry[] => [
      { kind: 'status', key: status },
      ...overviews.map((overview) => ({
        kind: 'child' as const,
        key: overview.profile.id,
        overview,
      })),
    ]);
  return [{ kind: 'columns', key: 'columns' }, ...sectionEntries];
}

interface Props {
  sections: OverviewSection[];
  now: Date;
  header: ReactElement;
}

export function OverviewTable({ sections, now, header }: Props): ReactElement {
  const contentStyle = useAdultContentStyle();

  function renderEntry({ item }: { item: TableEntry }): ReactElement {
    if (item.kind === 'columns') return <ColumnNames />;
    if (item.kind === 'status') return <StatusHeading status={item.key} />;
    return <ChildRow overview={item.overview} now={now} />;
  }

  return (
    <FlatList
      data={listEntries(sections)}
      renderItem={renderEntry}
      stickyHeaderIndices={STICKY_INDEXES}
      // With clipping, Android loses a sticky header.
      removeClippedSubviews={false}
      initialNumToRender={14}
      contentContainerStyle={[contentStyle, styles.list]}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <View style={styles.tableEnd} />
          <Legend />
        </>
      }
    />
  );
}

/** Hidden from screen readers, because the label of each row names the exercises. */
function ColumnNames(): ReactElement {
  const layout = useTableLayout();
  return (
    <View aria-hidden style={styles.columnsBackdrop}>
      <View style={[layout.rowStyle, styles.columns]}>
        <View style={layout.nameStyle}>
          <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.corner}>
            {OVERVIEW_STRINGS.nameColumn}
          </AppText>
        </View>
        <View style={layout.cellsStyle}>
          {EXERCISE_TYPES.map((exerciseType) => (
            <View key={exerciseType} style={[layout.cellStyle, styles.column]}>
              <ExerciseIcon exerciseType={exerciseType} size={layout.isWide ? 32 : 24} />
              <AppText
                variant="caption"
                isCentered
                maxFontSizeMultiplier={1.2}
                style={!layout.isWide && styles.narrowColumnName}
              >
                {EXERCISE_SHORT_NAMES[exerciseType]}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

function StatusHeading({ status }: { status: OverviewStatus }): ReactElement {
  const { color, icon } = STATUS_STYLES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} role="heading" style={styles.statusName}>
        {STATUS_NAMES[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingHorizontal: SPACING.sm },
  columnsBackdrop: { backgroundColor: COLORS.background },
  columns: {
    paddingTop: SPACING.sm,
    borderTopStartRadius: RADIUS.adultCard,
    borderTopEndRadius: RADIUS.adultCard,
  },
  corner: { fontSize: 12 },
  column: { alignItems: 'center' },
  narrowColumnName: { fontSize: 11, lineHeight: 16, marginHorizontal: -SPACING.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    backgroundColor: COLORS.white,
  },
  statusName: { flex: 1 },
  tableEnd: {
    height: RADIUS.adultCard,
    marginTop: -1,
    marginBottom: SPACING.lg,
    borderBottomStartRadius: RADIUS.adultCard,
    borderBottomEndRadius: RADIUS.adultCard,
    backgroundColor: COLORS.white,
  },
});
