import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';

import type { EnquiryStatus, UserRole } from '../../db/schema.js';
import { ApiError } from '../../http/apiError.js';

type EnquiryAction = `${UserRole}Message` | 'close' | 'expire';

export const OPEN_STATUSES: EnquiryStatus[] = ['sent', 'replied'];

const EXPIRY_HOURS = 14 * 24;

/** The status that each action leads to. Null refuses the action. */
const TRANSITIONS: Record<EnquiryStatus, Record<EnquiryAction, EnquiryStatus | null>> = {
  sent: { seekerMessage: 'sent', operatorMessage: 'replied', close: 'closed', expire: 'expired' },
  replied: { seekerMessage: 'replied', operatorMessage: 'replied', close: 'closed', expire: 'replied' },
  closed: { seekerMessage: 'replied', operatorMessage: null, close: 'closed', expire: 'closed' },
  expired: { seekerMessage: null, operatorMessage: null, close: null, expire: 'expired' },
};

export function isActionAllowed(status: EnquiryStatus, action: EnquiryAction): boolean {
  return TRANSITIONS[status][action] !== null;
}

/** Throws a 409 error when `status` refuses `action`. */
export function getNextStatus(status: EnquiryStatus, action: EnquiryAction): EnquiryStatus {
  const nextStatus = TRANSITIONS[status][action];
  if (nextStatus) return nextStatus;
  const errorCode = status === 'closed' ? 'enquiry_closed' : 'enquiry_expired';
  throw new ApiError(errorCode, `action ${action} is not allowed in status ${status}`);
}

export function getExpiryTime(createdAt: Date): Date {
  return addHours(createdAt, EXPIRY_HOURS);
}

/** An unanswered enquiry created at or before the returned instant has expired. */
export function getExpiryCutoff(now: Date): Date {
  return subHours(now, EXPIRY_HOURS);
}

/** Applies an expiry that is due but that the scheduled job has not stored yet. */
export function getCurrentStatus(
  enquiry: { status: EnquiryStatus; createdAt: Date },
  now: Date,
): EnquiryStatus {
  return enquiry.createdAt <= getExpiryCutoff(now) ? getNextStatus(enquiry.status, 'expire') : enquiry.status;
}
