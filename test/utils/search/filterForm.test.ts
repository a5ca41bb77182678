import { buildFilterFormValues, parseFilterForm, validateFilterForm } from '@/utils/search/filterForm';
import { DEFAULT_FILTERS } from '@/utils/search/searchFilters';

const BLANK_VALUES = buildFilterFormValues(DEFAULT_FILTERS);

it.each(['60000', '60,000', '₹60,000', ' Rs. 60 000 '])('parses the budget %j', (budgetMax) => {
  expect(parseFilterForm({ ...BLANK_VALUES, budgetMax })?.budgetMaxInr).toBe(60_000);
});

it('parses a blank budget as no limit', () => {
  expect(parseFilterForm({ ...BLANK_VALUES, budgetMax: '  ' })).toEqual({
    teamSize: 1,
    localities: [],
    types: [],
    amenities: [],
  });
});

it('accepts a minimum equal to the maximum', () => {
  expect(validateFilterForm({ ...BLANK_VALUES, budgetMin: '5000', budgetMax: '5,000' })).toBeUndefined();
});

it.each([
  ['sixty', 'Enter whole rupees, like 60,000'],
  ['-500', 'Enter whole rupees, like 60,000'],
  ['99.50', 'Enter whole rupees, like 60,000'],
  ['1000000001', 'Enter ₹1,00,00,00,000 or less'],
  ['4,999', 'Can’t be less than the minimum'],
])('rejects the maximum %j', (budgetMax, expectedMessage) => {
  const errors = validateFilterForm({ ...BLANK_VALUES, budgetMin: '5000', budgetMax });

  expect(errors?.fields.budgetMax).toBe(expectedMessage);
});
