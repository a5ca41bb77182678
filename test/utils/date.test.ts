import {
  addToCalendarDate,
  formatCalendarDate,
  formatRecentInstant,
  formatTime,
  getTodayInIndia,
  parseCalendarDate,
  serializeCalendarDate,
} from '@/utils/date';

afterEach(() => jest.useRealTimers());

describe('getTodayInIndia', () => {
  it.each([
    ['2027-01-08T18:29:59Z', '2027-01-08'],
    ['2027-01-08T18:30:00Z', '2027-01-09'],
  ])('at %s returns %s', (now, expectedDate) => {
    jest.useFakeTimers({ now: new Date(now) });

    expect(getTodayInIndia()).toBe(expectedDate);
  });
});

describe('formatCalendarDate', () => {
  it.each([
    ['full', 'Mon, 1 Feb 2027'],
    ['weekdayDayMonth', 'Mon, 1 Feb'],
    ['dayMonth', '1 Feb'],
    ['monthYear', 'February 2027'],
  ] as const)('formats style %s as %s', (style, expectedText) => {
    expect(formatCalendarDate('2027-02-01', style)).toBe(expectedText);
  });
});

describe('parseCalendarDate', () => {
  it('returns local midnight', () => {
    expect(parseCalendarDate('2027-02-01')).toEqual(new Date(2027, 1, 1));
  });
});

describe('serializeCalendarDate', () => {
  it.each([0, 23])('returns the local date at hour %d', (hour) => {
    expect(serializeCalendarDate(new Date(2027, 1, 1, hour))).toBe('2027-02-01');
  });
});

describe('addToCalendarDate', () => {
  it.each([
    ['2027-12-31', { days: 1 }, '2028-01-01'],
    ['2028-02-29', { years: 1 }, '2029-02-28'],
  ])('moves %s by %j to %s', (calendarDate, duration, expectedDate) => {
    expect(addToCalendarDate(calendarDate, duration)).toBe(expectedDate);
  });
});

describe('formatTime', () => {
  it.each([
    ['2027-01-09T06:12:00Z', '11:42 am'],
    ['2027-01-09T06:30:00Z', '12:00 pm'],
    ['2027-01-08T18:35:00Z', '12:05 am'],
  ])('formats %s as %s', (instant, expectedText) => {
    expect(formatTime(instant)).toBe(expectedText);
  });
});

describe('formatRecentInstant', () => {
  it.each([
    ['2027-01-08T18:30:00Z', '12:00 am'],
    ['2027-01-08T18:29:00Z', 'Fri'],
    ['2027-01-03T06:00:00Z', 'Sun'],
    ['2027-01-02T06:00:00Z', '2 Jan'],
    ['2025-12-20T06:00:00Z', '20 Dec 2025'],
  ])('formats %s as %s on 9 January 2027', (instant, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-01-09T06:00:00Z') });

    expect(formatRecentInstant(instant)).toBe(expectedText);
  });
});
