import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import type { Database } from '../../db/database.js';
import type { PlanOptions, Spaces } from '../../db/schema.js';
import type { ListingDetails } from './listing.schemas.js';
import type { LiveRequirement } from './listingRules.js';

export interface ListingOption extends Selectable<PlanOptions> {
  isPerSeat: boolean;
}

/** A space of any status, with its unarchived options. */
export interface Listing extends Selectable<Spaces> {
  cityName: string;
  options: ListingOption[];
  unmetRequirements: LiveRequirement[];
}

/** What the enclosing query's `spaces` row lacks to go live. */
export const unmetRequirements = sql<LiveRequirement[]>`array_remove(array[
  case when operator_id is null then 'operator' end,
  case when cardinality(photos) = 0 then 'photo' end,
  case when not exists (select from plan_options where space_id = spaces.id and not is_archived) then 'option' end
], null)`;

function listOptions(database: Database, listingId: string): Promise<ListingOption[]> {
  return database
    .selectFrom('planOptions')
    .innerJoin('spaces', 'spaces.id', 'planOptions.spaceId')
    .selectAll('planOptions')
    .select(sql<boolean>`is_priced_per_seat(spaces.type, seats)`.as('isPerSeat'))
    .where('spaceId', '=', listingId)
    .where('isArchived', '=', false)
    .orderBy('plan')
    .orderBy('seats')
    .orderBy('label')
    .execute();
}

export async function findListing(database: Database, listingId: string): Promise<Listing | undefined> {
  const space = await database
    .selectFrom('spaces')
    .innerJoin('cities', 'cities.id', 'spaces.cityId')
    .selectAll('spaces')
    .select(['cities.name as cityName', unmetRequirements.as('unmetRequirements')])
    .where('spaces.id', '=', listingId)
    .executeTakeFirst();
  return space && { ...space, options: await listOptions(database, listingId) };
}

/** Returns the id of a draft that has exactly `details` and no operator. */
export async function findIdenticalDraftId(
  database: Database,
  details: ListingDetails,
): Promise<string | undefined> {
  const draft = await database
    .selectFrom('spaces')
    .select('id')
    .where((eb) =>
      eb.and({ ...details, amenities: eb.val(details.amenities), status: 'draft', operatorId: null }),
    )
    .executeTakeFirst();
  return draft?.id;
}

export async function isPhotoInUse(database: Database, photoUrl: string): Promise<boolean> {
  const space = await database
    .selectFrom('spaces')
    .select('id')
    .where(sql<boolean>`${photoUrl} = any(photos)`)
    .limit(1)
    .executeTakeFirst();
  return space !== undefined;
}

/** Returns the id of the new draft. */
export async function insertListing(database: Database, listing: Insertable<Spaces>): Promise<string> {
  const { id } = await database
    .insertInto('spaces')
    .values(listing)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateListingRow(
  database: Database,
  listingId: string,
  changes: Updateable<Spaces>,
): Promise<void> {
  await database.updateTable('spaces').set(changes).where('id', '=', listingId).execute();
}

export async function insertOption(database: Database, option: Insertable<PlanOptions>): Promise<void> {
  await database.insertInto('planOptions').values(option).execute();
}

export async function updateOptionRow(
  database: Database,
  optionId: string,
  changes: Updateable<PlanOptions>,
): Promise<void> {
  await database.updateTable('planOptions').set(changes).where('id', '=', optionId).execute();
}
