import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INSIGHT_STRINGS } from '@/data/strings/insightStrings';
import { PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import type { ChildReport } from '@/domain/reports/childReport';
import type { ExerciseType } from '@/domain/schemas/exercise';
import { SPACING } from '@/theme/metrics';

import { SkillDetails } from './SkillDetails';
import { SkillRow } from './SkillRow';
import { RowCard } from '../common/adult/Card';
import { AppText } from '../common/AppText';

export function SkillsCard({ report }: { report: ChildReport }): ReactElement {
  const [expandedType, setExpandedType] = useState<ExerciseType | null>(null);
  const { skills, chartWeekCount, createdAt } = report;
  return (
    <View style={styles.section}>
      <RowCard title={INSIGHT_STRINGS.skills}>
        {skills.map((skill) => {
          const isExpanded = skill.exerciseType === expandedType;
          return (
            <View key={skill.exerciseType}>
              <SkillRow
                skill={skill}
                weekCount={chartWeekCount}
                isExpanded={isExpanded}
                onPress={() => setExpandedType(isExpanded ? null : skill.exerciseType)}
              />
              {isExpanded && (
                <SkillDetails skill={skill} weekCount={chartWeekCount} now={createdAt} />
              )}
            </View>
          );
        })}
      </RowCard>
      <AppText variant="caption" style={styles.note}>
        {`${PROGRESS_STRINGS.skillsHint} ${INSIGHT_STRINGS.accuracyNote}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
