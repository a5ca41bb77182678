import type { VNode } from 'preact';

import type { NumberedPage } from '../../db/numberedPage.js';
import type { Listing } from '../../modules/listings/listing.repository.js';
import type { ModerationRow, ReviewFilter } from '../../modules/reviews/moderation.repository.js';
import { getIndiaDate } from '../../utils/indiaTime.js';
import { formatCount } from '../../utils/number.js';
import { Badge } from '../components/Badge.js';
import { EmptyState } from '../components/EmptyState.js';
import { AppliedFilter, FilterSelect, SearchForm, StatusTabs } from '../components/filters.js';
import { Icon } from '../components/Icon.js';
import { Layout } from '../components/Layout.js';
import { PagedList } from '../components/PagedList.js';
import { PageHeading } from '../components/PageHeading.js';
import { formatDate } from '../format.js';
import { buildUrl, getListingPath, LISTINGS_PATH, REVIEWS_PATH } from '../paths.js';

const RATINGS = [1, 2, 3, 4, 5];
const RATING_CHOICES = Object.fromEntries(RATINGS.map((rating) => [rating, formatCount(rating, 'star')]));
const TABS = [
  { label: 'All' },
  { label: 'Visible', status: 'visible' },
  { label: 'Hidden', status: 'hidden' },
];

interface ReviewListPageProps {
  filter: ReviewFilter;
  page: NumberedPage<ModerationRow>;
  /** The listing that `filter.spaceId` names. */
  listing?: Listing;
}

function ReviewItem({ review, filter }: { review: ModerationRow; filter: ReviewFilter }): VNode {
  const isHidden = review.status === 'hidden';
  const authorName = review.userId ? review.authorName || 'Unnamed seeker' : 'Deleted user';
  const reviewDate = getIndiaDate(review.createdAt);
  return (
    <li class="review-row">
      <div>
        <a class="row-title" href={getListingPath(review.spaceId)}>
          {review.spaceName}
        </a>
        <p class="caption">{authorName}</p>
        <p class="caption">
          <time datetime={reviewDate}>{formatDate(reviewDate)}</time>
        </p>
      </div>
      <div class="review-body">
        <div class="media">
          <span class="stars" role="img" aria-label={formatCount(review.rating, 'star')}>
            {RATINGS.map((rating) => (
              <Icon name={rating <= review.rating ? 'star' : 'star-outline'} />
            ))}
          </span>
          {isHidden && <Badge tone="neutral" label="Hidden" />}
        </div>
        <p class={isHidden || !review.text ? 'muted' : undefined}>{review.text || 'No comment'}</p>
      </div>
      <form method="post" action={buildUrl(`${REVIEWS_PATH}/${review.id}/status`, filter)}>
        <input type="hidden" name="status" value={isHidden ? 'visible' : 'hidden'} />
        <button class="button">{isHidden ? 'Restore' : 'Hide'}</button>
      </form>
    </li>
  );
}

export function ReviewListPage({ filter, page, listing }: ReviewListPageProps): VNode {
  const location = { path: REVIEWS_PATH, filter };
  return (
    <Layout title="Reviews" section="Reviews">
      <PageHeading title="Reviews" />
      <div class="toolbar">
        <StatusTabs {...location} tabs={TABS} />
        <SearchForm {...location} placeholder="Words in a review">
          <FilterSelect
            name="rating"
            label="Rating"
            emptyLabel="Any rating"
            choices={RATING_CHOICES}
            value={filter.rating?.toString()}
          />
          {listing && <AppliedFilter {...location} name="spaceId" value={listing.id} label={listing.name} />}
        </SearchForm>
      </div>
      <PagedList
        {...location}
        page={page}
        renderItem={(review) => <ReviewItem review={review} filter={filter} />}
        emptyState={
          <EmptyState
            icon="star"
            title="No reviews yet"
            text="A seeker can review a space once its operator has replied to their enquiry."
            link={{ label: 'Go to listings', path: LISTINGS_PATH }}
          />
        }
      />
    </Layout>
  );
}
