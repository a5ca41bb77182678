import { isConstraintViolation } from '../../db/constraints.js';
import type { Database } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { createNotFoundError, createValidationError } from '../../http/apiError.js';
import { listCityRows } from '../cities/city.repository.js';
import { getCityById } from '../cities/city.service.js';
import { isNearCity, MAX_CITY_DISTANCE_KM } from '../cities/proximity.js';
import { lockSpace } from '../spaces/space.repository.js';
import { lockUserRow } from '../users/user.repository.js';
import {
  findIdenticalDraftId,
  findListing,
  insertListing,
  type Listing,
  updateListingRow,
} from './listing.repository.js';
import type { ListingDetails } from './listing.schemas.js';
import { ListingRuleError } from './listingRules.js';

const LISTING_CODE_CONSTRAINT = 'spaces_operator_id_listing_code_key';

export async function getListing(database: Database, listingId: string): Promise<Listing> {
  const listing = await findListing(database, listingId);
  if (!listing) throw createNotFoundError('listing', listingId);
  return listing;
}

/** Runs `change` under the listing's row lock, so that concurrent changes cannot bypass its checks. */
export function changeListing(
  database: Database,
  listingId: string,
  change: (transaction: Database, listing: Listing) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockSpace(transaction, listingId);
    await change(transaction, await getListing(transaction, listingId));
  });
}

async function assertPositionIsNearCity(database: Database, details: ListingDetails): Promise<void> {
  const city = getCityById(await listCityRows(database), details.cityId);
  if (isNearCity(details, city)) return;
  throw createValidationError({
    cityId: `is more than ${MAX_CITY_DISTANCE_KM} km from this latitude and longitude`,
  });
}

/** Returns the draft's id. A form that is submitted twice creates one draft. */
export async function createListing(database: Database, details: ListingDetails): Promise<string> {
  await assertPositionIsNearCity(database, details);
  return database.transaction().execute(async (transaction) => {
    await acquireTransactionLock(transaction, 'listing-creation');
    const identicalDraftId = await findIdenticalDraftId(transaction, details);
    return identicalDraftId ?? insertListing(transaction, details);
  });
}

export async function updateListing(
  database: Database,
  listingId: string,
  details: ListingDetails,
): Promise<void> {
  await assertPositionIsNearCity(database, details);
  try {
    await updateListingRow(database, listingId, details);
  } catch (error) {
    if (!isConstraintViolation(error, LISTING_CODE_CONSTRAINT)) throw error;
    throw createValidationError({ listingCode: 'is used by another listing of this operator' });
  }
}

/** Approves a draft or resumes a paused listing. */
export function publishListing(database: Database, listingId: string): Promise<void> {
  return changeListing(database, listingId, async (transaction, listing) => {
    if (listing.unmetRequirements.length > 0) throw new ListingRuleError('listing_incomplete');
    await updateListingRow(transaction, listingId, { status: 'live' });
  });
}

export function pauseListing(database: Database, listingId: string): Promise<void> {
  return changeListing(database, listingId, async (transaction, listing) => {
    // A paused space opens by its link, so pausing a draft would expose it without approval.
    if (listing.status === 'draft') throw new ListingRuleError('listing_not_approved');
    await updateListingRow(transaction, listingId, { status: 'paused' });
  });
}

/** A trigger moves the listing's enquiries to the new operator. */
export async function assignOperator(
  database: Database,
  listingId: string,
  operatorId: string,
): Promise<void> {
  try {
    await database.transaction().execute(async (transaction) => {
      // Lock the user before the space, as account deletion does, to avoid deadlock.
      const user = await lockUserRow(transaction, operatorId);
      if (user?.role !== 'operator') throw createNotFoundError('operator', operatorId);
      await updateListingRow(transaction, listingId, { operatorId });
    });
  } catch (error) {
    if (!isConstraintViolation(error, LISTING_CODE_CONSTRAINT)) throw error;
    throw new ListingRuleError('listing_code_taken');
  }
}
