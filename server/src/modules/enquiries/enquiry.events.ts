import type { Realtime } from '../../realtime/realtime.js';
import type { EnquiryParticipants } from './participants.js';

/** Tells both sides' open apps to refetch. Call it after the transaction commits. */
export function emitEnquiryChanges(realtime: Realtime, enquiries: EnquiryParticipants[]): void {
  for (const { id, seekerId, operatorId } of enquiries) {
    const userIds = [seekerId, operatorId].filter((userId) => userId !== null);
    realtime.emitToUsers(userIds, 'enquiry:changed', { enquiryId: id });
  }
}
