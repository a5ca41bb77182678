import { listFilterChips } from '@/utils/search/filterChips';
import { DEFAULT_FILTERS, type SearchFilters } from '@/utils/search/searchFilters';

it.each<[Partial<SearchFilters>, string[]]>([
  [{}, []],
  [{ teamSize: 6 }, ['6 people']],
  [{ budgetMaxInr: 60_000 }, ['Up to ₹60,000']],
  [{ budgetMaxInr: 0 }, ['Up to ₹0']],
  [{ budgetMinInr: 10_000 }, ['From ₹10,000']],
  [{ budgetMinInr: 10_000, budgetMaxInr: 120_000 }, ['₹10,000 – ₹1,20,000']],
  [{ localities: ['Indiranagar', 'HSR Layout'] }, ['Indiranagar', 'HSR Layout']],
  [{ types: ['private_office'] }, ['Private cabin']],
  [{ amenities: ['access_24x7'] }, ['24×7 access']],
  [{ minRating: 4 }, ['Rated 4.0+']],
])('labels the filters %j', (filters, expectedLabels) => {
  const chips = listFilterChips({ ...DEFAULT_FILTERS, ...filters });

  expect(chips.map(({ label }) => label)).toEqual(expectedLabels);
});
