export const LIVE_REQUIREMENTS = ['operator', 'photo', 'option'] as const;

export type LiveRequirement = (typeof LIVE_REQUIREMENTS)[number];

export type ListingRule =
  | 'listing_incomplete'
  | 'listing_not_approved'
  | 'last_photo'
  | 'last_option'
  | 'listing_code_taken'
  | 'unconfirmed_drafts';

/** A change that conflicts with a listing's current state. The back office words each `rule`. */
export class ListingRuleError extends Error {
  override name = 'ListingRuleError';

  constructor(readonly rule: ListingRule) {
    super(`the change violates listing rule ${rule}`);
  }
}
