import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const VARIANTS = {
  primary: { backgroundColor: COLORS.primary, color: COLORS.white },
  secondary: { backgroundColor: COLORS.primarySoft, color: COLORS.primary },
  onTint: { backgroundColor: COLORS.white, color: COLORS.primary },
  plain: { backgroundColor: 'transparent', color: COLORS.primary },
  danger: { backgroundColor: COLORS.danger, color: COLORS.white },
  plainDanger: { backgroundColor: 'transparent', color: COLORS.danger },
};
const DISABLED_COLORS = { backgroundColor: COLORS.divider, color: COLORS.secondaryText };

interface Props {
  label: string;
  /** Replaces `label` for screen readers, where the visible label is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: Props): ReactElement {
  const {
    label,
    accessibilityLabel,
    onPress,
    variant = 'primary',
    icon,
    isDisabled,
    isBusy,
  } = props;
  const { backgroundColor, color } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="heading" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: string;
}

/** An icon with a full touch target, for headers and the end of rows. */
export function IconButton({
  icon,
  color = COLORS.primary,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} style={({ pressed }) => [styles.iconButton, pressed && styles.pressed]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET.adult,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET.adult,
    height: TOUCH_TARGET.adult,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
});
