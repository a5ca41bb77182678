import type { VNode } from 'preact';

import type { NumberedPage } from '../../db/numberedPage.js';
import type { Listing } from '../../modules/listings/listing.repository.js';
import type { OperatorFilter, OperatorRow } from '../../modules/operators/operator.repository.js';
import { Badge } from '../components/Badge.js';
import { SearchForm } from '../components/filters.js';
import { Layout } from '../components/Layout.js';
import { PageHeading } from '../components/PageHeading.js';
import { OPERATOR_SEARCH_PLACEHOLDER, OperatorList } from '../operators/OperatorList.js';
import { getListingPath } from '../paths.js';

interface AssignmentPageProps {
  listing: Listing;
  filter: OperatorFilter;
  page: NumberedPage<OperatorRow>;
}

export function AssignmentPage({ listing, filter, page }: AssignmentPageProps): VNode {
  const listingPath = getListingPath(listing.id);
  const location = { path: `${listingPath}/operator`, filter };

  function renderAction(operator: OperatorRow): VNode {
    if (operator.id === listing.operatorId) return <Badge tone="success" label="Current" />;
    return (
      <form method="post" action={location.path}>
        <input type="hidden" name="operatorId" value={operator.id} />
        <button class="button" aria-label={`Assign ${operator.name}`}>
          Assign
        </button>
      </form>
    );
  }

  return (
    <Layout title="Choose an operator" section="Listings">
      <PageHeading
        title="Choose an operator"
        subtitle="The listing’s enquiries, past and future, move to their inbox."
        parent={{ label: listing.name, path: listingPath }}
      />
      <SearchForm {...location} placeholder={OPERATOR_SEARCH_PLACEHOLDER} />
      <OperatorList {...location} page={page} renderAction={renderAction} />
    </Layout>
  );
}
