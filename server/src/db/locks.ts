import { sql } from 'kysely';

import type { Database } from './database.js';

/** Serialises the transactions that pass the same `lockName`, until each one ends. */
export async function acquireTransactionLock(transaction: Database, lockName: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
}
