import { sql } from 'kysely';

import type { Database } from '../../db/database.js';
import type { City, CityRow, Locality } from './city.schemas.js';

const cityRowsByDatabase = new WeakMap<Database, readonly CityRow[]>();

/** Reads the table once per process: only a migration changes it. */
export async function listCityRows(database: Database): Promise<readonly CityRow[]> {
  const cityRows =
    cityRowsByDatabase.get(database) ??
    (await database.selectFrom('cities').selectAll().orderBy('name').execute());
  cityRowsByDatabase.set(database, cityRows);
  return cityRows;
}

/** Most live spaces first. */
export function listCitiesWithSpaceCount(database: Database, cityIds: string[]): Promise<City[]> {
  return database
    .selectFrom('cities')
    .selectAll()
    .select(
      sql<number>`(select count(*) from spaces where city_id = cities.id and status = 'live')`.as(
        'spaceCount',
      ),
    )
    .where('id', '=', sql<string>`any(${cityIds})`)
    .orderBy('spaceCount', 'desc')
    .orderBy('name')
    .execute();
}

/** Most live spaces first. Spellings that differ only in letter case count under the most common one. */
export async function listLocalityRows(database: Database, cityId: string): Promise<Locality[]> {
  const { rows } = await sql<Locality>`
    with spellings as (
      select locality, count(*) as space_count
      from spaces
      where city_id = ${cityId} and status = 'live'
      group by locality
    )
    select
      (array_agg(locality order by space_count desc, locality))[1] as name,
      sum(space_count)::integer as space_count
    from spellings
    group by lower(locality)
    order by space_count desc, name
  `.execute(database);
  return rows;
}
