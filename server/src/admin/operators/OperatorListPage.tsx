import type { VNode } from 'preact';

import type { NumberedPage } from '../../db/numberedPage.js';
import type { OperatorFilter, OperatorRow } from '../../modules/operators/operator.repository.js';
import { formatCount } from '../../utils/number.js';
import { SearchForm, StatusTabs } from '../components/filters.js';
import { Icon } from '../components/Icon.js';
import { Layout } from '../components/Layout.js';
import { PageHeading } from '../components/PageHeading.js';
import { buildUrl, LISTINGS_PATH, OPERATORS_PATH } from '../paths.js';
import { OPERATOR_SEARCH_PLACEHOLDER, OperatorList } from './OperatorList.js';

const TABS = [{ label: 'All' }, { label: 'Overdue', status: 'overdue' }];

interface OperatorListPageProps {
  filter: OperatorFilter;
  page: NumberedPage<OperatorRow>;
}

export function OperatorListPage({ filter, page }: OperatorListPageProps): VNode {
  const location = { path: OPERATORS_PATH, filter };
  return (
    <Layout title="Operators" section="Operators">
      <PageHeading title="Operators">
        <a class="button primary" href={`${OPERATORS_PATH}/new`}>
          <Icon name="add" />
          New operator
        </a>
      </PageHeading>
      <div class="toolbar">
        <StatusTabs {...location} tabs={TABS} />
        <SearchForm {...location} placeholder={OPERATOR_SEARCH_PLACEHOLDER} />
      </div>
      <OperatorList
        {...location}
        page={page}
        renderAction={({ id, listingCount }) => (
          <a class="button quiet" href={buildUrl(LISTINGS_PATH, { operatorId: id })}>
            {formatCount(listingCount, 'listing')}
            <Icon name="chevron-forward" />
          </a>
        )}
      />
    </Layout>
  );
}
