import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS } from '@/theme/colors';
import { FONTS, POINTED_LINE_HEIGHT_RATIO } from '@/theme/typography';

interface Props extends TextProps {
  size: number;
  color?: string;
  isPointed?: boolean;
}

/** Text inside the artwork. It scales with the screen rather than with the system font size. */
export function ChildText({
  size,
  color = COLORS.text,
  isPointed,
  style,
  ...props
}: Props): ReactElement {
  const lineHeight = size * (isPointed ? POINTED_LINE_HEIGHT_RATIO : 1.25);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { fontSize: size, lineHeight, color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: FONTS.child,
    textAlign: 'center',
    writingDirection: 'rtl',
    userSelect: 'none',
  },
});
