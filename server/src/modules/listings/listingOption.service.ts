import { isConstraintViolation } from '../../db/constraints.js';
import type { Database } from '../../db/database.js';
import { createNotFoundError, createValidationError } from '../../http/apiError.js';
import { insertOption, type Listing, type ListingOption, updateOptionRow } from './listing.repository.js';
import type { OptionFields } from './listing.schemas.js';
import { changeListing } from './listing.service.js';
import { ListingRuleError } from './listingRules.js';

export function getOption(listing: Listing, optionId: string): ListingOption {
  const option = listing.options.find(({ id }) => id === optionId);
  if (!option) throw createNotFoundError('plan option', optionId);
  return option;
}

function rethrowLabelConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'plan_options_label_index')) throw error;
  throw createValidationError({ label: 'is used by another option of this plan' });
}

export function addOption(database: Database, listingId: string, fields: OptionFields): Promise<void> {
  return changeListing(database, listingId, (transaction) =>
    insertOption(transaction, { ...fields, spaceId: listingId }),
  ).catch(rethrowLabelConflict);
}

export function updateOption(
  database: Database,
  listingId: string,
  optionId: string,
  fields: OptionFields,
): Promise<void> {
  return changeListing(database, listingId, (transaction, listing) =>
    updateOptionRow(transaction, getOption(listing, optionId).id, fields),
  ).catch(rethrowLabelConflict);
}

/** The row stays, because enquiries refer to it. */
export function archiveOption(database: Database, listingId: string, optionId: string): Promise<void> {
  return changeListing(database, listingId, async (transaction, listing) => {
    const option = getOption(listing, optionId);
    if (listing.status === 'live' && listing.options.length === 1) {
      throw new ListingRuleError('last_option');
    }
    await updateOptionRow(transaction, option.id, { isArchived: true });
  });
}
