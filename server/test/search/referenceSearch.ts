// The search rules in plain TypeScript, as the oracle of the property test.
import { calculateDistanceKm } from '../../src/modules/cities/coordinates.js';

function calculateTeamTotal(space, option, teamSize) {
  if (space.type === 'virtual_office') return option.priceInr;
  if (option.seats === 1) return option.priceInr * teamSize;
  return option.seats >= teamSize ? option.priceInr : null;
}

function findMatchedOption(space, { plan, teamSize = 1, budgetMinInr = 0, budgetMaxInr = Infinity }) {
  const options = space.planOptions
    .filter((option) => option.plan === plan && !option.isArchived)
    .map((option) => ({ seats: option.seats, teamTotalInr: calculateTeamTotal(space, option, teamSize) }))
    .sort((first, second) => second.seats - first.seats);
  const [cheapestOption] = options
    .filter(
      ({ teamTotalInr }) =>
        teamTotalInr !== null && teamTotalInr >= budgetMinInr && teamTotalInr <= budgetMaxInr,
    )
    .sort((first, second) => first.teamTotalInr - second.teamTotalInr);
  const hasBudget = budgetMinInr > 0 || budgetMaxInr < Infinity;
  return hasBudget ? cheapestOption : (cheapestOption ?? options[0]);
}

function isInArea({ cityId, lat, lon }, query) {
  if (!query.bounds) return cityId === query.cityId;
  const [south, west, north, east] = query.bounds;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

function meetsFilters(space, { localities, types, amenities, teamSize = 1, minRating = 0 }) {
  return (
    (localities.length === 0 || localities.includes(space.locality)) &&
    (types.length === 0 || types.includes(space.type)) &&
    amenities.every((amenity) => space.amenities.includes(amenity)) &&
    (space.type === 'virtual_office' || space.capacityMax >= teamSize) &&
    space.ratingAvg >= minRating
  );
}

function getSortKey(space, query) {
  const weightedRating = (space.ratingAvg * space.ratingCount + 17.5) / (space.ratingCount + 5);
  return {
    relevance: (space.type === 'virtual_office' ? 10 : 0) - weightedRating,
    rating: -space.ratingAvg,
    price: space.matchedOption.teamTotalInr ?? Number.MAX_VALUE,
    distance: calculateDistanceKm(query, space),
  }[query.sort];
}

export function searchCatalogue(catalogue, query) {
  return catalogue
    .filter((space) => space.status === 'live' && isInArea(space, query) && meetsFilters(space, query))
    .map((space) => ({ ...space, matchedOption: findMatchedOption(space, query) }))
    .filter((space) => space.matchedOption)
    .sort(
      (first, second) =>
        getSortKey(first, query) - getSortKey(second, query) || (first.id < second.id ? -1 : 1),
    )
    .map(({ id, matchedOption }) => ({ id, matchedOption }));
}
