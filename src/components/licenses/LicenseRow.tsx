import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { License } from '@/data/licenses';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Row } from '../common/adult/Row';
import { AppText } from '../common/AppText';

/** Native text aligns to the start of its parent's layout direction, whatever its script. */
const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

export function LicenseRow({ title, description, text }: License): ReactElement {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <View>
      <Row
        title={title}
        description={description}
        isExpanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.panel, LEFT_TO_RIGHT]}>
          {text.split('\n\n').map((paragraph, index) => (
            <AppText
              key={index}
              variant="caption"
              color={COLORS.text}
              accessibilityLanguage="en"
              selectable
              style={styles.paragraph}
            >
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    margin: SPACING.md,
    marginTop: 0,
    padding: SPACING.md,
    gap: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.background,
  },
  paragraph: { writingDirection: 'ltr' },
});
