import { chunk } from 'es-toolkit';
import type { InsertObject } from 'kysely';

import type { Database } from './database.js';
import type { DB } from './schema.js';

// PostgreSQL takes at most 65,535 parameters in a statement.
const ROWS_PER_INSERT = 2000;

export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: InsertObject<DB, Table>[],
): Promise<void> {
  for (const rowChunk of chunk(rows, ROWS_PER_INSERT)) {
    await database.insertInto(table).values(rowChunk).execute();
  }
}
