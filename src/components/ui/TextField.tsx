import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Omit<BaseTextInputProps, 'style'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength` it never truncates pasted text; the form validates the length. */
  characterLimit?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  characterLimit,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const localRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const inputRef = ref ?? localRef;
  const counter = characterLimit !== undefined && (
    <CharacterCounter length={inputProps.value.length} limit={characterLimit} />
  );

  return (
    <View style={style}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame label={label} counter={counter} isFocused={isFocused} isInvalid={Boolean(error)}>
          <BaseTextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={inputProps.multiline && styles.multiline}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 66, maxHeight: 176, textAlignVertical: 'top' },
});
