import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { DB, Plan } from '../../db/schema.js';
import type { EnquiryNotification, NotificationEvent } from './notification.schemas.js';

interface EntryDetails {
  enquiryId: string;
  spaceName: string;
  contactName: string;
  contactPhone: string | null;
  plan: Plan;
  optionLabel: string;
  optionPriceInr: number;
  teamSize: number;
  startDate: string;
  duration: number;
  estimatedTotalInr: number | null;
  /** The text of the message or the reason for the close; it can be empty. */
  body: string;
}

/** Everything from which a notification is worded. */
export type NotificationContext = EntryDetails & Pick<EnquiryNotification, 'event' | 'recipientRole'>;

export function selectEntryDetails(
  database: Database,
): SelectQueryBuilder<DB, 'enquiryMessages' | 'enquiries' | 'spaces', EntryDetails> {
  return database
    .selectFrom('enquiryMessages')
    .innerJoin('enquiries', 'enquiries.id', 'enquiryMessages.enquiryId')
    .innerJoin('spaces', 'spaces.id', 'enquiries.spaceId')
    .select([
      'enquiryMessages.enquiryId',
      'spaces.name as spaceName',
      'contactName',
      'contactPhone',
      'plan',
      'optionLabel',
      'optionPriceInr',
      'teamSize',
      'startDate',
      'duration',
      'estimatedTotalInr',
      'body',
    ]);
}

/** Excludes a deleted seeker's enquiry, an erased message and a reminder that is no longer due. */
export function buildRelevanceCondition(event: Expression<NotificationEvent>): Expression<boolean> {
  return sql`
    case ${event}
      when 'created' then enquiries.seeker_id is not null
      when 'message' then enquiry_messages.body <> ''
      when 'overdue' then enquiries.awaiting_reply_since <= enquiry_messages.created_at
      else true
    end
  `;
}

/** Returns undefined when the notification is no longer relevant. */
export function findRelevantEntry(
  database: Database,
  { enquiryId, sequence, event, recipientRole }: EnquiryNotification,
): Promise<(EntryDetails & { recipientId: string | null }) | undefined> {
  return selectEntryDetails(database)
    .select((eb) => eb.ref(`enquiries.${recipientRole}Id`).as('recipientId'))
    .where('enquiryId', '=', enquiryId)
    .where('sequence', '=', sequence)
    .where(buildRelevanceCondition(sql.val(event)))
    .executeTakeFirst();
}
