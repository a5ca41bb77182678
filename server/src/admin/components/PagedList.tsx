import type { VNode } from 'preact';

import { type NumberedPage, PAGE_SIZE } from '../../db/numberedPage.js';
import { formatNumber } from '../../utils/number.js';
import { buildUrl } from '../paths.js';
import { EmptyState } from './EmptyState.js';
import type { ListLocation } from './filters.js';
import { Icon } from './Icon.js';

interface PagedListProps<Item> extends ListLocation {
  page: NumberedPage<Item>;
  renderItem: (item: Item) => VNode;
  /** Shown when the list is empty without any filter. */
  emptyState: VNode;
}

function Pagination({ path, filter, page }: ListLocation & { page: NumberedPage<unknown> }): VNode {
  const { items, pageNumber, pageCount, totalCount } = page;
  const offset = (pageNumber - 1) * PAGE_SIZE;
  return (
    <nav class="pagination" aria-label="Pages">
      <p class="caption">
        {formatNumber(offset + 1)}–{formatNumber(offset + items.length)} of {formatNumber(totalCount)}
      </p>
      {pageNumber > 1 && (
        <a class="button" rel="prev" href={buildUrl(path, { ...filter, page: pageNumber - 1 })}>
          <Icon name="chevron-back" />
          Previous
        </a>
      )}
      {pageNumber < pageCount && (
        <a class="button" rel="next" href={buildUrl(path, { ...filter, page: pageNumber + 1 })}>
          Next
          <Icon name="chevron-forward" />
        </a>
      )}
    </nav>
  );
}

export function PagedList<Item>({ path, filter, page, renderItem, emptyState }: PagedListProps<Item>): VNode {
  if (page.items.length > 0) {
    return (
      <>
        <ul class="card rows">{page.items.map(renderItem)}</ul>
        <Pagination path={path} filter={filter} page={page} />
      </>
    );
  }

  const isFiltered = Object.entries(filter).some(([name, value]) => name !== 'page' && value);
  if (!isFiltered) return emptyState;
  const text = filter.query
    ? 'Check the spelling, or look again with fewer filters.'
    : 'There is nothing under these filters right now.';
  return (
    <EmptyState icon="search" title="Nothing matches" text={text} link={{ label: 'Reset filters', path }} />
  );
}
