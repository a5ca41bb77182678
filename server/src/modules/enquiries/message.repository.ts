import { type Insertable, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { EnquiryMessages, UserRole } from '../../db/schema.js';
import { buildParticipantCondition } from './enquiry.conditions.js';
import type { EnquiryChanges } from './enquiry.repository.js';
import type { EnquiryMessage, MessageListQuery } from './message.schemas.js';
import type { EnquiryParticipants, ThreadAccess } from './participants.js';

type NewThreadEntry = Omit<Insertable<EnquiryMessages>, 'id' | 'sequence'>;

const MESSAGE_COLUMNS = ['id', 'enquiryId', 'sequence', 'kind', 'senderRole', 'body', 'createdAt'] as const;

/**
 * Gives a message or status event the thread's next sequence, moves its sender's read cursor there,
 * and applies `changes` to the enquiry, in one statement.
 */
export function appendThreadEntry(
  transaction: Database,
  entry: NewThreadEntry,
  changes: EnquiryChanges = {},
): Promise<EnquiryMessage> {
  const nextSequence = sql<number>`last_sequence + 1`;
  return transaction
    .with('thread', (query) =>
      query
        .updateTable('enquiries')
        .set({
          ...changes,
          lastActivityAt: entry.createdAt,
          lastSequence: nextSequence,
          seekerReadSequence: entry.senderRole === 'seeker' ? nextSequence : undefined,
          operatorReadSequence: entry.senderRole === 'operator' ? nextSequence : undefined,
        })
        .where('id', '=', entry.enquiryId)
        .returning('lastSequence'),
    )
    .insertInto('enquiryMessages')
    .values((eb) => ({ ...entry, sequence: eb.selectFrom('thread').select('lastSequence') }))
    .returning([...MESSAGE_COLUMNS, 'idempotencyKey'])
    .executeTakeFirstOrThrow();
}

export function findMessageByIdempotencyKey(
  database: Database,
  senderId: string,
  idempotencyKey: string,
): Promise<EnquiryMessage | undefined> {
  return database
    .selectFrom('enquiryMessages')
    .select([...MESSAGE_COLUMNS, 'idempotencyKey'])
    .where('senderId', '=', senderId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

/** Returns up to `limit + 1` entries, newest first, and none to a user who is not a participant. */
export function listMessageRows(
  database: Database,
  { userId, enquiryId }: ThreadAccess,
  { cursor, limit }: MessageListQuery,
): Promise<EnquiryMessage[]> {
  const query = database
    .selectFrom('enquiryMessages')
    .select(MESSAGE_COLUMNS)
    .select(sql<string | null>`case when sender_id = ${userId} then idempotency_key end`.as('idempotencyKey'))
    .where('enquiryId', '=', enquiryId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('enquiries')
          .where('enquiries.id', '=', enquiryId)
          .where(buildParticipantCondition(userId)),
      ),
    )
    .orderBy('sequence', 'desc')
    .limit(limit + 1);
  return (cursor ? query.where('sequence', '<', cursor) : query).execute();
}

export function findThread(
  database: Database,
  access: ThreadAccess,
): Promise<(EnquiryParticipants & { lastSequence: number }) | undefined> {
  return database
    .selectFrom('enquiries')
    .select(['id', 'seekerId', 'operatorId', 'lastSequence'])
    .where('id', '=', access.enquiryId)
    .where(buildParticipantCondition(access.userId))
    .executeTakeFirst();
}

/** Returns false when the cursor is already at or past `sequence`. */
export async function advanceReadCursor(
  database: Database,
  enquiryId: string,
  role: UserRole,
  sequence: number,
): Promise<boolean> {
  const cursorColumn = `${role}ReadSequence` as const;
  const { numUpdatedRows } = await database
    .updateTable('enquiries')
    .set(cursorColumn, sequence)
    .where('id', '=', enquiryId)
    .where(cursorColumn, '<', sequence)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
