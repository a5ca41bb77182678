import type { Clock } from '../../clock.js';
import type { Database } from '../../db/database.js';
import type { UserRole } from '../../db/schema.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { enqueueEnquiryNotifications } from '../notifications/notification.service.js';
import { type LockedEnquiry, lockEnquiry, lockOpenEnquiry } from './enquiry.repository.js';
import { getCurrentStatus, getExpiryTime, getNextStatus } from './enquiryStatus.js';
import { appendThreadEntry } from './message.repository.js';
import { getCounterpartRole, getParticipantRole, type ThreadAccess } from './participants.js';
import { NO_REPLY_DEADLINE } from './replyDeadline.js';

export type EnquiryDependencies = Pick<Dependencies, 'database' | 'clock' | 'realtime'>;

/** What a participant's action works on. `enquiry.status` is the status at `now`. */
export interface ThreadContext {
  enquiry: LockedEnquiry;
  userId: string;
  role: UserRole;
  now: Date;
}

export function buildThreadContext(enquiry: LockedEnquiry, userId: string, now: Date): ThreadContext {
  const status = getCurrentStatus(enquiry, now);
  return { enquiry: { ...enquiry, status }, userId, role: getParticipantRole(enquiry, userId), now };
}

export async function lockThread(
  transaction: Database,
  access: ThreadAccess,
  clock: Clock,
): Promise<ThreadContext> {
  const enquiry = await lockEnquiry(transaction, access);
  if (!enquiry) throw createNotFoundError('enquiry', access.enquiryId);
  // The clock is read under the lock, so that a thread's timestamps follow its sequence.
  return buildThreadContext(enquiry, access.userId, clock.getNow());
}

export async function recordClose(
  transaction: Database,
  { enquiry, userId, role, now }: ThreadContext,
  reason?: string,
): Promise<void> {
  const { enquiryId, sequence } = await appendThreadEntry(
    transaction,
    {
      enquiryId: enquiry.id,
      kind: 'closed',
      senderRole: role,
      senderId: userId,
      body: reason,
      createdAt: now,
    },
    { status: getNextStatus(enquiry.status, 'close'), ...NO_REPLY_DEADLINE },
  );
  const recipientRole = getCounterpartRole(role);
  await enqueueEnquiryNotifications(
    transaction,
    { enquiryId, event: 'closed', recipientRole, sequence },
    now,
  );
}

export async function recordExpiry(transaction: Database, enquiry: LockedEnquiry, now: Date): Promise<void> {
  const { enquiryId, sequence } = await appendThreadEntry(
    transaction,
    { enquiryId: enquiry.id, kind: 'expired', createdAt: getExpiryTime(enquiry.createdAt) },
    { status: getNextStatus(enquiry.status, 'expire'), ...NO_REPLY_DEADLINE },
  );
  await enqueueEnquiryNotifications(
    transaction,
    { enquiryId, event: 'expired', recipientRole: 'seeker', sequence },
    now,
  );
}

/**
 * Throws `duplicate_enquiry` when the seeker has an open enquiry for the option. One that is due to expire
 * still occupies the unique index, so it is expired here and returned. The caller holds the user's lock.
 */
export async function ensureNoOpenEnquiry(
  transaction: Database,
  seekerId: string,
  planOptionId: string,
  now: Date,
): Promise<LockedEnquiry[]> {
  const openEnquiry = await lockOpenEnquiry(transaction, seekerId, planOptionId);
  if (!openEnquiry) return [];
  if (getCurrentStatus(openEnquiry, now) !== 'expired') {
    const message = `enquiry ${openEnquiry.id} is already open for planOptionId ${planOptionId}`;
    throw new ApiError('duplicate_enquiry', message, { enquiryId: openEnquiry.id });
  }
  await recordExpiry(transaction, openEnquiry, now);
  return [openEnquiry];
}
