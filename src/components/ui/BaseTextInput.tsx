import type { ReactElement, RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors, inputTextStyle, MAX_FONT_SCALE } from '@/theme';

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
      style={[inputTextStyle, style]}
      {...inputProps}
    />
  );
}
