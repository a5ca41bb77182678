// SQL expressions over one row of search_entries, which migration 0009 describes.
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Coordinates } from '../cities/coordinates.js';
import { DEFAULT_TEAM_SIZE } from '../spaces/pricing.js';
import type { SearchQuery } from './search.schemas.js';

type Condition = RawBuilder<SqlBool>;

const COORDINATE_DECIMAL_COUNT = 7;

function buildLowestPrice(
  column: 'seat_prices_inr' | 'flat_prices_inr',
  minPriceInr: number,
): RawBuilder<number | null> {
  const prices = sql.ref(column);
  if (minPriceInr === 0) return sql`${prices}[1]`;
  // On an ascending array, width_bucket counts the elements that are at most its first argument.
  return sql`${prices}[width_bucket(${minPriceInr - 1}::integer, ${prices}) + 1]`;
}

/** The team total of the matched option. Null when no option from `budgetMinInr` up seats the team. */
function buildMatchedTotal({
  teamSize = DEFAULT_TEAM_SIZE,
  budgetMinInr = 0,
}: SearchQuery): RawBuilder<number | null> {
  const seatPrice = buildLowestPrice('seat_prices_inr', Math.ceil(budgetMinInr / teamSize));
  const flatPrice = buildLowestPrice('flat_prices_inr', budgetMinInr);
  return sql`calculate_lowest_total(${seatPrice}, ${flatPrice}, ${teamSize})`;
}

function buildAreaCondition({ cityId, bounds }: SearchQuery): Condition {
  if (!bounds) return sql`city_id = ${cityId}`;
  const { south, west, north, east } = bounds;
  return sql`lat between ${south} and ${north} and lon between ${west} and ${east}`;
}

/** The index range that holds every match of `query`, also with any of its filters removed. */
export function buildCandidateCondition(query: SearchQuery): Condition {
  const { plan, teamSize = DEFAULT_TEAM_SIZE } = query;
  return sql`${buildAreaCondition(query)} and plan = ${plan} and min_team_size <= ${teamSize}`;
}

/** A parameter switches each unused filter off, so that all combinations share one prepared statement. */
export function buildFilterCondition(query: SearchQuery): Condition {
  const { teamSize = DEFAULT_TEAM_SIZE, budgetMinInr, budgetMaxInr } = query;
  const { localities = [], types = [], amenities = [], minRating = 0 } = query;
  const hasNoBudget = !budgetMinInr && budgetMaxInr === undefined;
  // A subquery is evaluated once, where a function of a parameter would run for every row.
  return sql`
    max_team_size >= ${teamSize}
    and rating_sort_key <= ${-minRating}
    and (select calculate_amenity_mask(${amenities})) & ~amenity_mask = 0
    and (${types.length === 0} or type = any(${types}))
    and (${localities.length === 0} or lowercase_locality = any(array(select lower(unnest(${localities}::text[])))))
    and (${hasNoBudget} or ${buildMatchedTotal(query)} <= ${budgetMaxInr ?? Number.MAX_SAFE_INTEGER})
  `;
}

/** The negated cosine of the central angle, which rises with the great-circle distance. */
function buildDistanceSortKey(origin: Coordinates): RawBuilder<number> {
  // Unrounded, a coordinate such as 1e-320 makes PostgreSQL raise an underflow error.
  const originLat = origin.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const originLon = origin.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  return sql`-(
    (select sind(${originLat})) * sin(radians(lat))
    + (select cosd(${originLat})) * cos(radians(lat)) * cos(radians(lon - ${originLon}))
  )`;
}

/** Every sort ascends on one double precision value, and then on the space's id. */
export function buildSortKey(query: SearchQuery, origin: Coordinates): RawBuilder<number> {
  switch (query.sort) {
    case 'relevance':
      return sql`relevance_sort_key`;
    case 'rating':
      return sql`rating_sort_key`;
    case 'price':
      return sql`calculate_price_sort_key(${buildMatchedTotal(query)})`;
    case 'distance':
      return buildDistanceSortKey(origin);
  }
}
