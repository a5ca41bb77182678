// SQL expressions over one row of search_entries, which migration 0003 describes.
import { type RawBuilder, sql, type SqlBool } from 'kysely';

import type { Coordinates } from '../cities/coordinates.js';
import { DEFAULT_TEAM_SIZE } from '../spaces/pricing.js';
import type { Amenity } from '../spaces/space.schemas.js';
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

function buildAmenityCondition(amenities: Amenity[]): Condition {
  const missingAmenityMask = sql`calculate_amenity_mask(${amenities}) & ~amenity_mask`;
  // With "= 0" the planner expects almost no match, and sorts every row instead of reading an index in order.
  return sql`${missingAmenityMask} < 1`;
}

export function buildSearchCondition(query: SearchQuery): Condition {
  const { plan, teamSize = DEFAULT_TEAM_SIZE, budgetMinInr, budgetMaxInr } = query;
  const { localities = [], types = [], amenities = [], minRating } = query;
  const conditions = [
    buildAreaCondition(query),
    sql`plan = ${plan} and min_team_size <= ${teamSize} and max_team_size >= ${teamSize}`,
  ];
  if (localities.length > 0) {
    conditions.push(sql`lowercase_locality in (${sql.join(localities.map((name) => sql`lower(${name})`))})`);
  }
  if (types.length > 0) conditions.push(sql`type = any(${types})`);
  if (amenities.length > 0) conditions.push(buildAmenityCondition(amenities));
  if (minRating) conditions.push(sql`rating_sort_key <= ${-minRating}`);
  if (budgetMaxInr !== undefined) conditions.push(sql`${buildMatchedTotal(query)} <= ${budgetMaxInr}`);
  else if (budgetMinInr) conditions.push(sql`${buildMatchedTotal(query)} is not null`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** The dot product of two unit vectors falls as the great-circle distance between them rises. */
function buildDistanceSortKey(origin: Coordinates): RawBuilder<number> {
  // Unrounded, a coordinate such as 1e-320 makes PostgreSQL raise an underflow error.
  const lat = origin.lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lon = origin.lon.toFixed(COORDINATE_DECIMAL_COUNT);
  return sql`-(cosd(${lat}) * cosd(${lon}) * unit_x + cosd(${lat}) * sind(${lon}) * unit_y + sind(${lat}) * unit_z)`;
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
