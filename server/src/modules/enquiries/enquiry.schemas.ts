import { z } from 'zod';

import {
  createCommaListSchema,
  createTextSchema,
  idSchema,
  phoneSchema,
  planSchema,
  roleSchema,
  timestampSchema,
} from '../../http/common.schemas.js';
import { createPageSchema } from '../../http/pagination.js';
import { timePageQuerySchema } from '../../http/timeCursor.js';
import {
  durationSchema,
  spaceStatusSchema,
  spaceTypeSchema,
  teamSizeSchema,
} from '../spaces/space.schemas.js';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_CONTACT_NAME_LENGTH = 100;
const MAX_CLOSE_REASON_LENGTH = 500;

const enquiryStatusSchema = z.enum(['sent', 'replied', 'closed', 'expired']).meta({ id: 'EnquiryStatus' });

export const newEnquirySchema = z
  .object({
    spaceId: idSchema,
    planOptionId: idSchema,
    teamSize: teamSizeSchema,
    startDate: z.iso.date().describe('From today in India to one year ahead'),
    duration: durationSchema,
    message: createTextSchema(MAX_MESSAGE_LENGTH).optional(),
    contactName: createTextSchema(MAX_CONTACT_NAME_LENGTH).min(1),
    contactPhone: phoneSchema,
  })
  .meta({ id: 'NewEnquiry' });

export const closeRequestSchema = z.object({ reason: createTextSchema(MAX_CLOSE_REASON_LENGTH).optional() });

export const enquiryListQuerySchema = z.object({
  role: roleSchema.default('seeker'),
  status: createCommaListSchema(enquiryStatusSchema).optional(),
  spaceId: idSchema.optional(),
  needsReply: z.stringbool().optional().describe('`true` keeps those that need a reply, longest wait first'),
  ...timePageQuerySchema.shape,
});

const enquirySpaceSchema = z
  .object({
    id: z.guid(),
    name: z.string(),
    cardPhotoUrl: z.string().nullable(),
    locality: z.string(),
    cityId: z.string(),
    cityName: z.string(),
    type: spaceTypeSchema,
    status: spaceStatusSchema,
    medianReplyHours: z.number().nullable(),
  })
  .meta({ id: 'EnquirySpace' });

const allowedActionsSchema = z
  .object({
    canSend: z.boolean().describe('On a closed enquiry, sending reopens it'),
    canClose: z.boolean(),
    canDismissReply: z.boolean(),
    canReview: z.boolean(),
    canEnquireAgain: z.boolean(),
  })
  .meta({ id: 'EnquiryActions' });

export const enquirySchema = z
  .object({
    id: z.guid(),
    viewerRole: roleSchema,
    seekerId: z.guid().nullable(),
    isSeekerDeleted: z.boolean(),
    spaceId: z.guid(),
    space: enquirySpaceSchema,
    planOptionId: z.guid(),
    planOption: z
      .object({ label: z.string(), seats: z.int(), priceInr: z.int(), gstIncluded: z.boolean() })
      .describe('The option as it was when the enquiry was sent'),
    plan: planSchema,
    teamSize: z.int(),
    startDate: z.iso.date(),
    duration: z.int(),
    estimatedTotalInr: z.int().nullable().describe('With GST. Null when the office does not seat the team'),
    message: z.string(),
    contactName: z.string(),
    contactPhone: z.string().nullable().describe('Null once the seeker is deleted'),
    status: enquiryStatusSchema,
    createdAt: timestampSchema,
    firstReplyAt: timestampSchema.nullable(),
    lastActivityAt: timestampSchema,
    lastMessage: z
      .object({ senderRole: roleSchema, body: z.string() })
      .nullable()
      .describe('Never a status event'),
    lastSequence: z.int(),
    readSequence: z.int(),
    counterpartReadSequence: z.int(),
    unreadCount: z.int().describe('The messages and status events after `readSequence`'),
    needsReply: z.boolean(),
    replyDueDate: z.iso.date().nullable(),
    isOverdue: z.boolean(),
    allowedActions: allowedActionsSchema,
  })
  .meta({ id: 'Enquiry' });

export const enquiryPageSchema = createPageSchema(enquirySchema).meta({ id: 'EnquiryPage' });

export type NewEnquiry = z.output<typeof newEnquirySchema>;
export type EnquiryListQuery = z.output<typeof enquiryListQuerySchema>;
export type Enquiry = z.output<typeof enquirySchema>;
