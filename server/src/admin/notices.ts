/** What the next page says after a change succeeds. */
const NOTICES = {
  signedOut: 'You have signed out.',
  codeSent: 'Check your inbox. A code can take a minute to arrive.',
  operatorCreated: 'Operator added. They can sign in to the app with their mobile number or e-mail address.',
  seekerPromoted: 'The account is now an operator.',
  listingCreated: 'Draft saved.',
  listingUpdated: 'Details saved.',
  listingPublished: 'The listing is live. Seekers can find it in the app.',
  draftsApproved: 'The ready drafts are live. Seekers can find them in the app.',
  listingPaused: 'The listing is paused.',
  operatorAssigned: 'Operator assigned. Enquiries about this listing now go to them.',
  optionSaved: 'Plan option saved.',
  optionArchived: 'Plan option archived.',
  photosAdded: 'Photos added.',
  photoRemoved: 'Photo removed.',
  coverChanged: 'Cover photo changed.',
  reviewHidden: 'Review hidden. It no longer counts towards the rating.',
  reviewRestored: 'Review restored. It counts towards the rating again.',
};

export type NoticeName = keyof typeof NOTICES;

export function findNoticeText(name: string): string | undefined {
  return new Map(Object.entries(NOTICES)).get(name);
}
