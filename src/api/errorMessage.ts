import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { i18n } from '@/i18n';

import { ApiError } from './errors';

/** Returns the reason for a failure in the user's words. */
export function getErrorMessage(error: unknown): string {
  const genericMessage = i18n.t('errors.unknown');
  if (!(error instanceof ApiError)) return genericMessage;

  // A newer server can send a code that this version of the app does not know.
  const reason = i18n.t(`errors.codes.${error.code}`, { defaultValue: genericMessage });
  if (error.retryAfterSeconds === undefined) return reason;

  const retryAfterMs = secondsToMilliseconds(error.retryAfterSeconds);
  const duration = formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' });
  return i18n.t('errors.retryAfter', { reason, duration });
}
