import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { MESSAGE_KINDS } from './messageKinds';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  kind: keyof typeof MESSAGE_KINDS;
  message: string;
  /** An action below the message. */
  children?: ReactNode;
}

export function Banner({ kind, message, children }: Props): ReactElement {
  const { icon, color, fill } = MESSAGE_KINDS[kind];
  useAnnouncement(kind === 'info' ? null : message);
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.messageRow}>
        <Icon name={icon} size={20} color={color} />
        <AppText
          variant="caption"
          color={COLORS.text}
          role={kind === 'error' ? 'alert' : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** A banner in an `AdultScreen` footer. Short of space, it scrolls and the buttons stay in view. */
export function FooterBanner(props: Omit<Props, 'children'>): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.footerBanner}>
      <Banner {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  footerBanner: { flexGrow: 0, borderRadius: RADIUS.control },
  messageRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  message: { flex: 1 },
});
