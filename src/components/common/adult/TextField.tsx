import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

import { AppText } from '../AppText';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown below the field unless there is an error. */
  hint?: string;
  errorMessage?: string | null;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="caption" color={COLORS.danger} role="alert">
      {message}
    </AppText>
  );
}

export function TextField({ label, hint, errorMessage, style, ...props }: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.secondaryText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!errorMessage && styles.invalid,
          style,
        ]}
        {...props}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  input: {
    minHeight: TOUCH_TARGET.adult,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: COLORS.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.white,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
    // A text input, unlike text, does not swap left and right under RTL.
    textAlign: 'right',
    writingDirection: 'rtl',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  focused: { borderColor: COLORS.primary, outlineWidth: 2, outlineColor: COLORS.primarySoft },
  invalid: { borderColor: COLORS.danger },
});
