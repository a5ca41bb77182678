import { describe, expect, it } from 'vitest';

import { importRows, listImportedRows } from '../support/listingImport.js';
import { createTestUser } from '../support/users.js';

describe('cell values', () => {
  it.each([
    ['priceInr', '₹ 8,500.00', 8500],
    ['priceInr', 'Rs 8,500/- per month', 8500],
    ['name', ' Banyan\u200b  Works ', 'Banyan Works'],
    ['name', "O'Neil's <b>केबिन</b>", "O'Neil's <b>केबिन</b>"],
    ['amenities', 'AC; WiFi\nTea & coffee, 24/7,', ['wifi', 'tea_coffee', 'access_24x7', 'air_conditioning']],
    ['amenities', 'None', []],
    [
      'photos',
      'https://example.com/w_9,h_6/a.jpg,https://example.com/b.jpg;\nhttps://example.com/c.jpg',
      ['https://example.com/w_9,h_6/a.jpg', 'https://example.com/b.jpg', 'https://example.com/c.jpg'],
    ],
  ])('reads %s %j', async (columnName, text, expectedValue) => {
    await importRows({ [columnName]: text });

    expect(await listImportedRows()).toMatchObject([{ [columnName]: expectedValue }]);
  });

  it.each(['BANGALORE', 'Bengaluru, Karnataka, India', 'Bangalore (Bengaluru)'])(
    'reads the city %j',
    async (city) => {
      await importRows({ city });

      expect(await listImportedRows()).toMatchObject([{ cityId: 'bengaluru' }]);
    },
  );

  it.each(['8000-9000', '499/day'])('refuses the price %j', async (priceInr) => {
    await expect(importRows({ priceInr })).rejects.toThrow(
      `Row 2, column Q: priceInr "${priceInr}" must be one amount in whole rupees, such as ₹8,500`,
    );
  });

  it.each([
    [
      { operator: 'nobody@example.com' },
      `column A: operator "nobody@example.com" is not an operator's sign-in`,
    ],
    [{ operator: '9.19877E+11' }, 'column A: operator "9.19877E+11" is in scientific notation'],
    [{ lat: '1.30E+01' }, 'column H: lat "1.30E+01" is in scientific notation'],
    [{ listingCode: '' }, 'column B: listingCode is required'],
    [{ name: '' }, 'column C: name is required for a new listing'],
    [{ name: '#REF!' }, 'column C: name "#REF!" is a formula error'],
    [{ name: 'a\0b' }, 'column C: name "a\\u0000b" must not contain NUL'],
    [{ type: 'Office' }, 'column D: type "Office" must be one of: Coworking, Hot desk'],
    [{ city: 'Delhi/Noida' }, 'column E: city "Delhi/Noida"'],
    [{ lat: '77.6412' }, 'column H: lat "77.6412" must be inside India'],
    [{ city: 'Pune' }, 'column H: lat 12.9719 with lon 77.6412 is more than 100 km from Pune'],
    [{ amenities: 'Wi-Fi, Pool' }, 'column L: amenities "Pool" must be one of'],
    [
      { photos: 'http://example.com/a.jpg' },
      'column M: photos "http://example.com/a.jpg" must be a web address',
    ],
    [{ label: '' }, 'column O: label is required'],
    [{ gstIncluded: '' }, 'column R: gstIncluded is required for a new plan option'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    await expect(importRows(overrides)).rejects.toThrow(`Row 2, ${expectedMessage}`);
  });

  it('refuses a seeker as the operator', async () => {
    const seeker = await createTestUser();

    await expect(importRows({ operator: seeker.email })).rejects.toThrow("is not an operator's sign-in");
  });

  it('refuses more photos than a listing holds', async () => {
    const photos = Array.from({ length: 21 }, (_, index) => `https://example.com/${index}.jpg`).join(' ');

    await expect(importRows({ photos })).rejects.toThrow('21 photos. The limit is 20');
  });
});

describe('a file with errors', () => {
  it.each([
    [
      'listing',
      { label: 'Window desk', capacityMax: '90' },
      'column J: capacityMax "90" disagrees with "120" in row 2',
    ],
    ['plan option', { priceInr: '9000' }, 'column Q: priceInr "9000" disagrees with "8500" in row 2'],
  ])('refuses rows of one %s that disagree', async (_subject, overrides, expectedMessage) => {
    await expect(importRows({}, overrides)).rejects.toThrow(`Row 3, ${expectedMessage}`);
  });

  it('accepts rows that spell one value differently', async () => {
    await importRows({}, { city: 'Bangalore', priceInr: '₹8,500' });

    expect(await listImportedRows()).toHaveLength(1);
  });

  it("lists every error once, in the file's order", async () => {
    const result = importRows({ name: '', gstIncluded: 'maybe' }, { listingCode: 'BLR-02', seats: '4-6' });

    await expect(result).rejects.toMatchObject({
      message: [
        'Row 2, column C: name is required for a new listing',
        'Row 2, column R: gstIncluded "maybe" must be yes or no',
        'Row 3, column P: seats "4-6" must be one whole number, such as 12',
        'Nothing was imported. Errors: 3.',
      ].join('\n'),
    });
  });

  it('saves none of the valid rows', async () => {
    await expect(importRows({}, { listingCode: 'BLR-02', priceInr: '0' })).rejects.toThrow('Errors: 1.');

    expect(await listImportedRows()).toEqual([]);
  });
});
