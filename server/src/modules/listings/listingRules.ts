import type { Listing } from './listing.repository.js';

export const LIVE_REQUIREMENTS = ['operator', 'photo', 'option'] as const;

export type LiveRequirement = (typeof LIVE_REQUIREMENTS)[number];

export type ListingRule =
  'listing_incomplete' | 'listing_not_approved' | 'last_photo' | 'last_option' | 'listing_code_taken';

/** A change that conflicts with the listing's current state. The back office words each `rule`. */
export class ListingRuleError extends Error {
  override name = 'ListingRuleError';

  constructor(
    readonly rule: ListingRule,
    listingId: string,
  ) {
    super(`the change to listing ${listingId} violates rule ${rule}`);
  }
}

export function listUnmetRequirements(listing: Listing): LiveRequirement[] {
  const isMet: Record<LiveRequirement, boolean> = {
    operator: listing.operatorId !== null,
    photo: listing.photos.length > 0,
    option: listing.options.length > 0,
  };
  return LIVE_REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}
