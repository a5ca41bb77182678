import { randomUUID } from 'node:crypto';

import type { Schema } from '@/api/types';

import { buildSpace } from './discovery';

const CREATED_AT = '2027-01-08T04:11:00.000Z';
const FIRST_MESSAGE = 'Can the six desks be together?';

export const NO_REPLY_DUE = { needsReply: false, replyDueDate: null, isOverdue: false };

export interface EnquiriesRecords {
  enquiries: Schema<'Enquiry'>[];
  /** Oldest first. */
  messages: Schema<'EnquiryMessage'>[];
  estimate: Schema<'Estimate'>;
}

/** Every action is denied unless `overrides` allows it. */
export function buildActions(overrides: Partial<Schema<'EnquiryActions'>> = {}): Schema<'EnquiryActions'> {
  return {
    canSend: false,
    canClose: false,
    canDismissReply: false,
    canReview: false,
    canEnquireAgain: false,
    ...overrides,
  };
}

export function buildEnquiry(overrides: Partial<Schema<'Enquiry'>> = {}): Schema<'Enquiry'> {
  const space = overrides.space ?? buildSpace();
  return {
    id: randomUUID(),
    viewerRole: 'seeker',
    seekerId: randomUUID(),
    isSeekerDeleted: false,
    spaceId: space.id,
    space,
    planOptionId: randomUUID(),
    planOption: { label: 'Dedicated desk', seats: 1, priceInr: 8_500, gstIncluded: false },
    plan: 'monthly',
    teamSize: 6,
    startDate: '2027-02-01',
    duration: 3,
    estimatedTotalInr: 180_540,
    message: FIRST_MESSAGE,
    contactName: 'Meera Nair',
    contactPhone: '+919876543210',
    status: 'sent',
    createdAt: CREATED_AT,
    firstReplyAt: null,
    lastActivityAt: CREATED_AT,
    lastMessage: { senderRole: 'seeker', body: FIRST_MESSAGE },
    lastSequence: 1,
    readSequence: 1,
    counterpartReadSequence: 0,
    unreadCount: 0,
    needsReply: true,
    replyDueDate: '2027-01-09',
    isOverdue: false,
    allowedActions: buildActions({ canSend: true, canClose: true }),
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Schema<'EnquiryMessage'>> = {}): Schema<'EnquiryMessage'> {
  return {
    id: randomUUID(),
    enquiryId: randomUUID(),
    sequence: 1,
    kind: 'message',
    senderRole: 'seeker',
    body: FIRST_MESSAGE,
    idempotencyKey: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Stores an enquiry with the first entry of its thread. */
export function addEnquiry(
  records: EnquiriesRecords,
  overrides: Partial<Schema<'Enquiry'>> = {},
): Schema<'Enquiry'> {
  const enquiry = buildEnquiry(overrides);
  const kind = enquiry.message === '' ? 'created' : 'message';
  records.enquiries.unshift(enquiry);
  records.messages.push(buildMessage({ enquiryId: enquiry.id, kind, body: enquiry.message }));
  return enquiry;
}

export function addMessage(
  records: EnquiriesRecords,
  enquiry: Schema<'Enquiry'>,
  overrides: Partial<Schema<'EnquiryMessage'>>,
): Schema<'EnquiryMessage'> {
  enquiry.lastSequence += 1;
  const message = buildMessage({ enquiryId: enquiry.id, sequence: enquiry.lastSequence, ...overrides });
  records.messages.push(message);
  return message;
}

export function createEnquiriesRecords(): EnquiriesRecords {
  return { enquiries: [], messages: [], estimate: { subtotalInr: 8_500, gstInr: 1_530, totalInr: 10_030 } };
}
