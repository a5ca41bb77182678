import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';

import { parseCalendarDate } from '@/utils/date';

import type { DatePickerProps } from '../datePicker';

type DateProp = 'value' | 'minimumDate' | 'maximumDate';

/** Returns dates in the device's time zone, which the native pickers use, with `value` clamped to the range. */
export function parsePickerDates(dates: Pick<DatePickerProps, DateProp>): Record<DateProp, Date> {
  const minimumDate = parseCalendarDate(dates.minimumDate);
  const maximumDate = endOfDay(parseCalendarDate(dates.maximumDate));
  const value = clamp(parseCalendarDate(dates.value), { start: minimumDate, end: maximumDate });
  return { value, minimumDate, maximumDate };
}
