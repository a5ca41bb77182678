const SUNDAY = 0;
/** As MM-DD: Republic Day, Independence Day and Gandhi Jayanti. */
const NATIONAL_HOLIDAYS = ['01-26', '08-15', '10-02'];

function isBusinessDay(utcDate: Date): boolean {
  const monthAndDay = utcDate.toISOString().slice(5, 10);
  return utcDate.getUTCDay() !== SUNDAY && !NATIONAL_HOLIDAYS.includes(monthAndDay);
}

/** Returns the first business day after `calendarDate`. Both are YYYY-MM-DD. */
export function getNextBusinessDay(calendarDate: string): string {
  const utcDate = new Date(calendarDate);
  do {
    utcDate.setUTCDate(utcDate.getUTCDate() + 1);
  } while (!isBusinessDay(utcDate));
  return utcDate.toISOString().slice(0, 10);
}
