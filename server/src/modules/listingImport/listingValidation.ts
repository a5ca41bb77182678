import type { CityRow } from '../cities/city.schemas.js';
import { getCityById } from '../cities/city.service.js';
import { isNearCity, MAX_CITY_DISTANCE_KM } from '../cities/proximity.js';
import { MAX_PHOTO_COUNT } from '../listings/listing.schemas.js';
import type { ListingChange } from './changes.js';
import { addCellProblem, type Sheet } from './sheet.js';

/** Checks the rules that depend on the file's values together with the stored ones. */
export function validateListing(
  sheet: Sheet,
  { after: listing, firstRow }: ListingChange,
  cities: readonly CityRow[],
): void {
  const city = getCityById(cities, listing.city);
  if (!isNearCity(listing, city)) {
    const problem = `${listing.lat} with lon ${listing.lon} is more than ${MAX_CITY_DISTANCE_KM} km from ${city.name}`;
    addCellProblem(sheet, firstRow.rowNumber, 'lat', `${problem}. Correct the position or the city`);
  }
  if (listing.photos.length > MAX_PHOTO_COUNT) {
    const problem = `would give the listing ${listing.photos.length} photos. The limit is ${MAX_PHOTO_COUNT}`;
    addCellProblem(sheet, firstRow.rowNumber, 'photos', problem);
  }
}
