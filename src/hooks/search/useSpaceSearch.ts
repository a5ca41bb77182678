import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { searchSpaces, type SearchParams } from '@/api/search.api';
import type { Schema } from '@/api/types';
import type { MapBounds } from '@/platform';
import { CURSOR_PAGING_OPTIONS, flattenPages } from '@/query/pagination';
import { getDevicePosition, type SearchSnapshot } from '@/store/search.store';

const MAX_PIN_COUNT = 200;
const TOP_RATED_COUNT = 8;

export interface SearchCriteria extends SearchSnapshot {
  /** Replaces the city as the search area. */
  bounds?: MapBounds;
}

export type SearchResults = Omit<Schema<'SearchPage'>, 'nextCursor'>;

export interface MapResults extends SearchResults {
  /** The plan of the prices in `items`. It lags behind the selected plan while new pins load. */
  plan: Schema<'Plan'>;
}

function fetchSearchPage(params: SearchParams, signal: AbortSignal): Promise<Schema<'SearchPage'>> {
  return searchSpaces({ ...params, ...getDevicePosition() }, signal);
}

function selectSearchResults(data: InfiniteData<Schema<'SearchPage'>>): SearchResults {
  const [firstPage] = data.pages;
  return {
    items: flattenPages(data),
    totalCount: firstPage?.totalCount ?? 0,
    relaxations: firstPage?.relaxations ?? [],
  };
}

export function useSearchResults(criteria: SearchCriteria): UseInfiniteQueryResult<SearchResults> {
  return useInfiniteQuery({
    queryKey: ['search', 'list', criteria],
    queryFn: ({ pageParam, signal }) => fetchSearchPage({ ...criteria, cursor: pageParam }, signal),
    ...CURSOR_PAGING_OPTIONS,
    select: selectSearchResults,
  });
}

/** Disabled while `bounds` is undefined. */
export function useMapResults(
  criteria: SearchCriteria,
  bounds: MapBounds | undefined,
): UseQueryResult<MapResults> {
  const params = { ...criteria, bounds, limit: MAX_PIN_COUNT };
  return useQuery({
    queryKey: ['search', 'map', params],
    queryFn: async ({ signal }) => ({ ...(await fetchSearchPage(params, signal)), plan: params.plan }),
    enabled: bounds !== undefined,
    placeholderData: keepPreviousData,
  });
}

/** Undefined while `criteria` is null, and when the count cannot be fetched. */
export function useResultCount(criteria: SearchCriteria | null): number | undefined {
  const { data } = useQuery({
    queryKey: ['search', 'count', criteria],
    queryFn: criteria
      ? async ({ signal }): Promise<number> =>
          (await fetchSearchPage({ ...criteria, limit: 1 }, signal)).totalCount
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return criteria ? data : undefined;
}

/** Relevance weights a rating by its count, so a single 5-star review does not sort first. */
export function useTopRatedSpaces(criteria: SearchCriteria): UseQueryResult<SearchResults> {
  return useQuery({
    queryKey: ['search', 'topRated', criteria],
    queryFn: ({ signal }) =>
      fetchSearchPage({ ...criteria, sort: 'relevance', limit: TOP_RATED_COUNT }, signal),
  });
}
