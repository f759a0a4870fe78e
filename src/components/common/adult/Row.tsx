import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Defaults to a chevron in a row that can be pressed. */
  trailing?: ReactNode;
  /** Set it when `onPress` shows or hides content below the row. */
  isExpanded?: boolean;
  onPress?(): void;
}

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-back';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function Row(props: Props): ReactElement {
  const { title, description, leading, trailing, isExpanded, onPress } = props;
  const chevron = <Icon name={getChevronName(isExpanded)} size={20} color={COLORS.fieldBorder} />;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </View>
      {trailing ?? (onPress && chevron)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={description ? `${title}, ${description}` : title}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Touchable>
  );
}

/** A coloured icon tile for `Row.leading`. */
export function RowIcon({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  return (
    <View style={[styles.icon, { backgroundColor: tone.fill }]}>
      <Icon name={name} color={COLORS.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: COLORS.pressed },
  text: { flex: 1 },
  icon: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
