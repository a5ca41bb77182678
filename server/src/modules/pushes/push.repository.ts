import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import {
  buildRelevanceCondition,
  type NotificationContext,
  selectEntryDetails,
} from '../notifications/notification.repository.js';
import type { EnquiryNotification } from '../notifications/notification.schemas.js';
import type { PushListQuery } from './push.schemas.js';

export type PendingPush = NotificationContext & { id: string; ordinal: number };

// An overdue reminder is about a missing reply, so reading the thread does not drop it.
const unreadCondition = sql<boolean>`(
  pushes.event = 'overdue' or pushes.sequence > case pushes.recipient_role
    when 'seeker' then enquiries.seeker_read_sequence
    else enquiries.operator_read_sequence
  end
)`;

// A space can pass to another operator while a push is pending.
const participantCondition = sql<boolean>`devices.user_id in (enquiries.seeker_id, enquiries.operator_id)`;

/** Inserts one push per device of `userId`, unless a retried job has already done so. */
export async function insertPushes(
  database: Database,
  userId: string,
  { enquiryId, event, recipientRole, sequence }: EnquiryNotification,
  expiresAt: Date,
): Promise<void> {
  await sql`
    insert into pushes (device_id, enquiry_id, event, recipient_role, sequence, expires_at)
    select id, ${enquiryId}, ${event}, ${recipientRole}, ${sequence}, ${expiresAt}
    from devices where user_id = ${userId}
    on conflict do nothing
  `.execute(database);
}

/** Returns up to `limit + 1` pushes, oldest first. */
export function listPendingPushes(
  database: Database,
  sessionId: string,
  { cursor = 0, limit }: PushListQuery,
  now: Date,
): Promise<PendingPush[]> {
  return selectEntryDetails(database)
    .innerJoin('pushes', (join) =>
      join
        .onRef('pushes.enquiryId', '=', 'enquiryMessages.enquiryId')
        .onRef('pushes.sequence', '=', 'enquiryMessages.sequence'),
    )
    .innerJoin('devices', 'devices.id', 'pushes.deviceId')
    .select(['pushes.id', 'pushes.ordinal', 'pushes.event', 'pushes.recipientRole'])
    .where('devices.sessionId', '=', sessionId)
    .where('pushes.ordinal', '>', cursor)
    .where('pushes.expiresAt', '>', now)
    .where(unreadCondition)
    .where(participantCondition)
    .where(buildRelevanceCondition(sql.ref('pushes.event')))
    .orderBy('pushes.ordinal')
    .limit(limit + 1)
    .execute();
}

/** Returns whether the device of `sessionId` held the push. */
export async function deletePush(database: Database, sessionId: string, pushId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('pushes')
    .where('id', '=', pushId)
    .where('deviceId', '=', database.selectFrom('devices').select('id').where('sessionId', '=', sessionId))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredPushes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('pushes').where('expiresAt', '<=', now).execute();
}
