import { describe, expect, it } from 'vitest';

import { BLANK_VALUES, buildCsv, importCsv, importRows, listImportedRows } from '../support/listingImport.js';
import { searchSpaces } from '../support/search.js';
import { database } from '../support/testServer.js';
import { createTestOperator } from '../support/users.js';

const DAY_PASS = { plan: 'Day', label: 'Day pass', priceInr: '499' };

describe('importing new listings', () => {
  it('creates a draft with the values of the row', async () => {
    await importRows({});

    expect(await listImportedRows()).toMatchObject([
      {
        status: 'draft',
        listingCode: 'BLR-01',
        name: 'Banyan Works',
        type: 'coworking',
        cityId: 'bengaluru',
        locality: 'Indiranagar',
        addressLine: '41, 12th Main Road',
        lat: 12.9719,
        lon: 77.6412,
        capacityMax: 120,
        hours: 'Open all day',
        amenities: ['wifi'],
        photos: ['https://example.com/banyan.jpg'],
        plan: 'monthly',
        label: 'Dedicated desk',
        seats: 1,
        priceInr: 8500,
        gstIncluded: false,
      },
    ]);
  });

  it('reports the rows of one code as one listing', async () => {
    const report = await importRows({}, DAY_PASS);

    expect(report.split('\n')).toEqual([
      'New draft BLR-01 of operator@example.com: "Banyan Works", coworking in bengaluru',
      '  New monthly option "Dedicated desk": ₹8,500 + GST, seats 1',
      '  New day option "Day pass": ₹499 + GST, seats 1',
      'Listings: 1 new, 0 updated, 0 unchanged.',
      'Plan options: 2 new, 0 updated.',
    ]);
  });

  it('keeps the same code of two operators apart', async () => {
    const otherOperator = await createTestOperator();
    await importRows({});

    expect(await importRows({ operator: otherOperator.email })).toContain('Listings: 1 new');
  });

  it('creates one listing when two imports run concurrently', async () => {
    await Promise.all([importRows({}), importRows({})]);

    expect(await listImportedRows()).toHaveLength(1);
  });

  it('imports more listings than fit in one statement', async () => {
    await importCsv(buildCsv(Array.from({ length: 5000 }, (_, index) => ({ listingCode: `BLR-${index}` }))));

    expect(await listImportedRows()).toHaveLength(5000);
  });

  it('saves nothing in a dry run', async () => {
    const report = await importCsv(buildCsv(), { isDryRun: true });

    expect(report).toContain('Plan options: 1 new, 0 updated.\nDry run: nothing was saved.');
    expect(await listImportedRows()).toEqual([]);
  });
});

describe('importing existing listings', () => {
  it.each([
    ['the same row', {}],
    ['blank cells', BLANK_VALUES],
    ['placeholders for a blank cell', { hours: 'N/A', amenities: '-', photos: 'NA' }],
    ['lists that hold only separators', { amenities: ', ,', photos: ';' }],
    ['keys in another letter case', { listingCode: 'blr-01', label: 'DEDICATED  DESK' }],
    ["the operator's phone in place of the e-mail address", { operator: '98765 43210' }],
  ])('changes nothing for %s', async (_description, overrides) => {
    await importRows({}, DAY_PASS, { listingCode: 'BLR-02' });
    const initialRows = await listImportedRows();

    const report = await importRows(overrides);

    expect(report).toBe('Listings: 0 new, 0 updated, 1 unchanged.\nPlan options: 0 new, 0 updated.');
    expect(await listImportedRows()).toEqual(initialRows);
  });

  it('updates a different field of each listing', async () => {
    await importRows({}, { listingCode: 'BLR-02' });

    await importRows(
      { amenities: 'Parking', priceInr: '9000' },
      { listingCode: 'BLR-02', city: 'Mysuru', lon: '76.64', gstIncluded: 'Yes' },
    );

    expect(await listImportedRows()).toMatchObject([
      { amenities: ['parking'], cityId: 'bengaluru', priceInr: 9000, gstIncluded: false },
      { amenities: ['wifi'], cityId: 'mysuru', priceInr: 8500, gstIncluded: true },
    ]);
  });

  it('reports each updated value beside its previous value', async () => {
    await importRows({});

    const report = await importRows({ capacityMax: '150', priceInr: '9000' });

    expect(report.split('\n').slice(1)).toEqual([
      '  capacityMax: 120 -> 150',
      '  Updated monthly option "Dedicated desk"',
      '    priceInr: 8500 -> 9000',
      'Listings: 0 new, 1 updated, 0 unchanged.',
      'Plan options: 0 new, 1 updated.',
    ]);
  });

  it('accepts a file with only some of the columns', async () => {
    await importRows({});

    await importCsv('operator,listingCode,hours\noperator@example.com,BLR-01,9 am to 6 pm');

    expect(await listImportedRows()).toMatchObject([{ hours: '9 am to 6 pm', priceInr: 8500 }]);
  });

  it("applies a live listing's new price to search", async () => {
    await importRows({});
    await database.updateTable('spaces').set({ status: 'live' }).execute();

    await importRows({ priceInr: '7000' });

    expect(await searchSpaces({ budgetMaxInr: 7000 })).toMatchObject({ totalCount: 1 });
  });

  it('creates a new option in place of an archived one', async () => {
    await importRows({});
    await database.updateTable('planOptions').set({ isArchived: true }).execute();

    await importRows({ priceInr: '9000' });

    expect(await listImportedRows()).toMatchObject([
      { priceInr: 8500, isArchived: true },
      { priceInr: 9000, isArchived: false },
    ]);
  });

  it('keeps uploaded photos when it replaces the imported ones', async () => {
    await importRows({});
    const photos = ['https://example.com/banyan.jpg', '/photos/lobby-gallery.webp'];
    await database.updateTable('spaces').set({ photos }).execute();

    await importRows({ photos: 'https://example.com/new.jpg' });

    expect(await listImportedRows()).toMatchObject([
      { photos: ['/photos/lobby-gallery.webp', 'https://example.com/new.jpg'] },
    ]);
  });
});
