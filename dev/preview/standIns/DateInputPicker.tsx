import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/platform';
import { DatePickerSheet, type CalendarProps } from '@/platform/DatePickerSheet';
import { colors, radii, sizes, spacing, typography } from '@/theme';

/** `min` and `max` restrict the browser's calendar, but a typed date can lie outside them. */
function DateInput({ title, value, minimumDate, maximumDate, onChange }: CalendarProps): ReactElement {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={title}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={inputStyle}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export function DateInputPicker(props: DatePickerProps): ReactElement {
  return <DatePickerSheet {...props} Calendar={DateInput} />;
}

const inputStyle: CSSProperties = {
  height: sizes.field,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  outlineColor: colors.primary,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
