import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';

interface Props {
  /** A heading above the card. */
  title?: string;
  children: ReactNode;
}

function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText variant="label" color={COLORS.secondaryText} role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

/** A white card with padding, for free content. */
export function Card({ title, children }: Props): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.content}>{children}</View>
    </Section>
  );
}

/** A white card of rows, with a divider between each two. */
export function RowCard({ title, children }: Props): ReactElement {
  return (
    <Section title={title}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  card: { backgroundColor: COLORS.white, borderRadius: RADIUS.adultCard, overflow: 'hidden' },
  content: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: COLORS.divider },
});
