import { expressionBuilder, type ExpressionWrapper, sql, type SqlBool } from 'kysely';

import type { DB, EnquiryStatus } from '../../db/schema.js';
import { getIndiaDate } from '../../utils/indiaTime.js';
import { getExpiryCutoff, OPEN_STATUSES } from './enquiryStatus.js';

/** A condition on a row of `enquiries`, for any query that selects from that table without an alias. */
type EnquiryCondition = ExpressionWrapper<DB, 'enquiries', SqlBool>;

const eb = expressionBuilder<DB, 'enquiries'>();

export function buildParticipantCondition(userId: string): EnquiryCondition {
  return eb.or([eb('enquiries.seekerId', '=', userId), eb('enquiries.operatorId', '=', userId)]);
}

/** The statuses are literals, so that a cached plan can use the partial index on open enquiries. */
export function buildStoredAsOpenCondition(): EnquiryCondition {
  const openStatuses = OPEN_STATUSES.map((status) => sql.lit(status));
  return eb('enquiries.status', 'in', openStatuses);
}

/** Matches an enquiry that has expired while its stored status is still `sent`. */
export function buildExpiryDueCondition(now: Date): EnquiryCondition {
  return eb.and([eb('enquiries.status', '=', 'sent'), eb('enquiries.createdAt', '<=', getExpiryCutoff(now))]);
}

/** Counts a due expiry as done, like `getCurrentStatus`. */
export function buildStatusCondition(statuses: EnquiryStatus[], now: Date): EnquiryCondition {
  const hasStoredStatus = eb('enquiries.status', 'in', statuses);
  const isExpiryDue = buildExpiryDueCondition(now);
  if (statuses.includes('expired')) return eb.or([hasStoredStatus, isExpiryDue]);
  return eb.and([hasStoredStatus, eb.not(isExpiryDue)]);
}

export function buildNeedsReplyCondition(now: Date): EnquiryCondition {
  return eb.and([eb('enquiries.awaitingReplySince', 'is not', null), eb.not(buildExpiryDueCondition(now))]);
}

export function buildOverdueCondition(now: Date): EnquiryCondition {
  return eb.and([buildNeedsReplyCondition(now), eb('enquiries.replyDueDate', '<', getIndiaDate(now))]);
}
