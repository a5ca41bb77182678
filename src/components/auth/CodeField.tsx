import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseTextInput } from '@/components/ui/BaseTextInput';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Typography } from '@/components/ui/Typography';
import { colors, sizes, spacing } from '@/theme';
import { CODE_LENGTH } from '@/utils/account/oneTimeCode';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the digit boxes, so that paste, autofill and screen readers see one field. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;

  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Card
              key={index}
              variant="outlined"
              style={[styles.box, index === activeIndex && styles.active, Boolean(error) && styles.invalid]}
            >
              <Typography variant="title">{code[index]}</Typography>
            </Card>
          ))}
        </View>
        <BaseTextInput
          aria-label={t('auth.code.label')}
          accessibilityHint={error}
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: sizes.field, alignItems: 'center', justifyContent: 'center', padding: 0 },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
