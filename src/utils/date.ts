import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// India has no daylight saving time, and named time zones need Intl polyfills on Hermes.
const INDIA_UTC_OFFSET_MINUTES = 330;

const DATE_PATTERNS = {
  full: 'EEE, d MMM yyyy',
  weekdayDayMonth: 'EEE, d MMM',
  dayMonthYear: 'd MMM yyyy',
  dayMonth: 'd MMM',
  monthYear: 'MMMM yyyy',
  weekday: 'EEE',
};

/** Returns a Date whose UTC fields are the date and time in India at `instant`. */
function addIndiaOffset(instant: Date | string): Date {
  return addMinutes(instant, INDIA_UTC_OFFSET_MINUTES);
}

/** Returns the calendar date (YYYY-MM-DD) in India at `instant`. */
export function getDateInIndia(instant: Date | string): string {
  return addIndiaOffset(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getTodayInIndia(): string {
  return getDateInIndia(new Date());
}

/** Returns the start of `calendarDate` in the phone's time zone, as a date picker expects it. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** The inverse of `parseCalendarDate`. */
export function serializeCalendarDate(localDate: Date): string {
  return format(localDate, 'yyyy-MM-dd');
}

export function addToCalendarDate(calendarDate: string, duration: Duration): string {
  return serializeCalendarDate(add(parseCalendarDate(calendarDate), duration));
}

/** Returns 0 when `calendarDate` is today in India and 1 when it is yesterday. */
function countDaysSince(calendarDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(getTodayInIndia()), parseCalendarDate(calendarDate));
}

export function formatCalendarDate(calendarDate: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(calendarDate), DATE_PATTERNS[style]);
}

export function formatDateInIndia(instant: string, style: keyof typeof DATE_PATTERNS): string {
  return formatCalendarDate(getDateInIndia(instant), style);
}

/** Returns the time in India at `instant`, such as "11:42 am". */
export function formatTime(instant: Date | string): string {
  const indiaTime = addIndiaOffset(instant);
  const localTime = new Date(2000, 0, 1, indiaTime.getUTCHours(), indiaTime.getUTCMinutes());
  return format(localTime, 'h:mm aaa');
}

/** Returns the time for an `instant` today, its weekday within a week, and otherwise its date. */
export function formatRecentInstant(instant: Date | string): string {
  const calendarDate = getDateInIndia(instant);
  const elapsedDays = countDaysSince(calendarDate);

  if (elapsedDays <= 0) return formatTime(instant);
  if (elapsedDays < 7) return formatCalendarDate(calendarDate, 'weekday');
  return formatCalendarDate(calendarDate, elapsedDays < 365 ? 'dayMonth' : 'dayMonthYear');
}
