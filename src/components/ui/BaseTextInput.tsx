import type { ReactElement, RefObject } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies, MAX_FONT_SCALE, typography } from '@/theme';

export interface BaseTextInputProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
}

/** An unframed TextInput in the app's type and colours. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
  return (
    <TextInput
      cursorColor={colors.primary}
      placeholderTextColor={colors.textSecondary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // Omits lineHeight, which misaligns the text of a single-line input on iOS.
  input: {
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
