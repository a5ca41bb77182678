import { type RawBuilder, sql } from 'kysely';

/** Matches a row whose `text` contains every word of `query`, in any letter case. */
export function buildTextSearchCondition(text: RawBuilder<unknown>, query: string): RawBuilder<boolean> {
  if (query === '') return sql`true`;
  const patterns = query.split(' ').map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`${text} ilike all(${patterns})`;
}
