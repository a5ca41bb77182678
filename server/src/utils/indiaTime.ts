// India has one time zone and no daylight saving time.
const INDIA_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;

/** Returns the calendar date in India at `instant`, as YYYY-MM-DD. */
export function getIndiaDate(instant: Date): string {
  return new Date(instant.getTime() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which `calendarDate` (YYYY-MM-DD) starts in India. */
export function getIndiaMidnight(calendarDate: string): Date {
  return new Date(Date.parse(calendarDate) - INDIA_UTC_OFFSET_MS);
}
