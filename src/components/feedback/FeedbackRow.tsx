import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FEEDBACK_STRINGS,
  formatFeedbackHeading,
  formatShareLabel,
  formatShareStatus,
} from '@/data/strings/feedbackStrings';
import type { Feedback } from '@/domain/schemas/feedback';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Button } from '../common/adult/Button';
import { AppText } from '../common/AppText';

interface Props {
  feedback: Feedback;
  onShare(): void;
}

export function FeedbackRow({ feedback, onShare }: Props): ReactElement {
  const isShared = feedback.sharedAt !== null;
  return (
    <View style={styles.row}>
      <AppText variant="caption">{formatFeedbackHeading(feedback)}</AppText>
      <AppText numberOfLines={4}>{feedback.text}</AppText>
      <View style={styles.footer}>
        <AppText
          variant="caption"
          color={isShared ? undefined : COLORS.warning}
          style={styles.status}
        >
          {formatShareStatus(feedback)}
        </AppText>
        <Button
          variant="secondary"
          label={isShared ? FEEDBACK_STRINGS.shareAgain : FEEDBACK_STRINGS.share}
          accessibilityLabel={formatShareLabel(feedback)}
          onPress={onShare}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.lg, gap: SPACING.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  status: { flexGrow: 1, flexBasis: 140 },
});
