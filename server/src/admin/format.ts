import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getIdentityKind } from '../modules/auth/identifier.js';
import { formatPhoneNumber } from '../utils/phone.js';

/** Formats YYYY-MM-DD as "11 Jan 2027". */
export function formatDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy');
}

export function formatIdentifier(identifier: string): string {
  return getIdentityKind(identifier) === 'phone' ? formatPhoneNumber(identifier) : identifier;
}
