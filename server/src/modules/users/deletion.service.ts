import type { Dependencies } from '../../dependencies.js';
import { emitEnquiryChanges } from '../enquiries/enquiry.events.js';
import { anonymiseSeekerEnquiries } from '../enquiries/seekerDeletion.service.js';
import { deleteQueuedNotifications } from '../notifications/notificationQueue.repository.js';
import { deleteUserRow, unassignOperatorSpaces } from './user.repository.js';

export async function deleteAccount(
  { database, clock, realtime }: Dependencies,
  userId: string,
): Promise<void> {
  // Locks the user before any enquiry or space, as the user's other writes do, to avoid deadlock.
  const changedEnquiries = await database.transaction().execute(async (transaction) => {
    const enquiries = await anonymiseSeekerEnquiries(transaction, userId, clock.getNow());
    await unassignOperatorSpaces(transaction, userId);
    await deleteQueuedNotifications(transaction, userId);
    await deleteUserRow(transaction, userId);
    return enquiries;
  });
  realtime.disconnectUser(userId);
  emitEnquiryChanges(realtime, changedEnquiries);
}
