import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { UserRole } from '../../db/schema.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { buildNeedsReplyCondition, buildParticipantCondition } from './enquiry.conditions.js';
import type { EnquirySummary, InboxSpace, InboxSpaceQuery } from './inbox.schemas.js';

function buildUnreadTotal(role: UserRole, userId: string): RawBuilder<number> {
  const readSequence = sql.ref(`${role}ReadSequence`);
  const participantId = sql.ref(`${role}Id`);
  return sql`coalesce(sum(last_sequence - ${readSequence}) filter (where ${participantId} = ${userId}), 0)`;
}

export function getEnquirySummary(
  database: Database,
  userId: string,
  now: Date,
  spaceId?: string,
): Promise<EnquirySummary> {
  const query = database
    .selectFrom('enquiries')
    .select((eb) => [
      buildUnreadTotal('seeker', userId).as('seekerUnreadCount'),
      buildUnreadTotal('operator', userId).as('operatorUnreadCount'),
      eb.fn
        .countAll<number>()
        .filterWhere('operatorId', '=', userId)
        .filterWhere(buildNeedsReplyCondition(now))
        .as('needsReplyCount'),
    ])
    .where(buildParticipantCondition(userId));
  return (spaceId ? query.where('spaceId', '=', spaceId) : query).executeTakeFirstOrThrow();
}

export async function listInboxSpaces(
  database: Database,
  operatorId: string,
  { cursor, limit }: InboxSpaceQuery,
): Promise<Page<InboxSpace>> {
  let query = database
    .selectFrom('spaces')
    .select(['id', 'name', 'locality'])
    .where('operatorId', '=', operatorId)
    .where('status', '!=', 'draft')
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(sql<boolean>`(name, id) > (select name, id from spaces where id = ${cursor})`);
  }
  return buildPage(await query.execute(), limit, (space) => space.id);
}
