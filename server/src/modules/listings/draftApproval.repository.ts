import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import { unmetRequirements } from './listing.repository.js';
import { type ListingFilter, selectMatchesOfAnyStatus } from './listingSearch.repository.js';

const isReadyDraft = sql<boolean>`status = 'draft' and cardinality(${unmetRequirements}) = 0`;

export async function countReadyDrafts(database: Database, filter: ListingFilter): Promise<number> {
  const { count } = await selectMatchesOfAnyStatus(database, filter)
    .select(sql<number>`count(*)`.as('count'))
    .where(isReadyDraft)
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns the ids of the locked drafts. */
export async function lockReadyDrafts(transaction: Database, filter: ListingFilter): Promise<string[]> {
  const drafts = await selectMatchesOfAnyStatus(transaction, filter)
    .select('id')
    .where(isReadyDraft)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return drafts.map(({ id }) => id);
}

/** Checks the requirements again, because a draft can lose its last option while its lock is awaited. */
export async function publishReadyDrafts(transaction: Database, draftIds: string[]): Promise<void> {
  await transaction
    .updateTable('spaces')
    .set({ status: 'live' })
    .where('id', '=', sql<string>`any(${draftIds})`)
    .where(isReadyDraft)
    .execute();
}
