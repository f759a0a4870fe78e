import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';

/** The `contentContainerStyle` of an adult screen's scroll view or list. */
export function useAdultContentStyle(): StyleProp<ViewStyle> {
  const insets = useSafeAreaInsets();
  return [styles.column, styles.content, { paddingBottom: insets.bottom + SPACING.xl }];
}

interface Props {
  children: ReactNode;
  /** The main action. It stays visible above the keyboard. */
  footer?: ReactNode;
  /** Set it when `children` is a list that scrolls itself, styled by `useAdultContentStyle`. */
  hasOwnScrollView?: boolean;
}

export function AdultScreen({ children, footer, hasOwnScrollView }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useAdultContentStyle();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      {hasOwnScrollView ? (
        children
      ) : (
        <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  content: { flexGrow: 1, paddingTop: SPACING.lg, gap: SPACING.lg },
  // With large text and an open keyboard, a taller footer would hide the focused field.
  footer: {
    maxHeight: '50%',
    paddingTop: SPACING.md,
    backgroundColor: COLORS.white,
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
  },
  footerContent: { flexShrink: 1, gap: SPACING.sm },
});
