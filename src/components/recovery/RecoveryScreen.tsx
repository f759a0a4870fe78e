import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import { RECOVERY_STRINGS } from '@/data/strings/recoveryStrings';
import { COLORS, TONES } from '@/theme/colors';

import { EmptyState } from '../common/adult/StatusViews';
import { RoundButton } from '../common/child/TileButton';

interface Props {
  cause: keyof typeof RECOVERY_STRINGS;
  onRetry(): void;
}

/** Its one button needs no reading, so a child can carry on without an adult. */
export function RecoveryScreen({ cause, onRetry }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState {...RECOVERY_STRINGS[cause]}>
        <RoundButton
          icon="refresh"
          size={88}
          tone={TONES.green}
          accessibilityLabel={COMMON_STRINGS.retry}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.white },
  content: { flexGrow: 1 },
});
