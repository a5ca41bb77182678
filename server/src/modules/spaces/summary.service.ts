import type { Database } from '../../db/database.js';
import { listCityRows } from '../cities/city.repository.js';
import { getCityById } from '../cities/city.service.js';
import { calculateDistanceKm, type Coordinates } from '../cities/coordinates.js';
import { type DistanceOrigin, getDistanceOrigin } from '../cities/proximity.js';
import { getCardPhotoUrl } from '../photos/photo.urls.js';
import { addTotalWithGst } from './pricing.js';
import type { SpaceSummary, SummaryContext } from './space.schemas.js';
import { listSummaryRows, type SummaryRow } from './summary.repository.js';

export function buildSummary(row: SummaryRow, origin: DistanceOrigin): SpaceSummary {
  const { cardPhotoUrl, matchedOption } = row;
  // In Node 20, a spread followed by new keys is much slower, which shows on a page of 200 pins.
  return Object.assign({}, row, {
    cardPhotoUrl: cardPhotoUrl && getCardPhotoUrl(cardPhotoUrl),
    distanceKm: Math.round(calculateDistanceKm(origin, row) * 100) / 100,
    isDistanceFromCentre: origin.isCityCentre,
    matchedOption: matchedOption && addTotalWithGst(matchedOption),
  });
}

/**
 * Replaces each row's `summary` with the fields of a SpaceSummary. Outside a search there is no chosen
 * city, so the distance origin depends on the space's own city.
 */
export async function expandSummaries<Row extends { summary: SummaryRow }>(
  database: Database,
  rows: Row[],
  devicePosition: Partial<Coordinates>,
): Promise<(SpaceSummary & Omit<Row, 'summary'>)[]> {
  const cities = await listCityRows(database);
  return rows.map(({ summary, ...columns }) => {
    const origin = getDistanceOrigin(getCityById(cities, summary.cityId), devicePosition);
    return Object.assign(buildSummary(summary, origin), columns);
  });
}

/** In the order of `spaceIds`, without draft or unknown spaces. */
export async function listSpaceSummaries(
  database: Database,
  spaceIds: string[],
  context: SummaryContext,
): Promise<SpaceSummary[]> {
  return expandSummaries(database, await listSummaryRows(database, spaceIds, context), context);
}
