import { describe, expect, it } from 'vitest';

import {
  listingCodeSchema,
  listingFieldsSchema,
  optionFieldsSchema,
} from '../../src/modules/listings/listing.schemas.js';

const SCHEMA_BY_FIELD = {
  ...listingFieldsSchema.shape,
  ...optionFieldsSchema.shape,
  listingCode: listingCodeSchema,
};

function listErrorMessages(fieldName, input) {
  return SCHEMA_BY_FIELD[fieldName].safeParse(input).error?.issues.map(({ message }) => message);
}

describe('priceInr', () => {
  it.each([
    ['8500', 8500],
    ['₹ 8,500.00', 8500],
    ['Rs. 1,20,000/-', 120_000],
    ['120,000 INR', 120_000],
    ['8\u00a0500', 8500],
    ['8.5K', 8500],
    ['1.1 lakhs', 110_000],
    ['10 crore', 100_000_000],
  ])('reads %j as %i', (text, expectedAmount) => {
    expect(SCHEMA_BY_FIELD.priceInr.parse(text)).toBe(expectedAmount);
  });

  it.each(['85,00', '8500.50', '8000-9000', '8000 9000', '$100', '-500', 'On request'])(
    'refuses the format of %j',
    (text) => {
      expect(listErrorMessages('priceInr', text)).toEqual([
        'must be one amount in whole rupees, such as ₹8,500',
      ]);
    },
  );

  it.each(['0', '10,00,00,001'])('refuses %j as out of range', (text) => {
    expect(listErrorMessages('priceInr', text)).toEqual(['must be from 1 to 10,00,00,000']);
  });
});

describe('other fields', () => {
  it.each([
    ['name', ' Banyan \t\n Works ', 'Banyan Works'],
    ['listingCode', ' blr-01 ', 'BLR-01'],
    ['type', 'Co-working', 'coworking'],
    ['type', 'PRIVATE CABIN', 'private_office'],
    ['type', 'hot_desk', 'hot_desk'],
    ['lat', '12,9719', 12.9719],
    ['lat', '12.9719° N', 12.9719],
    ['lat', '１２．９７１９', 12.9719],
    ['lon', '77.6412e', 77.6412],
    ['capacityMax', '10,000', 10_000],
    ['amenities', ['AC', 'WiFi', 'Internet'], ['wifi', 'air_conditioning']],
    ['plan', 'per day', 'day'],
    ['seats', '4.0', 4],
    ['seats', '１２', 12],
    ['gstIncluded', 'TRUE', true],
    ['gstIncluded', 'n', false],
    ['gstIncluded', '+ GST', false],
  ])('reads %s %j', (fieldName, input, expectedValue) => {
    expect(SCHEMA_BY_FIELD[fieldName].parse(input)).toEqual(expectedValue);
  });

  it.each([
    ['name', ' ', 'is required'],
    ['name', undefined, 'is required'],
    ['name', 'x'.repeat(101), 'must be at most 100 characters'],
    ['lat', '12.9719° S', 'must be in decimal degrees, such as 12.9719'],
    ['lat', '12.9719, 77.6412', 'must be in decimal degrees, such as 12.9719'],
    ['lon', `77°38'28"E`, 'must be in decimal degrees, such as 77.6412'],
    ['lon', '12.9719', 'must be inside India, from 68 to 98'],
    [
      'capacityMax',
      '1.200',
      'has a point that can mean thousands or decimals. Type a whole number without it',
    ],
    [
      'priceInr',
      'Rs. 8.500',
      'has a point that can mean thousands or decimals. Type a whole number without it',
    ],
    ['capacityMax', '10001', 'must be from 1 to 10,000'],
    ['plan', 'Weekly', 'must be one of: Day, Monthly'],
    ['seats', '4-6', 'must be one whole number, such as 12'],
    ['gstIncluded', '18%', 'must be yes or no'],
  ])('refuses %s %j', (fieldName, input, expectedMessage) => {
    expect(listErrorMessages(fieldName, input)).toEqual([expectedMessage]);
  });
});
