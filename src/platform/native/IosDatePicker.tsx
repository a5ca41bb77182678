import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme';
import { serializeCalendarDate } from '@/utils/date';

import type { DatePickerProps } from '../datePicker';
import { DatePickerSheet, type CalendarProps } from '../DatePickerSheet';
import { parsePickerDates } from './pickerDates';

function InlineCalendar({ title, onChange, ...dates }: CalendarProps): ReactElement {
  return (
    <DateTimePicker
      {...parsePickerDates(dates)}
      testID="date-picker"
      accessibilityLabel={title}
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={colors.primary}
      style={styles.calendar}
      onValueChange={(_event, date) => onChange(serializeCalendarDate(date))}
    />
  );
}

export function IosDatePicker(props: DatePickerProps): ReactElement {
  // The calendar highlights the nearest date in range, so the sheet must confirm that same date.
  const valueInRange = serializeCalendarDate(parsePickerDates(props).value);
  return <DatePickerSheet {...props} value={valueInRange} Calendar={InlineCalendar} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
