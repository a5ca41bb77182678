import { DEFAULT_FILTERS } from '@/utils/search/searchFilters';

import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { buildOption, insertSpaces, type TestSpace } from '../support/catalogue';
import { getPins, selectForCompare, showMap } from '../support/discovery';
import { expect, test } from '../support/fixtures';

const CITY = { id: 'chhatrapati-sambhajinagar', name: 'Chhatrapati Sambhajinagar' };
const SPACES: TestSpace[] = [
  {
    name: 'The Grand Deccan International Business Centre and Innovation Campus',
    capacityMax: 1_200,
    lat: 19.85,
    lon: 75.33,
    planOptions: [buildOption('monthly', 24_500)],
  },
  {
    name: 'Shivchhatrapati Entrepreneurship Hub, North Tower',
    capacityMax: 600,
    lat: 19.9,
    lon: 75.35,
    planOptions: [buildOption('monthly', 8_250_000, { seats: 500 })],
  },
];

test('long names with large amounts', async ({ page, api }) => {
  await insertSpaces(api, CITY.id, SPACES);
  const search = { city: CITY, sort: 'price', filters: { ...DEFAULT_FILTERS, teamSize: 500 } };
  await openApp(page, api, { stores: { search } });
  await expect(page.getByTestId('compact-space-card')).toHaveCount(2);
  await captureScreen(page, 'home-long-content');

  await page.getByRole('button', { name: 'All spaces' }).click();
  await selectForCompare(page, SPACES);
  await captureScreen(page, 'results-long-content');

  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await expect(page.getByText('Total with GST')).toBeVisible();
  await captureScreen(page, 'compare-long-content');

  await page.getByRole('button', { name: 'Back' }).click();
  await showMap(page);
  await getPins(page).last().press('Enter');
  await expect(page.getByTestId('space-row')).toBeVisible();
  await captureScreen(page, 'map-long-content');

  await page.getByTestId('space-row').click();
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeAttached();
  await captureScreen(page, 'detail-long-content');
});
