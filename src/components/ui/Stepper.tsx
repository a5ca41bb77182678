import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/ui/useFontScale';
import { fontFamilies, sizes, spacing } from '@/theme';

import { BaseTextInput } from './BaseTextInput';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

const INPUT_WIDTH = 48;
const DIGITS_PATTERN = /^\d*$/;

interface StepperProps {
  label: string;
  value: number;
  /** Receives only integers from `min` to `max`. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  hint?: string;
  labelVariant?: 'body' | 'bodyStrong';
  error?: string;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  hint,
  labelVariant = 'body',
  error,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const [draftText, setDraftText] = useState<string | null>(null);

  // The draft is ignored once `value` changes from outside, as when a form resets.
  const isDraftCurrent = draftText !== null && clampValue(Number(draftText), min, max) === value;
  // Text below `min` stays while it is being typed; text above `max` is replaced at once.
  const isDraftAboveMax = isDraftCurrent && Number(draftText) > max;
  const displayedText = isDraftCurrent && !isDraftAboveMax ? draftText : String(value);

  function stepValue(delta: number): void {
    setDraftText(null);
    onChange(clampValue(value + delta, min, max));
  }

  function changeText(text: string): void {
    const digits = text.trim();
    if (!DIGITS_PATTERN.test(digits)) return;
    setDraftText(digits);
    onChange(clampValue(Number(digits), min, max));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TitleBlock title={label} subtitle={hint} variant={labelVariant} />
        <IconButton
          icon="remove"
          variant="tinted"
          size="small"
          accessibilityLabel={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => stepValue(-1)}
        />
        <BaseTextInput
          aria-label={label}
          value={displayedText}
          onChangeText={changeText}
          onBlur={() => setDraftText(null)}
          inputMode="numeric"
          selectTextOnFocus
          style={[styles.input, { width: INPUT_WIDTH * fontScale }]}
        />
        <IconButton
          icon="add"
          variant="tinted"
          size="small"
          accessibilityLabel={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => stepValue(1)}
        />
      </View>
      <FieldError message={isDraftAboveMax ? t('common.maximumValue', { max }) : error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: sizes.touchTarget, fontFamily: fontFamilies.semibold, textAlign: 'center' },
});
