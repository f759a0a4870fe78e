import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS } from '@/theme/colors';
import { TEXT_VARIANTS } from '@/theme/typography';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: string;
  isCentered?: boolean;
}

/** Text of adult screens. It follows the system font size; a caption is grey by default. */
export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const defaultColor = variant === 'caption' ? COLORS.secondaryText : COLORS.text;
  return (
    <Text
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'rtl' },
  centered: { textAlign: 'center' },
});
