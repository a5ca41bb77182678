import type { Database } from '../../db/database.js';
import { lockUser } from '../users/user.service.js';
import { lockSeekerEnquiries } from './enquiry.repository.js';
import { OPEN_STATUSES } from './enquiryStatus.js';
import type { EnquiryParticipants } from './participants.js';
import { eraseSeekerContent } from './seekerDeletion.repository.js';
import { buildThreadContext, recordClose } from './thread.service.js';

/**
 * Closes the seeker's open enquiries, then erases their contact details and text. Call it before deleting
 * the user, and pass the result to `emitEnquiryChanges` after the commit.
 */
export async function anonymiseSeekerEnquiries(
  transaction: Database,
  seekerId: string,
  now: Date,
): Promise<EnquiryParticipants[]> {
  await lockUser(transaction, seekerId);
  const enquiries = await lockSeekerEnquiries(transaction, seekerId);
  for (const enquiry of enquiries) {
    const context = buildThreadContext(enquiry, seekerId, now);
    if (OPEN_STATUSES.includes(context.enquiry.status)) await recordClose(transaction, context);
  }
  await eraseSeekerContent(transaction, seekerId);
  return enquiries;
}
