import { mapValues, omit } from 'es-toolkit';
import { beforeEach } from 'vitest';

import { importListings } from '../../src/modules/listingImport/listingImport.service.js';
import { database } from './testServer.js';
import { createTestOperator } from './users.js';

const DEFAULT_ROW = {
  operator: 'operator@example.com',
  listingCode: 'BLR-01',
  name: 'Banyan Works',
  type: 'Coworking',
  city: 'Bengaluru',
  locality: 'Indiranagar',
  addressLine: '41, 12th Main Road',
  lat: '12.9719',
  lon: '77.6412',
  capacityMax: '120',
  hours: 'Open all day',
  amenities: 'Wi-Fi',
  photos: 'https://example.com/banyan.jpg',
  plan: 'Monthly',
  label: 'Dedicated desk',
  seats: '1',
  priceInr: '8500',
  gstIncluded: 'No',
};

/** Overrides that leave only the key cells of DEFAULT_ROW. */
export const BLANK_VALUES = mapValues(
  omit(DEFAULT_ROW, ['operator', 'listingCode', 'plan', 'label']),
  () => '',
);

beforeEach(async () => {
  await createTestOperator({ email: DEFAULT_ROW.operator, phone: '+919876543210' });
});

/** Builds a header and one row per element of `overridesList`. */
export function buildCsv(overridesList = [{}], delimiter = ',') {
  const rows = overridesList.map((overrides) => ({ ...DEFAULT_ROW, ...overrides }));
  const quoteCell = (text) =>
    text.includes(delimiter) || /["\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => `${cells.map(quoteCell).join(delimiter)}\n`)
    .join('');
}

export function importCsv(csvText, { isDryRun = false } = {}) {
  return importListings(database, csvText, { isDryRun });
}

export function importRows(...overridesList) {
  return importCsv(buildCsv(overridesList));
}

/** Returns each plan option joined to its space. */
export function listImportedRows() {
  return database
    .selectFrom('spaces')
    .leftJoin('planOptions', 'planOptions.spaceId', 'spaces.id')
    .selectAll()
    .orderBy('listingCode')
    .orderBy('priceInr')
    .execute();
}
