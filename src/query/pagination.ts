import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

/** `apiClient` omits an empty query parameter. */
const FIRST_PAGE_CURSOR = '';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Pages<Item> = InfiniteData<Page<Item>>;

/** The `useInfiniteQuery` options that every list of the API shares. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: FIRST_PAGE_CURSOR,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

export function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Puts `newItem` first in the first page, in place of any item there with the same `id`. */
export function prependItem<Item extends { id: string }>(
  data: Pages<Item> | undefined,
  newItem: Item,
): Pages<Item> {
  const [firstPage = { items: [], nextCursor: null }, ...otherPages] = data?.pages ?? [];
  const items = [newItem, ...firstPage.items.filter(({ id }) => id !== newItem.id)];
  return {
    pages: [{ ...firstPage, items }, ...otherPages],
    pageParams: data?.pageParams ?? [FIRST_PAGE_CURSOR],
  };
}

/** For a list's `onEndReached`. After a failure only the button in PagingFooter retries. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  const canFetch = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;
  if (canFetch) void query.fetchNextPage();
}
