import type { VNode } from 'preact';

import type { Listing } from '../../modules/listings/listing.repository.js';
import { LIVE_REQUIREMENTS, type LiveRequirement } from '../../modules/listings/listingRules.js';
import { Icon } from '../components/Icon.js';
import { getListingPath } from '../paths.js';

const REQUIREMENT_LABELS: Record<LiveRequirement, string> = {
  operator: 'an operator',
  photo: 'a photo',
  option: 'a plan option',
};

function ChecklistItem({ requirement, isMet }: { requirement: LiveRequirement; isMet: boolean }): VNode {
  return (
    <li class={isMet ? 'chip tone-success' : 'chip tone-warning'}>
      <Icon name={isMet ? 'checkmark-circle' : 'ellipse-outline'} />
      {isMet ? 'Has' : 'Needs'} {REQUIREMENT_LABELS[requirement]}
    </li>
  );
}

export function PublishCard({ listing }: { listing: Listing }): VNode {
  const { unmetRequirements } = listing;
  const isReady = unmetRequirements.length === 0;
  const isDraft = listing.status === 'draft';
  return (
    <form class="card publish-card" method="post" action={`${getListingPath(listing.id)}/publish`}>
      <div>
        <h2>{isReady ? 'Ready to go live' : 'Before it can go live'}</h2>
        <p class="muted">
          {isDraft
            ? 'Seekers can’t see a draft.'
            : 'A paused listing is out of search and takes no new enquiries. Open ones go on.'}
        </p>
        <ul class="chips">
          {LIVE_REQUIREMENTS.map((requirement) => (
            <ChecklistItem requirement={requirement} isMet={!unmetRequirements.includes(requirement)} />
          ))}
        </ul>
      </div>
      <button class="button primary" disabled={!isReady}>
        {isDraft ? 'Approve listing' : 'Resume listing'}
      </button>
    </form>
  );
}
