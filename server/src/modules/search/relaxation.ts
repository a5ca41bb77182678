import { type SearchFilter, searchFilterSchema, type SearchQuery } from './search.schemas.js';

type FilterParameter = Exclude<SearchFilter, 'budget'> | 'budgetMinInr' | 'budgetMaxInr';

function listParameters(filter: SearchFilter): FilterParameter[] {
  return filter === 'budget' ? ['budgetMinInr', 'budgetMaxInr'] : [filter];
}

export function listActiveFilters(query: SearchQuery): SearchFilter[] {
  return searchFilterSchema.options.filter((filter) =>
    listParameters(filter).some((parameter) => query[parameter] !== undefined),
  );
}

export function removeFilter(query: SearchQuery, filter: SearchFilter): SearchQuery {
  const relaxedQuery = { ...query };
  for (const parameter of listParameters(filter)) relaxedQuery[parameter] = undefined;
  return relaxedQuery;
}
