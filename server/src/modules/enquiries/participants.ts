import type { UserRole } from '../../db/schema.js';

/** An enquiry, and the user who reads or changes it. */
export interface ThreadAccess {
  userId: string;
  enquiryId: string;
}

export interface EnquiryParticipants {
  id: string;
  seekerId: string | null;
  operatorId: string | null;
}

/** `userId` must be one of the participants. */
export function getParticipantRole(enquiry: Pick<EnquiryParticipants, 'seekerId'>, userId: string): UserRole {
  return enquiry.seekerId === userId ? 'seeker' : 'operator';
}

export function getCounterpartRole(role: UserRole): UserRole {
  return role === 'seeker' ? 'operator' : 'seeker';
}
