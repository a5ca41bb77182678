import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { DB, Enquiries } from '../../db/schema.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { buildCanReview } from '../reviews/eligibility.js';
import {
  buildNeedsReplyCondition,
  buildOverdueCondition,
  buildParticipantCondition,
  buildStatusCondition,
} from './enquiry.conditions.js';
import type { Enquiry, EnquiryListQuery } from './enquiry.schemas.js';
import type { ThreadAccess } from './participants.js';

export interface EnquiryRow extends Selectable<Enquiries> {
  /** `cardPhotoUrl` is the first photo, still in its stored size. */
  space: Enquiry['space'];
  lastMessage: Enquiry['lastMessage'];
  isOverdue: boolean;
  canReviewSpace: boolean;
}

const LATEST_ACTIVITY_FIRST = { column: 'lastActivityAt', direction: 'desc', cursorOperator: '<' } as const;
const LONGEST_WAIT_FIRST = { column: 'awaitingReplySince', direction: 'asc', cursorOperator: '>' } as const;

// Subqueries, because planning the equivalent joins takes longer than running either for one page.
const space = sql<Enquiry['space']>`(
  select json_build_object(
    'id', id, 'name', name, 'type', type, 'status', status, 'cardPhotoUrl', photos[1],
    'locality', locality, 'cityId', city_id, 'cityName', (select name from cities where id = city_id),
    'medianReplyHours', median_reply_hours
  )
  from spaces
  where id = enquiries.space_id
)`;

const lastMessage = sql<Enquiry['lastMessage']>`(
  select json_build_object('senderRole', sender_role, 'body', body)
  from enquiry_messages
  where enquiry_id = enquiries.id and kind = 'message'
  order by sequence desc
  limit 1
)`;

function selectEnquiryRows(
  database: Database,
  viewerId: string,
  now: Date,
): SelectQueryBuilder<DB, 'enquiries', EnquiryRow> {
  return database
    .selectFrom('enquiries')
    .selectAll()
    .select((eb) => [
      space.as('space'),
      lastMessage.as('lastMessage'),
      buildOverdueCondition(now).$castTo<boolean>().as('isOverdue'),
      buildCanReview(viewerId, eb.ref('enquiries.spaceId')).as('canReviewSpace'),
    ]);
}

export function findEnquiryRow(
  database: Database,
  access: ThreadAccess,
  now: Date,
): Promise<EnquiryRow | undefined> {
  return selectEnquiryRows(database, access.userId, now)
    .where('id', '=', access.enquiryId)
    .where(buildParticipantCondition(access.userId))
    .executeTakeFirst();
}

export async function listEnquiryRows(
  database: Database,
  userId: string,
  filters: EnquiryListQuery,
  now: Date,
): Promise<Page<EnquiryRow>> {
  const { role, status, spaceId, needsReply, cursor, limit } = filters;
  const { column, direction, cursorOperator } = needsReply ? LONGEST_WAIT_FIRST : LATEST_ACTIVITY_FIRST;

  let query = selectEnquiryRows(database, userId, now)
    .where(`${role}Id`, '=', userId)
    .orderBy(column, direction)
    .orderBy('id', direction)
    .limit(limit + 1);
  if (status?.length) query = query.where(buildStatusCondition(status, now));
  if (spaceId) query = query.where('spaceId', '=', spaceId);
  if (needsReply) query = query.where(buildNeedsReplyCondition(now));
  if (cursor) query = query.where((eb) => eb(eb.refTuple(column, 'id'), cursorOperator, eb.tuple(...cursor)));
  return buildPage(await query.execute(), limit, (row) => [row[column], row.id]);
}
