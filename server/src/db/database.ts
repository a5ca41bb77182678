import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createPreparingPool } from './preparingPool.js';
import type { DB } from './schema.js';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;

const MAX_CONNECTION_COUNT = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
// Bounds the age of a connection's cached plans, which a table can outgrow before it is next analysed.
const CONNECTION_LIFETIME_SECONDS = 60;

function createTypeParsers(): pg.CustomTypesConfig {
  const typeParsers = new pg.TypeOverrides();
  // By default pg parses a date as local midnight and returns a bigint as a string.
  typeParsers.setTypeParser(pg.types.builtins.DATE, String);
  typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
  return typeParsers;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    types: createTypeParsers(),
  });
  // Without both listeners, a dropped connection (idle or checked out) terminates the process.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
