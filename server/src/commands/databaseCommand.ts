import type { Pool } from 'pg';

import { createPool } from '../db/database.js';
import { readDatabaseUrl } from '../environment.js';
import { createLogger } from '../logger.js';
import { runEntryPoint } from '../process.js';

/** Runs a command-line entry point whose only setting is `DATABASE_URL`. */
export function runDatabaseCommand(command: (pool: Pool) => Promise<void>): void {
  runEntryPoint(async () => {
    const pool = createPool(readDatabaseUrl(process.env), createLogger('warn'));
    try {
      await command(pool);
    } finally {
      await pool.end();
    }
  });
}
