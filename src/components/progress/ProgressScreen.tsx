import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { INSIGHT_STRINGS } from '@/data/strings/insightStrings';
import {
  formatExportTitle,
  formatLastPlayed,
  PROGRESS_STRINGS,
} from '@/data/strings/progressStrings';
import type { ChildReport } from '@/domain/reports/childReport';
import type { ChildProfile } from '@/domain/schemas/profile';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useChildReport } from '@/hooks/useChildReport';
import { useChildSelection } from '@/hooks/useChildSelection';
import { usePracticeStart } from '@/hooks/usePractice';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { SkillsCard } from './SkillsCard';
import { SoundsCard } from './SoundsCard';
import { StationCard } from './StationCard';
import { SuggestionCard } from './SuggestionCard';
import { AdultScreen, useAdultContentStyle } from '../common/adult/AdultScreen';
import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { EmptyState } from '../common/adult/StatusViews';
import { AppText } from '../common/AppText';
import { ChildSelector } from '../common/insights/ChildSelector';
import { ExportButton } from '../common/insights/ExportButton';
import { NoChildrenScreen, PendingRecords } from '../common/insights/RecordStates';

export function ProgressScreen({ route }: ScreenProps<'Progress'>): ReactElement {
  const { profile, selectChild } = useChildSelection(route.params?.childId);
  if (!profile) return <NoChildrenScreen message={PROGRESS_STRINGS.noChildrenMessage} />;
  return <ChildProgress profile={profile} onSelectChild={selectChild} />;
}

interface ChildProgressProps {
  profile: ChildProfile;
  onSelectChild(childId: string): void;
}

function ChildProgress({ profile, onSelectChild }: ChildProgressProps): ReactElement {
  const navigation = useAppNavigation();
  const contentStyle = useAdultContentStyle();
  const { report, ...loadState } = useChildReport(profile);
  const openPracticeSetup = (): void =>
    navigation.navigate('PracticeSetup', { childId: profile.id });

  if (!report || report.lastPlayedTime === null) {
    return (
      <AdultScreen>
        <ChildSelector profile={profile} onSelect={onSelectChild} />
        {report ? (
          <EmptyState
            title={INSIGHT_STRINGS.noPractice}
            message={PROGRESS_STRINGS.noPracticeMessage}
          >
            <Button label={PROGRESS_STRINGS.choosePractice} onPress={openPracticeSetup} />
          </EmptyState>
        ) : (
          <PendingRecords {...loadState} />
        )}
      </AdultScreen>
    );
  }

  const detail = formatLastPlayed(report.lastPlayedTime, report.createdAt);
  return (
    <AdultScreen hasOwnScrollView>
      <FlatList
        data={report.stations}
        keyExtractor={({ station }) => station.id}
        renderItem={({ item }) => (
          <StationCard result={item} profile={profile} now={report.createdAt} />
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.list]}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <View style={styles.header}>
            <ChildSelector profile={profile} detail={detail} onSelect={onSelectChild} />
            <Insights report={report} onChoosePractice={openPracticeSetup} />
          </View>
        }
        ListEmptyComponent={<Banner kind="info" message={PROGRESS_STRINGS.noStations} />}
      />
      <ExportButton
        title={formatExportTitle(profile.name)}
        options={[
          {
            request: { format: 'pdf', report },
            description: PROGRESS_STRINGS.exportPdfDescription,
          },
          {
            request: { format: 'csv', profiles: [profile], subject: profile.name },
            description: PROGRESS_STRINGS.exportCsvDescription,
          },
        ]}
      />
    </AdultScreen>
  );
}

interface InsightsProps {
  report: ChildReport;
  onChoosePractice(): void;
}

function Insights({ report, onChoosePractice }: InsightsProps): ReactElement {
  const startPractice = usePracticeStart(report.profile.id);
  return (
    <>
      <SuggestionCard
        suggestion={report.suggestion}
        onStart={startPractice}
        onChoose={onChoosePractice}
      />
      <SkillsCard report={report} />
      <SoundsCard report={report} onStart={startPractice} />
      <AppText variant="label" color={COLORS.secondaryText} role="heading" style={styles.title}>
        {INSIGHT_STRINGS.stations}
      </AppText>
    </>
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  // A virtualized list does not include a gap in the offsets of its cells.
  list: { gap: 0 },
  header: { gap: SPACING.lg, marginBottom: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  separator: { height: SPACING.md },
});
