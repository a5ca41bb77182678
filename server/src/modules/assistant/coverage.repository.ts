import { sql } from 'kysely';

import type { Database } from '../../db/database.js';

export interface CityCoverage {
  cityName: string;
  /** The city's localities that have a live space. */
  localityNames: string[];
}

export function listCityCoverage(database: Database): Promise<CityCoverage[]> {
  const localities = database
    .selectFrom('spaces')
    .select(['cityId', 'locality'])
    .distinct()
    .where('status', '=', 'live');
  return database
    .selectFrom(localities.as('localities'))
    .innerJoin('cities', 'cities.id', 'localities.cityId')
    .select(['cities.name as cityName', sql<string[]>`array_agg(locality)`.as('localityNames')])
    .groupBy('cities.id')
    .orderBy('cities.name')
    .execute();
}
