import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';
import { triggerLightHaptic } from '@/utils/haptics';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. The caller clears `value`. */
  onSend: (text: string) => void;
  /** Also the input's accessible name. */
  placeholder: string;
  characterLimit: number;
  isSendDisabled?: boolean;
  /** Replaces the send button while the input is blank. */
  emptyAction?: ReactNode;
  /** Replaces the input while leaving the trailing action mounted. */
  inputReplacement?: ReactNode;
  inputBackground?: 'background' | 'surface';
  ref?: BaseTextInputProps['ref'];
}

export function Composer({
  value,
  onChangeText,
  onSend,
  placeholder,
  characterLimit,
  isSendDisabled = false,
  emptyAction,
  inputReplacement,
  inputBackground = 'background',
  ref,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();

  const trimmedText = value.trim();
  const isBlank = trimmedText === '';
  const isTooLong = trimmedText.length > characterLimit;

  function sendText(): void {
    triggerLightHaptic();
    onSend(trimmedText);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.inputSlot}>
          {inputReplacement || (
            <BaseTextInput
              ref={ref}
              aria-label={placeholder}
              placeholder={placeholder}
              value={value}
              onChangeText={onChangeText}
              multiline
              style={[styles.input, { backgroundColor: colors[inputBackground] }]}
            />
          )}
        </View>
        {isBlank && emptyAction ? (
          emptyAction
        ) : (
          <IconButton
            icon="arrow-up"
            variant="primary"
            accessibilityLabel={t('common.send')}
            isDisabled={isSendDisabled || isBlank || isTooLong}
            onPress={sendText}
          />
        )}
      </View>
      {isTooLong && (
        <FieldError message={t('common.tooLong', { length: trimmedText.length, limit: characterLimit })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  inputSlot: { flex: 1 },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    textAlignVertical: 'center',
  },
});
