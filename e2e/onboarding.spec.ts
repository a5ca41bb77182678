import type { Page } from '@playwright/test';

import type { Schema } from '@/api/types';

import { openApp } from './support/app';
import { FRESH_INSTALL } from './support/discovery';
import { expect, test } from './support/fixtures';

function getCityChip(page: Page) {
  return page.getByRole('button', { name: /, change city$/ });
}

test('lets the user choose a city from the list when location is denied', async ({ page, context, api }) => {
  await context.grantPermissions([]);
  await openApp(page, api, FRESH_INSTALL);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('radio', { name: /Pune/ }).click();

  await expect(getCityChip(page)).toContainText('Pune');
});

test('skips onboarding on the launch after a city was chosen', async ({ page, api }) => {
  await openApp(page, api, FRESH_INSTALL);
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('radio', { name: /Chennai/ }).click();
  await expect(getCityChip(page)).toBeVisible();

  await page.reload();

  await expect(getCityChip(page)).toContainText('Chennai');
});

test('opens a linked space on a fresh install', async ({ page, api }) => {
  const { items } = await api.request<Schema<'SearchPage'>>('GET', '/spaces?cityId=pune&limit=1');

  await openApp(page, api, { ...FRESH_INSTALL, path: `/app/spaces/${items[0]?.id}` });

  await expect(page.getByRole('button', { name: 'Enquire' })).toBeEnabled();
});

test.describe('with location granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 17.44, longitude: 78.38 } });

  test('opens Home in the nearest city', async ({ page, api }) => {
    await openApp(page, api, FRESH_INSTALL);

    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(getCityChip(page)).toContainText('Hyderabad');
  });

  test('measures distances from the device', async ({ page, api }) => {
    await openApp(page, api, FRESH_INSTALL);
    await page.getByRole('button', { name: 'Use my location' }).click();

    await page.getByRole('button', { name: 'All spaces' }).click();

    await expect(page.getByTestId('space-card').first()).toContainText(/\d km(?! from centre)/);
  });

  test('shows the city list far from every city', async ({ page, context, api }) => {
    await context.setGeolocation({ latitude: 51.5, longitude: -0.12 });
    await openApp(page, api, FRESH_INSTALL);

    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(page.getByText('We aren’t in a city near you yet. Pick a city below.')).toBeVisible();
  });
});
