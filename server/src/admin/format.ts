import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getIdentityKind } from '../modules/auth/identifier.js';
import { formatPhoneNumber } from '../utils/phone.js';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-IN');
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats YYYY-MM-DD as "11 Jan 2027". */
export function formatDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy');
}

export function formatIdentifier(identifier: string): string {
  return getIdentityKind(identifier) === 'phone' ? formatPhoneNumber(identifier) : identifier;
}
