import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { createDatabase, createPool } from '../../src/db/database.js';
import { config, dependencies } from '../support/testServer.js';

/** Sequential queries on a pool of its own share one connection. */
function connectDatabase() {
  const database = createDatabase(createPool(config.databaseUrl, dependencies.logger));
  onTestFinished(() => database.destroy());
  return database;
}

async function listPreparedStatements(database) {
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(database);
  return rows.map(({ statement }) => statement);
}

it('prepares a repeated statement once', async () => {
  const database = connectDatabase();

  for (const value of [1, 2]) await sql`select ${value}::integer`.execute(database);

  expect(await listPreparedStatements(database)).toEqual(['select $1::integer']);
});

it('replaces a connection that holds more than 200 statements', async () => {
  const database = connectDatabase();

  for (const index of range(201)) await sql`select ${1} + ${sql.lit(index)}`.execute(database);

  expect(await listPreparedStatements(database)).toEqual([]);
});

it('fails only once after a migration changes the columns of a prepared statement', async () => {
  const database = connectDatabase();
  const query = sql`select * from samples where id = ${1}`;
  await sql`create table samples as select 1 as id`.execute(database);
  await query.execute(database);

  await sql`alter table samples add column label text`.execute(database);

  await expect(query.execute(database)).rejects.toMatchObject({ code: '0A000' });
  await expect(query.execute(database)).resolves.toMatchObject({ rows: [{ id: 1, label: null }] });
});
