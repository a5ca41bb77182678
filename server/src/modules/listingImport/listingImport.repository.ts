import { groupBy, mapKeys, snakeCase, uniq } from 'es-toolkit';
import { type NotNull, sql } from 'kysely';

import { insertRows } from '../../db/bulkInsert.js';
import type { Database } from '../../db/database.js';
import type { Amenity } from '../spaces/space.schemas.js';
import type { Change, ListingRecord, StoredListing } from './changes.js';

export async function getOperatorIdByIdentifier(database: Database): Promise<Map<string, string>> {
  const identities = await database
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .select(['identifier', 'userId'])
    .where('role', '=', 'operator')
    .execute();
  return new Map(identities.map(({ identifier, userId }) => [identifier, userId]));
}

/** Returns the operators' listings that have a code, with their unarchived options. */
export async function listStoredListings(
  database: Database,
  operatorIds: string[],
): Promise<StoredListing[]> {
  const spacesQuery = database
    .selectFrom('spaces')
    .where('operatorId', '=', sql<string>`any(${operatorIds})`)
    .where('listingCode', 'is not', null);
  const listings = await spacesQuery
    .select(['id', 'operatorId as operator', 'listingCode', 'name', 'type', 'cityId as city', 'locality'])
    .select(['addressLine', 'lat', 'lon', 'capacityMax', 'hours', 'amenities', 'photos'])
    .$narrowType<{ operator: NotNull; listingCode: NotNull; amenities: Amenity[] }>()
    .execute();
  const options = await spacesQuery
    .innerJoin('planOptions', 'planOptions.spaceId', 'spaces.id')
    .select(['planOptions.id', 'spaceId', 'plan', 'label', 'seats', 'priceInr', 'gstIncluded'])
    .where('isArchived', '=', false)
    .execute();
  const optionsBySpaceId = groupBy(options, (option) => option.spaceId);
  return listings.map((listing) => ({ ...listing, options: optionsBySpaceId[listing.id] ?? [] }));
}

export async function insertDraftSpaces(transaction: Database, listings: ListingRecord[]): Promise<void> {
  const spaces = listings.map(({ operator, city, ...fields }) => ({
    ...fields,
    operatorId: operator,
    cityId: city,
    status: 'draft' as const,
  }));
  await insertRows(transaction, 'spaces', spaces);
}

function getDatabaseColumnName(columnName: string): string {
  return columnName === 'city' ? 'city_id' : snakeCase(columnName);
}

/** Writes only each record's updated values, so that a concurrent edit of another field survives. */
export async function updateRecords(
  transaction: Database,
  tableName: 'spaces' | 'planOptions',
  changes: Change<{ id: string }>[],
): Promise<void> {
  if (changes.length === 0) return;
  const patches = changes.map(({ after, updatedValues }) => ({
    id: after.id,
    patch: mapKeys(updatedValues, (_value, name) => getDatabaseColumnName(name)),
  }));
  const columns = sql.join(uniq(patches.flatMap(({ patch }) => Object.keys(patch))).map(sql.ref));
  // jsonb_populate_record takes each column that a patch lacks from the current row.
  await sql`
    update ${sql.table(tableName)} as target
    set (${columns}) = (select ${columns} from jsonb_populate_record(target, patches.patch))
    from jsonb_to_recordset(${JSON.stringify(patches)}) as patches (id uuid, patch jsonb)
    where target.id = patches.id
  `.execute(transaction);
}
