import { sum } from 'es-toolkit';
import type { VNode } from 'preact';

import type { CityRow } from '../../modules/cities/city.schemas.js';
import type {
  ListingFilter,
  ListingRow,
  ListingSearchResult,
} from '../../modules/listings/listingSearch.repository.js';
import type { OperatorProfile } from '../../modules/operators/operator.repository.js';
import { SPACE_TYPE_LABELS } from '../../modules/spaces/space.labels.js';
import { spaceStatusSchema } from '../../modules/spaces/space.schemas.js';
import { Badge } from '../components/Badge.js';
import { EmptyState } from '../components/EmptyState.js';
import { AppliedFilter, FilterSelect, SearchForm, StatusTabs } from '../components/filters.js';
import { Icon } from '../components/Icon.js';
import { Layout } from '../components/Layout.js';
import { PagedList } from '../components/PagedList.js';
import { PageHeading } from '../components/PageHeading.js';
import { getListingPath, LISTINGS_PATH } from '../paths.js';
import { DraftApprovalCard } from './DraftApprovalCard.js';
import { buildCityChoices, STATUS_BADGES } from './listingLabels.js';
import { Rating } from './Rating.js';
import { Thumbnail } from './Thumbnail.js';

interface ListingListPageProps {
  filter: ListingFilter;
  result: ListingSearchResult;
  cities: readonly CityRow[];
  /** The operator that `filter.operatorId` names. */
  operator?: OperatorProfile;
  /** Zero outside the Draft tab. */
  readyDraftCount: number;
}

function ListingItem({ listing }: { listing: ListingRow }): VNode {
  return (
    <li class="listing-row">
      <div class="media">
        <Thumbnail photoUrl={listing.photos[0]} />
        <div>
          <a class="row-title" href={getListingPath(listing.id)}>
            {listing.name}
          </a>
          <p class="caption">
            {SPACE_TYPE_LABELS[listing.type]} · {listing.locality}, {listing.cityName}
          </p>
        </div>
      </div>
      <div class="listing-operator">
        <p class={listing.operatorName ? undefined : 'muted'}>{listing.operatorName ?? 'No operator'}</p>
        <p class="caption">{listing.listingCode}</p>
      </div>
      <Rating listing={listing} />
      <Badge {...STATUS_BADGES[listing.status]} />
    </li>
  );
}

export function ListingListPage({
  filter,
  result,
  cities,
  operator,
  readyDraftCount,
}: ListingListPageProps): VNode {
  const location = { path: LISTINGS_PATH, filter };
  const { countByStatus } = result;
  const tabs = [
    { label: 'All', count: sum(Object.values(countByStatus)) },
    ...spaceStatusSchema.options.map((status) => ({
      status,
      label: STATUS_BADGES[status].label,
      count: countByStatus[status],
    })),
  ];
  return (
    <Layout title="Listings" section="Listings">
      <PageHeading title="Listings">
        <a class="button primary" href={`${LISTINGS_PATH}/new`}>
          <Icon name="add" />
          New listing
        </a>
      </PageHeading>
      <div class="toolbar">
        <StatusTabs {...location} tabs={tabs} />
        <SearchForm {...location} placeholder="Name, area or code">
          <FilterSelect
            name="cityId"
            label="City"
            emptyLabel="All cities"
            choices={buildCityChoices(cities)}
            value={filter.cityId}
          />
          <FilterSelect
            name="type"
            label="Type"
            emptyLabel="All types"
            choices={SPACE_TYPE_LABELS}
            value={filter.type}
          />
          {operator && (
            <AppliedFilter {...location} name="operatorId" value={operator.id} label={operator.name} />
          )}
        </SearchForm>
      </div>
      {readyDraftCount > 0 && <DraftApprovalCard filter={filter} readyDraftCount={readyDraftCount} />}
      <PagedList
        {...location}
        page={result}
        renderItem={(listing) => <ListingItem listing={listing} />}
        emptyState={
          <EmptyState
            icon="business"
            title="No listings yet"
            text="Start with a draft. Give it an operator, a photo and a price, then approve it."
            link={{ label: 'Add the first listing', path: `${LISTINGS_PATH}/new` }}
          />
        }
      />
    </Layout>
  );
}
