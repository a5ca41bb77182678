import type { Database } from '../../db/database.js';
import { createNotFoundError, createValidationError } from '../../http/apiError.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { enqueueJobs } from '../../jobs/job.js';
import { enqueueEnquiryNotifications } from '../notifications/notification.service.js';
import { getSpaceStatus } from '../spaces/space.repository.js';
import { lockUser } from '../users/user.service.js';
import { emitEnquiryChanges } from './enquiry.events.js';
import type { EnquiryChanges, LockedEnquiry } from './enquiry.repository.js';
import { getNextStatus } from './enquiryStatus.js';
import { assertSpaceIsLive } from './enquiryValidation.js';
import {
  advanceReadCursor,
  appendThreadEntry,
  findMessageByIdempotencyKey,
  findThread,
  listMessageRows,
} from './message.repository.js';
import type { EnquiryMessage, MessageListQuery } from './message.schemas.js';
import { getCounterpartRole, getParticipantRole, type ThreadAccess } from './participants.js';
import { calculateReplyDeadline, NO_REPLY_DEADLINE } from './replyDeadline.js';
import { updateReplyTimeJob } from './replyTime.jobs.js';
import {
  type EnquiryDependencies,
  ensureNoOpenEnquiry,
  lockThread,
  type ThreadContext,
} from './thread.service.js';
import { assertWithinLimit, MESSAGE_LIMIT } from './writeLimit.service.js';

interface SendResult {
  message: EnquiryMessage;
  changedEnquiries: LockedEnquiry[];
}

async function findRetriedMessage(
  transaction: Database,
  { userId, enquiryId }: ThreadAccess,
  idempotencyKey?: string,
): Promise<EnquiryMessage | undefined> {
  if (!idempotencyKey) return undefined;
  const message = await findMessageByIdempotencyKey(transaction, userId, idempotencyKey);
  if (message && message.enquiryId !== enquiryId) {
    throw createValidationError({ 'idempotency-key': 'was already used for another enquiry' });
  }
  return message;
}

/** Returns the enquiries that had to expire first. */
async function recordReopen(
  transaction: Database,
  { enquiry, userId, role, now }: ThreadContext,
): Promise<LockedEnquiry[]> {
  const expiredEnquiries = await ensureNoOpenEnquiry(transaction, userId, enquiry.planOptionId, now);
  assertSpaceIsLive(enquiry.spaceId, await getSpaceStatus(transaction, enquiry.spaceId));
  await appendThreadEntry(transaction, {
    enquiryId: enquiry.id,
    kind: 'reopened',
    senderRole: role,
    senderId: userId,
    createdAt: now,
  });
  return expiredEnquiries;
}

function getReplyChanges({ enquiry, role, now }: ThreadContext): EnquiryChanges {
  if (role === 'operator') return { ...NO_REPLY_DEADLINE, firstReplyAt: enquiry.firstReplyAt ?? now };
  return enquiry.awaitingReplySince ? {} : calculateReplyDeadline(now);
}

async function recordMessage(
  transaction: Database,
  context: ThreadContext,
  body: string,
  idempotencyKey?: string,
): Promise<SendResult> {
  const { enquiry, userId, role, now } = context;
  const status = getNextStatus(enquiry.status, `${role}Message`);
  const expiredEnquiries = enquiry.status === 'closed' ? await recordReopen(transaction, context) : [];
  await assertWithinLimit(transaction, MESSAGE_LIMIT, userId, now);

  const message = await appendThreadEntry(
    transaction,
    {
      enquiryId: enquiry.id,
      kind: 'message',
      senderRole: role,
      senderId: userId,
      body,
      idempotencyKey,
      createdAt: now,
    },
    { status, ...getReplyChanges(context) },
  );
  const { enquiryId, sequence } = message;
  const recipientRole = getCounterpartRole(role);
  await enqueueEnquiryNotifications(
    transaction,
    { enquiryId, event: 'message', recipientRole, sequence },
    now,
  );

  if (role === 'operator' && !enquiry.firstReplyAt) {
    await enqueueJobs(transaction, updateReplyTimeJob, [{ spaceId: enquiry.spaceId }]);
  }
  return { message, changedEnquiries: [...expiredEnquiries, enquiry] };
}

export async function sendMessage(
  { database, clock, realtime }: EnquiryDependencies,
  access: ThreadAccess,
  body: string,
  idempotencyKey?: string,
): Promise<EnquiryMessage> {
  const { message, changedEnquiries } = await database.transaction().execute(async (transaction) => {
    // The user's lock guards the idempotency key and the limit. Taking it first avoids deadlock.
    await lockUser(transaction, access.userId);
    const context = await lockThread(transaction, access, clock);
    const retriedMessage = await findRetriedMessage(transaction, access, idempotencyKey);
    if (retriedMessage) return { message: retriedMessage, changedEnquiries: [] };
    return recordMessage(transaction, context, body, idempotencyKey);
  });
  emitEnquiryChanges(realtime, changedEnquiries, message);
  return message;
}

export async function listMessages(
  database: Database,
  access: ThreadAccess,
  query: MessageListQuery,
): Promise<Page<EnquiryMessage>> {
  const rows = await listMessageRows(database, access, query);
  // Every thread has sequence 1, so a participant's page is never empty.
  if (rows.length === 0) throw createNotFoundError('enquiry', access.enquiryId);
  return buildPage(rows, query.limit, (message) => message.sequence);
}

export async function markThreadRead(
  { database, realtime }: EnquiryDependencies,
  access: ThreadAccess,
  sequence: number,
): Promise<void> {
  const thread = await findThread(database, access);
  if (!thread) throw createNotFoundError('enquiry', access.enquiryId);
  const role = getParticipantRole(thread, access.userId);
  const hasMoved = await advanceReadCursor(
    database,
    thread.id,
    role,
    Math.min(sequence, thread.lastSequence),
  );
  if (hasMoved) emitEnquiryChanges(realtime, [thread]);
}
