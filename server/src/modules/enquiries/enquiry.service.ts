import { ApiError, createNotFoundError } from '../../http/apiError.js';
import type { Page } from '../../http/pagination.js';
import { emitEnquiryChanges } from './enquiry.events.js';
import { updateEnquiry } from './enquiry.repository.js';
import type { Enquiry, EnquiryListQuery } from './enquiry.schemas.js';
import { getNextStatus } from './enquiryStatus.js';
import { buildEnquiryView } from './enquiryView.js';
import { findEnquiryRow, listEnquiryRows } from './enquiryView.repository.js';
import type { ThreadAccess } from './participants.js';
import { NO_REPLY_DEADLINE } from './replyDeadline.js';
import { type EnquiryDependencies, lockThread, recordClose } from './thread.service.js';

export async function getEnquiry(
  { database, clock }: EnquiryDependencies,
  access: ThreadAccess,
): Promise<Enquiry> {
  const now = clock.getNow();
  const row = await findEnquiryRow(database, access, now);
  if (!row) throw createNotFoundError('enquiry', access.enquiryId);
  return buildEnquiryView(row, access.userId, now);
}

export async function listEnquiries(
  { database, clock }: EnquiryDependencies,
  userId: string,
  filters: EnquiryListQuery,
): Promise<Page<Enquiry>> {
  const now = clock.getNow();
  const { items, nextCursor } = await listEnquiryRows(database, userId, filters, now);
  return { items: items.map((row) => buildEnquiryView(row, userId, now)), nextCursor };
}

export async function closeEnquiry(
  dependencies: EnquiryDependencies,
  access: ThreadAccess,
  reason?: string,
): Promise<Enquiry> {
  const { database, clock, realtime } = dependencies;
  const changedEnquiries = await database.transaction().execute(async (transaction) => {
    const context = await lockThread(transaction, access, clock);
    const { enquiry } = context;
    if (getNextStatus(enquiry.status, 'close') === enquiry.status) return [];
    await recordClose(transaction, context, reason);
    return [enquiry];
  });
  emitEnquiryChanges(realtime, changedEnquiries);
  return getEnquiry(dependencies, access);
}

/** The operator's "No reply needed". */
export async function dismissReply(
  dependencies: EnquiryDependencies,
  access: ThreadAccess,
): Promise<Enquiry> {
  const { database, clock, realtime } = dependencies;
  const changedEnquiries = await database.transaction().execute(async (transaction) => {
    const { enquiry, role } = await lockThread(transaction, access, clock);
    if (role !== 'operator') throw createNotFoundError('inbox enquiry', enquiry.id);
    if (!enquiry.firstReplyAt) {
      throw new ApiError('first_reply_required', `enquiry ${enquiry.id} has no operator message yet`);
    }
    if (!enquiry.awaitingReplySince) return [];
    await updateEnquiry(transaction, enquiry.id, NO_REPLY_DEADLINE);
    return [enquiry];
  });
  emitEnquiryChanges(realtime, changedEnquiries);
  return getEnquiry(dependencies, access);
}
