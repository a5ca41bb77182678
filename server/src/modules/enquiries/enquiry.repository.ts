import { type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { DB, Enquiries } from '../../db/schema.js';
import {
  buildExpiryDueCondition,
  buildOverdueCondition,
  buildParticipantCondition,
  buildStoredAsOpenCondition,
} from './enquiry.conditions.js';
import type { ThreadAccess } from './participants.js';

const LOCKED_COLUMNS = [
  'id',
  'seekerId',
  'operatorId',
  'spaceId',
  'planOptionId',
  'status',
  'lastSequence',
  'createdAt',
  'firstReplyAt',
  'awaitingReplySince',
] as const;

/** An enquiry whose row lock the current transaction holds, which serialises every change to its thread. */
export type LockedEnquiry = Pick<Selectable<Enquiries>, (typeof LOCKED_COLUMNS)[number]>;

export type EnquiryChanges = Updateable<Enquiries>;

function selectWithLock(transaction: Database): SelectQueryBuilder<DB, 'enquiries', LockedEnquiry> {
  return transaction.selectFrom('enquiries').select(LOCKED_COLUMNS).forNoKeyUpdate();
}

export function lockEnquiry(transaction: Database, access: ThreadAccess): Promise<LockedEnquiry | undefined> {
  return selectWithLock(transaction)
    .where('id', '=', access.enquiryId)
    .where(buildParticipantCondition(access.userId))
    .executeTakeFirst();
}

export function lockOpenEnquiry(
  transaction: Database,
  seekerId: string,
  planOptionId: string,
): Promise<LockedEnquiry | undefined> {
  return selectWithLock(transaction)
    .where('seekerId', '=', seekerId)
    .where('planOptionId', '=', planOptionId)
    .where(buildStoredAsOpenCondition())
    .executeTakeFirst();
}

export function lockSeekerEnquiries(transaction: Database, seekerId: string): Promise<LockedEnquiry[]> {
  return selectWithLock(transaction).where('seekerId', '=', seekerId).execute();
}

export function lockNextExpiredEnquiry(transaction: Database, now: Date): Promise<LockedEnquiry | undefined> {
  return selectWithLock(transaction)
    .skipLocked()
    .where(buildExpiryDueCondition(now))
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
}

export function lockNextEnquiryToRemind(
  transaction: Database,
  now: Date,
): Promise<LockedEnquiry | undefined> {
  return selectWithLock(transaction)
    .skipLocked()
    .where('reminderDueAt', '<=', now)
    .where(buildOverdueCondition(now))
    .orderBy('reminderDueAt')
    .limit(1)
    .executeTakeFirst();
}

export function findEnquiryByIdempotencyKey(
  database: Database,
  seekerId: string,
  idempotencyKey: string,
): Promise<{ id: string; planOptionId: string } | undefined> {
  return database
    .selectFrom('enquiries')
    .select(['id', 'planOptionId'])
    .where('seekerId', '=', seekerId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

export function insertEnquiry(transaction: Database, enquiry: Insertable<Enquiries>): Promise<LockedEnquiry> {
  return transaction
    .insertInto('enquiries')
    .values(enquiry)
    .returning(LOCKED_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateEnquiry(
  transaction: Database,
  enquiryId: string,
  changes: EnquiryChanges,
): Promise<void> {
  await transaction.updateTable('enquiries').set(changes).where('id', '=', enquiryId).execute();
}
