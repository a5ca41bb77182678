import { pool } from './testServer.js';

/** Returns every row of every schema as text, prefixed with its table's name. */
export async function dumpAllRows() {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const selects = tables.map(
    ({ name }) => `select '${name} ' || table_row::text as text from ${name} as table_row`,
  );
  const { rows } = await pool.query(`${selects.join(' union all ')} order by text`);
  return rows.map(({ text }) => text);
}
