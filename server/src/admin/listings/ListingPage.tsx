import type { VNode } from 'preact';

import type { Listing } from '../../modules/listings/listing.repository.js';
import type { OperatorProfile } from '../../modules/operators/operator.repository.js';
import { SPACE_TYPE_LABELS } from '../../modules/spaces/space.labels.js';
import { Badge } from '../components/Badge.js';
import { Card } from '../components/Card.js';
import { Layout } from '../components/Layout.js';
import { PageHeading } from '../components/PageHeading.js';
import { OperatorSummary } from '../operators/OperatorList.js';
import { buildUrl, getListingPath, LISTINGS_PATH, REVIEWS_PATH } from '../paths.js';
import { DetailsCard } from './DetailsCard.js';
import { STATUS_BADGES } from './listingLabels.js';
import { OptionsCard } from './OptionsCard.js';
import { PhotosCard } from './PhotosCard.js';
import { PublishCard } from './PublishCard.js';
import { Rating } from './Rating.js';

export function ListingPage({ listing, operator }: { listing: Listing; operator?: OperatorProfile }): VNode {
  const listingPath = getListingPath(listing.id);
  const isLive = listing.status === 'live';
  const subtitle = (
    <>
      <Badge {...STATUS_BADGES[listing.status]} />
      {SPACE_TYPE_LABELS[listing.type]} · {listing.locality}, {listing.cityName}
    </>
  );
  return (
    <Layout title={listing.name} section="Listings">
      <PageHeading
        title={listing.name}
        subtitle={subtitle}
        parent={{ label: 'Listings', path: LISTINGS_PATH }}
      >
        {isLive && (
          <form method="post" action={`${listingPath}/pause`}>
            <button class="button">Pause listing</button>
          </form>
        )}
      </PageHeading>
      {!isLive && <PublishCard listing={listing} />}
      <div class="listing-columns">
        <div class="stack">
          <PhotosCard listing={listing} />
          <OptionsCard listing={listing} />
        </div>
        <div class="stack">
          <Card
            title="Operator"
            link={{ label: operator ? 'Reassign' : 'Assign operator', path: `${listingPath}/operator` }}
          >
            {operator ? (
              <OperatorSummary operator={operator} />
            ) : (
              <p class="muted">Nobody answers its enquiries yet.</p>
            )}
          </Card>
          <DetailsCard listing={listing} />
          <Card
            title="Rating"
            link={{ label: 'See reviews', path: buildUrl(REVIEWS_PATH, { spaceId: listing.id }) }}
          >
            <Rating listing={listing} />
          </Card>
        </div>
      </div>
    </Layout>
  );
}
