import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { ApiError, type ErrorCode } from '../http/apiError.js';
import { type ListingRule, ListingRuleError } from '../modules/listings/listingRules.js';

export interface FormFailure {
  status: number;
  message?: string;
  /** By field name. Each completes a sentence that starts with the field's label. */
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

const MESSAGE_BY_RULE: Record<ListingRule, string> = {
  listing_incomplete: 'A listing needs an operator, a photo and a plan option before it can go live.',
  listing_not_approved: 'A draft cannot be paused. Seekers do not see it until you approve it.',
  last_photo: 'A live listing needs a photo. Add another one first, or pause the listing.',
  last_option: 'A live listing needs a plan option. Add another one first, or pause the listing.',
  listing_code_taken: 'That operator has another listing with this listing code. Change the code first.',
  unconfirmed_drafts:
    'More drafts became ready after you opened the list, so none was approved. Check it again.',
};

const CODE_FIELD_ERRORS: Partial<Record<ErrorCode, string>> = {
  invalid_code: 'is wrong or has expired',
  code_attempts_exhausted: 'was wrong too many times. Ask for a new one',
};

/** Returns undefined for an error that resubmitting the form cannot correct. */
export function describeFormFailure(error: unknown): FormFailure | undefined {
  if (error instanceof ListingRuleError) return { status: 409, message: MESSAGE_BY_RULE[error.rule] };
  if (!(error instanceof ApiError)) return undefined;

  const { status, code, details } = error;
  const { fieldErrors, retryAfterSeconds } = details;
  if (fieldErrors) return { status, fieldErrors };
  if (retryAfterSeconds) {
    const delay = formatDistanceStrict(0, retryAfterSeconds * 1000, { roundingMethod: 'ceil' });
    return { status, retryAfterSeconds, message: `Too many attempts. Try again in ${delay}.` };
  }
  const codeFieldError = CODE_FIELD_ERRORS[code];
  return codeFieldError ? { status, fieldErrors: { code: codeFieldError } } : undefined;
}
