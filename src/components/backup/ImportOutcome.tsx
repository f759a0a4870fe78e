import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const KINDS = {
  success: { icon: 'checkmark-circle', color: COLORS.success, fill: COLORS.successSoft },
  error: { icon: 'alert-circle', color: COLORS.danger, fill: COLORS.dangerSoft },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  title: string;
  message: string;
  note?: string;
}

export function ImportOutcome({ kind, title, message, note }: Props): ReactElement {
  const { icon, color, fill } = KINDS[kind];
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.container}>
      <View style={[styles.backdrop, { backgroundColor: fill }]}>
        <Icon name={icon} size={72} color={color} />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered style={styles.message}>
        {message}
      </AppText>
      {note ? (
        <AppText variant="caption" isCentered>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  backdrop: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  message: { maxWidth: 340 },
});
