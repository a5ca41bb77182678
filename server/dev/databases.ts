import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { createPool } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/logger.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/deskari_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `action` on the maintenance database of the server that holds `databaseUrl`. */
async function runOnMaintenanceDatabase(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    const reason = error.message || error.code;
    throw new Error(`Cannot connect to PostgreSQL at ${host} (${reason}). Start it, or set DATABASE_URL.`);
  });
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runOnMaintenanceDatabase(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });
}

/** Runs `action` while no other process runs one for `databaseUrl`, which need not exist yet. */
export async function runExclusively(databaseUrl: string, action: () => Promise<void>): Promise<void> {
  await runOnMaintenanceDatabase(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [getDatabaseName(databaseUrl)]);
    await action();
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnMaintenanceDatabase(databaseUrl, async (client) => {
    // WITH (FORCE) also signals autovacuum workers, which a role without privileges may not do.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
  });
}

export async function runWithPool<Result>(
  databaseUrl: string,
  action: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, createLogger('error'));
  try {
    return await action(pool);
  } finally {
    await pool.end();
  }
}

/** Returns the URL of a database that does not exist yet, on the development PostgreSQL server. */
export function generateDatabaseUrl(purpose: string): string {
  return replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `deskari_${purpose}_${randomBytes(6).toString('hex')}`,
  );
}

/** Creates an empty, migrated database and returns its URL. The caller drops it. */
export async function createTemporaryDatabase(purpose: string): Promise<string> {
  const databaseUrl = generateDatabaseUrl(purpose);
  await createDatabaseIfMissing(databaseUrl);
  await runWithPool(databaseUrl, migrateDatabase);
  return databaseUrl;
}
