import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/apiError.js';
import { enqueueEnquiryNotifications } from '../notifications/notification.service.js';
import { findPricedOption, type PricedOption } from '../spaces/planOption.repository.js';
import { calculateEstimate } from '../spaces/pricing.js';
import { updateUserRow } from '../users/user.repository.js';
import type { User } from '../users/user.schemas.js';
import { lockUser } from '../users/user.service.js';
import { emitEnquiryChanges } from './enquiry.events.js';
import { findEnquiryByIdempotencyKey, insertEnquiry, type LockedEnquiry } from './enquiry.repository.js';
import type { Enquiry, NewEnquiry } from './enquiry.schemas.js';
import { getEnquiry } from './enquiry.service.js';
import { assertDetailsAreValid, assertOptionIsAvailable } from './enquiryValidation.js';
import { appendThreadEntry } from './message.repository.js';
import { calculateReplyDeadline } from './replyDeadline.js';
import { type EnquiryDependencies, ensureNoOpenEnquiry } from './thread.service.js';
import { assertWithinLimit, ENQUIRY_LIMIT } from './writeLimit.service.js';

interface Submission extends NewEnquiry {
  seekerId: string;
  idempotencyKey?: string;
}

/** Returns the id of the enquiry that an earlier attempt at `submission` created. */
async function findRetriedEnquiryId(
  transaction: Database,
  { seekerId, idempotencyKey, planOptionId }: Submission,
): Promise<string | undefined> {
  if (!idempotencyKey) return undefined;
  const enquiry = await findEnquiryByIdempotencyKey(transaction, seekerId, idempotencyKey);
  if (enquiry && enquiry.planOptionId !== planOptionId) {
    throw createValidationError({ 'idempotency-key': 'was already used for another planOptionId' });
  }
  return enquiry?.id;
}

async function recordEnquiry(
  transaction: Database,
  submission: Submission,
  option: PricedOption,
  now: Date,
): Promise<LockedEnquiry> {
  const enquiry = await insertEnquiry(transaction, {
    ...submission,
    ...calculateReplyDeadline(now),
    plan: option.plan,
    optionLabel: option.label,
    optionSeats: option.seats,
    optionPriceInr: option.priceInr,
    optionGstIncluded: option.gstIncluded,
    estimatedTotalInr: calculateEstimate(option, submission.duration).totalInr,
    createdAt: now,
    lastActivityAt: now,
  });
  const { enquiryId, sequence } = await appendThreadEntry(transaction, {
    enquiryId: enquiry.id,
    kind: submission.message ? 'message' : 'created',
    senderRole: 'seeker',
    senderId: submission.seekerId,
    body: submission.message,
    createdAt: now,
  });
  await enqueueEnquiryNotifications(
    transaction,
    { enquiryId, event: 'created', recipientRole: 'operator', sequence },
    now,
  );
  return enquiry;
}

async function completeProfile(
  transaction: Database,
  { name, phone }: Pick<User, 'name' | 'phone'>,
  submission: Submission,
): Promise<void> {
  if (name && phone) return;
  await updateUserRow(transaction, submission.seekerId, {
    name: name || submission.contactName,
    phone: phone ?? submission.contactPhone,
  });
}

export async function createEnquiry(
  dependencies: EnquiryDependencies,
  seekerId: string,
  input: NewEnquiry,
  idempotencyKey?: string,
): Promise<Enquiry> {
  const { database, clock, realtime } = dependencies;
  const submission = { ...input, seekerId, idempotencyKey };

  const { enquiryId, changedEnquiries } = await database.transaction().execute(async (transaction) => {
    const profile = await lockUser(transaction, seekerId);
    // A retry skips every check: its start date may have passed, or its space been paused, since the commit.
    const retriedEnquiryId = await findRetriedEnquiryId(transaction, submission);
    if (retriedEnquiryId) return { enquiryId: retriedEnquiryId, changedEnquiries: [] };

    const now = clock.getNow();
    const option = await findPricedOption(transaction, input.planOptionId, input.teamSize);
    assertOptionIsAvailable(option, seekerId, input);
    assertDetailsAreValid(input, option, now);
    const expiredEnquiries = await ensureNoOpenEnquiry(transaction, seekerId, option.id, now);
    await assertWithinLimit(transaction, ENQUIRY_LIMIT, seekerId, now);

    const enquiry = await recordEnquiry(transaction, submission, option, now);
    await completeProfile(transaction, profile, submission);
    return { enquiryId: enquiry.id, changedEnquiries: [...expiredEnquiries, enquiry] };
  });

  emitEnquiryChanges(realtime, changedEnquiries);
  return getEnquiry(dependencies, { userId: seekerId, enquiryId });
}
