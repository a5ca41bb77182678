import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import type { Pool } from 'pg';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

async function readMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const migrations: Record<string, Migration> = {};
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql'))) {
    const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
    migrations[fileName] = {
      async up(database): Promise<void> {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

function createMigrator(pool: Pool): Migrator {
  return new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: readMigrations },
  });
}

/** Updates the job queue's schema and Deskari's. Returns the names of the migrations that it applied. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  await runMigrations({ pgPool: pool });
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

export async function assertDatabaseIsMigrated(pool: Pool): Promise<void> {
  const migrations = await createMigrator(pool).getMigrations();
  const pendingNames = migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
  if (pendingNames.length > 0) {
    throw new Error(`pending migrations: ${pendingNames.join(', ')}; run "npm run migrate"`);
  }
}
