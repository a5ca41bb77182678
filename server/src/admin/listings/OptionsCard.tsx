import type { VNode } from 'preact';

import type { Listing, ListingOption } from '../../modules/listings/listing.repository.js';
import { PLAN_LABELS } from '../../modules/listings/listing.schemas.js';
import { formatInr } from '../../utils/currency.js';
import { formatCount } from '../../utils/number.js';
import { Card } from '../components/Card.js';
import { DestructiveAction } from '../components/DestructiveAction.js';
import { getListingPath } from '../paths.js';

function OptionItem({ option }: { option: ListingOption }): VNode {
  const optionPath = `${getListingPath(option.spaceId)}/options/${option.id}`;
  return (
    <li class="option-row">
      <div>
        <strong>{option.label}</strong>
        <p class="caption">
          {PLAN_LABELS[option.plan]} · {option.isPerSeat ? 'Per seat' : formatCount(option.seats, 'seat')}
        </p>
      </div>
      <div class="price">
        <strong>{formatInr(option.priceInr)}</strong>
        <p class="caption">{option.gstIncluded ? 'GST included' : '+ GST'}</p>
      </div>
      <div class="row-actions">
        <a class="button quiet" href={optionPath} aria-label={`Edit ${option.label}`}>
          Edit
        </a>
        <DestructiveAction
          label="Archive"
          targetName={option.label}
          consequence="Seekers will no longer see this option. Enquiries about it go on."
          action={`${optionPath}/archive`}
        />
      </div>
    </li>
  );
}

export function OptionsCard({ listing }: { listing: Listing }): VNode {
  return (
    <Card
      title="Plan options"
      link={{ label: 'Add option', path: `${getListingPath(listing.id)}/options/new` }}
    >
      {listing.options.length > 0 ? (
        <ul>
          {listing.options.map((option) => (
            <OptionItem option={option} />
          ))}
        </ul>
      ) : (
        <p class="muted">No prices yet. Add an option for each desk or office on offer.</p>
      )}
    </Card>
  );
}
