import type { Database } from '../../db/database.js';
import { lockReadyDrafts, publishReadyDrafts } from './draftApproval.repository.js';
import { ListingRuleError } from './listingRules.js';
import type { ListingFilter } from './listingSearch.repository.js';

/** Approves the ready drafts that match `filter`, unless there are more than the admin confirmed. */
export function approveReadyDrafts(
  database: Database,
  filter: ListingFilter,
  confirmedCount: number,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const draftIds = await lockReadyDrafts(transaction, filter);
    if (draftIds.length > confirmedCount) throw new ListingRuleError('unconfirmed_drafts');
    await publishReadyDrafts(transaction, draftIds);
  });
}
