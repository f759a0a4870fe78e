import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Locomotive } from '../locomotive/Locomotive';

interface Props {
  title: string;
  message: string;
  /** Defaults to the locomotive. */
  picture?: ReactNode;
  backdropColor?: string;
  /** The action that ends the state. */
  children?: ReactNode;
}

/** An empty or error state that fills the screen. Large text takes the picture's space. */
export function EmptyState(props: Props): ReactElement {
  const { title, message, picture, backdropColor = COLORS.primarySoft, children } = props;
  const isLargeText = useLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && (
        <View style={[styles.backdrop, { backgroundColor: backdropColor }]}>
          {picture ?? <Locomotive width={132} />}
        </View>
      )}
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={COLORS.secondaryText} isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={COLORS.primary} aria-label={COMMON_STRINGS.loading} />
      <AppText aria-hidden color={COLORS.secondaryText}>
        {COMMON_STRINGS.loading}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  backdrop: {
    width: 184,
    height: 184,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  message: { maxWidth: 340, marginBottom: SPACING.sm },
});
