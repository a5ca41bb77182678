// Each value comes from a small set, so that ties and exact boundaries are common.
import fc from 'fast-check';

const LOCALITIES = ['Domlur', 'Hebbal', 'MG Road'];
const TYPES = ['coworking', 'private_office', 'virtual_office'];
const AMENITIES = ['wifi', 'parking', 'gst_registration'];

function createOptionalArbitrary(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const planArbitrary = fc.constantFrom('monthly', 'monthly', 'day');

const planOptionArbitrary = fc.record({
  plan: planArbitrary,
  seats: fc.constantFrom(1, 1, 2, 4, 6, 12),
  priceInr: fc.constantFrom(1000, 2000, 3000, 4000, 6000, 12_000),
  gstIncluded: fc.boolean(),
  isArchived: fc.constantFrom(false, false, false, true),
});

const spaceArbitrary = fc.record({
  id: fc.uuid(),
  cityId: fc.constantFrom('bengaluru', 'bengaluru', 'bengaluru', 'mysuru'),
  status: fc.constantFrom('live', 'live', 'live', 'live', 'paused', 'draft'),
  locality: fc.constantFrom(...LOCALITIES),
  type: fc.constantFrom(...TYPES),
  amenities: fc.subarray(AMENITIES),
  lat: fc.constantFrom(12.9, 12.95, 13, 13.1),
  lon: fc.constantFrom(77.5, 77.6, 77.7),
  capacityMax: fc.constantFrom(1, 4, 5, 8, 600),
  ratingAvg: fc.constantFrom(0, 3.5, 4, 4.75, 5),
  ratingCount: fc.constantFrom(0, 1, 7, 100),
  planOptions: fc.array(planOptionArbitrary, { maxLength: 6 }),
});

export const catalogueArbitrary = fc.uniqueArray(spaceArbitrary, {
  selector: (space) => space.id,
  minLength: 40,
  maxLength: 50,
});

export const queryArbitrary = fc.record({
  cityId: fc.constant('bengaluru'),
  bounds: createOptionalArbitrary(fc.constantFrom([12.9, 77.5, 13, 77.6], [12.92, 77, 14, 78])),
  plan: planArbitrary,
  sort: fc.constantFrom('relevance', 'price', 'rating', 'distance'),
  lat: fc.constantFrom(12.9137, 13.0411),
  lon: fc.constantFrom(77.5231, 77.6873),
  localities: fc.subarray(LOCALITIES),
  types: fc.subarray(TYPES),
  amenities: fc.oneof(fc.constant([]), fc.subarray(AMENITIES)),
  teamSize: fc.constantFrom(undefined, 1, 2, 3, 4, 5, 6, 7, 13, 500),
  budgetMinInr: createOptionalArbitrary(fc.constantFrom(0, 2000, 2001, 4000, 6000)),
  budgetMaxInr: createOptionalArbitrary(fc.constantFrom(6000, 11_999, 12_000, 40_000)),
  minRating: createOptionalArbitrary(fc.constantFrom(0, 3.5, 4.5)),
});
