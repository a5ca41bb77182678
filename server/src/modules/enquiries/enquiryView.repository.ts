import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { DB, Enquiries, SpaceStatus, SpaceType } from '../../db/schema.js';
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
  spaceName: string;
  spaceType: SpaceType;
  spaceStatus: SpaceStatus;
  coverPhotoUrl: string | null;
  locality: string;
  cityId: string;
  cityName: string;
  medianReplyHours: number | null;
  lastMessage: Enquiry['lastMessage'];
  isOverdue: boolean;
  canSeekerReview: boolean;
}

const LATEST_ACTIVITY_FIRST = { column: 'lastActivityAt', direction: 'desc', cursorOperator: '<' } as const;
const LONGEST_WAIT_FIRST = { column: 'awaitingReplySince', direction: 'asc', cursorOperator: '>' } as const;

const lastMessage = sql<Enquiry['lastMessage']>`(
  select json_build_object('senderRole', sender_role, 'body', body)
  from enquiry_messages
  where enquiry_id = enquiries.id and kind = 'message'
  order by sequence desc
  limit 1
)`;

function selectEnquiryRows(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'enquiries' | 'spaces' | 'cities', EnquiryRow> {
  return database
    .selectFrom('enquiries')
    .innerJoin('spaces', 'spaces.id', 'enquiries.spaceId')
    .innerJoin('cities', 'cities.id', 'spaces.cityId')
    .selectAll('enquiries')
    .select((eb) => [
      'spaces.name as spaceName',
      'spaces.type as spaceType',
      'spaces.status as spaceStatus',
      sql<string | null>`spaces.photos[1]`.as('coverPhotoUrl'),
      'spaces.locality',
      'spaces.cityId',
      'cities.name as cityName',
      'spaces.medianReplyHours',
      lastMessage.as('lastMessage'),
      buildOverdueCondition(now).$castTo<boolean>().as('isOverdue'),
      buildCanReview(eb.ref('enquiries.seekerId'), eb.ref('enquiries.spaceId')).as('canSeekerReview'),
    ]);
}

export function findEnquiryRow(
  database: Database,
  access: ThreadAccess,
  now: Date,
): Promise<EnquiryRow | undefined> {
  return selectEnquiryRows(database, now)
    .where('enquiries.id', '=', access.enquiryId)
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

  let query = selectEnquiryRows(database, now)
    .where(`enquiries.${role}Id`, '=', userId)
    .orderBy(column, direction)
    .orderBy('enquiries.id', direction)
    .limit(limit + 1);
  if (status?.length) query = query.where(buildStatusCondition(status, now));
  if (spaceId) query = query.where('enquiries.spaceId', '=', spaceId);
  if (needsReply) query = query.where(buildNeedsReplyCondition(now));
  if (cursor) {
    query = query.where((eb) =>
      eb(eb.refTuple(column, 'enquiries.id'), cursorOperator, eb.tuple(new Date(cursor.epochMs), cursor.id)),
    );
  }
  return buildPage(await query.execute(), limit, (row) => ({ epochMs: row[column]?.getTime(), id: row.id }));
}
