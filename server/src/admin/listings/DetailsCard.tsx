import type { VNode } from 'preact';

import type { Listing } from '../../modules/listings/listing.repository.js';
import { AMENITY_LABELS } from '../../modules/spaces/space.labels.js';
import { formatCount } from '../../utils/number.js';
import { Card } from '../components/Card.js';
import { getListingPath } from '../paths.js';

export function DetailsCard({ listing }: { listing: Listing }): VNode {
  const amenityLabels = Object.entries(AMENITY_LABELS)
    .filter(([amenity]) => listing.amenities.includes(amenity))
    .map(([, label]) => label);
  const details = {
    Address: listing.addressLine,
    'Map position': `${listing.lat.toFixed(4)}° N, ${listing.lon.toFixed(4)}° E`,
    Capacity: formatCount(listing.capacityMax, 'seat'),
    'Opening hours': listing.hours,
    Amenities: amenityLabels.join(', '),
    'Listing code': listing.listingCode,
  };
  return (
    <Card title="Details" link={{ label: 'Edit details', path: `${getListingPath(listing.id)}/edit` }}>
      <dl class="details">
        {Object.entries(details).map(([label, value]) => (
          <div>
            <dt class="caption">{label}</dt>
            <dd>{value || 'None'}</dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}
