import type { Realtime } from '../../realtime/realtime.js';
import type { EnquiryMessage } from './message.schemas.js';
import type { EnquiryParticipants } from './participants.js';

/** Tells both sides' open apps to refetch, and passes them `newMessage`. Call it after the commit. */
export function emitEnquiryChanges(
  realtime: Realtime,
  enquiries: EnquiryParticipants[],
  newMessage?: EnquiryMessage,
): void {
  for (const { id, seekerId, operatorId } of enquiries) {
    const userIds = [seekerId, operatorId].filter((userId) => userId !== null);
    // Both sides get the same event, and the idempotency key is private to the sender.
    const message = newMessage?.enquiryId === id ? { ...newMessage, idempotencyKey: null } : undefined;
    realtime.emitToUsers(userIds, 'enquiry:changed', { enquiryId: id, message });
  }
}
