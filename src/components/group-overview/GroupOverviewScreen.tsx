import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_NAMES } from '@/data/strings/commonStrings';
import { formatGroupExportDescription, OVERVIEW_STRINGS } from '@/data/strings/overviewStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { groupByStatus } from '@/domain/progress/childOverview';
import { GROUPS, type Group } from '@/domain/schemas/profile';
import { useChildOverviews } from '@/hooks/useChildOverviews';
import { SPACING } from '@/theme/metrics';

import { OverviewTable } from './OverviewTable';
import { StatusCounts } from './StatusCounts';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Button } from '../common/adult/Button';
import { Chip, ChipGroup } from '../common/adult/Chip';
import { EmptyState } from '../common/adult/StatusViews';
import { ExportButton } from '../common/insights/ExportButton';
import { NoChildrenScreen, PendingRecords } from '../common/insights/RecordStates';

function getFilterName(group: Group | null): string {
  return group ? GROUP_NAMES[group] : OVERVIEW_STRINGS.allGroups;
}

export function GroupOverviewScreen(): ReactElement {
  const { overviews, now, ...loadState } = useChildOverviews();
  const [group, setGroup] = useState<Group | null>(null);

  if (!overviews) {
    return (
      <AdultScreen>
        <PendingRecords {...loadState} />
      </AdultScreen>
    );
  }
  if (overviews.length === 0) {
    return <NoChildrenScreen message={PROGRESS_STRINGS.noChildrenMessage} />;
  }

  const listed = overviews.filter(({ profile }) => group === null || profile.group === group);
  const filter = (
    <ChipGroup label={OVERVIEW_STRINGS.filter}>
      {[null, ...GROUPS].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={getFilterName(option)}
          isSelected={option === group}
          onPress={() => setGroup(option)}
        />
      ))}
    </ChipGroup>
  );

  if (listed.length === 0) {
    return (
      <AdultScreen>
        {filter}
        <EmptyState
          title={OVERVIEW_STRINGS.emptyGroupTitle}
          message={OVERVIEW_STRINGS.emptyGroupMessage}
        >
          <Button label={OVERVIEW_STRINGS.showAll} onPress={() => setGroup(null)} />
        </EmptyState>
      </AdultScreen>
    );
  }

  const sections = groupByStatus(listed);
  const profiles = listed.map(({ profile }) => profile);
  return (
    <AdultScreen hasOwnScrollView>
      <OverviewTable
        sections={sections}
        now={now}
        header={
          <View style={styles.header}>
            {filter}
            <StatusCounts sections={sections} />
          </View>
        }
      />
      <ExportButton
        title={OVERVIEW_STRINGS.exportTitle}
        options={[
          {
            request: { format: 'csv', profiles, subject: getFilterName(group) },
            description: formatGroupExportDescription(profiles.length),
          },
        ]}
      />
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
