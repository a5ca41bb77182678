import type { Schema } from '@/api/types';

import { AGRA } from '../../dev/mock-api/records/discovery';
import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { FRESH_INSTALL, getPins, openResults, panMap, showMap } from '../support/discovery';
import { expect, test } from '../support/fixtures';

const SEARCH_URL_PATTERN = /\/spaces\?/;
const CITIES_URL_PATTERN = /\/cities$/;

test('onboarding', async ({ page, context, api }) => {
  await context.grantPermissions([]);
  await openApp(page, api, FRESH_INSTALL);
  await expect(page.getByRole('heading', { name: /Find a workspace/ })).toBeVisible();
  await captureScreen(page, 'onboarding');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('radio', { name: /Bengaluru/ })).toBeVisible();
  await captureScreen(page, 'cities-location-denied');

  await page.getByLabel('Search cities').fill('bombay');
  await expect(page.getByRole('radio').first()).toContainText('Mumbai');
  await captureScreen(page, 'cities-search');

  await page.getByLabel('Search cities').fill('Atlantis');
  await expect(page.getByText('No city found')).toBeVisible();
  await captureScreen(page, 'cities-empty');
});

test('city list while loading', async ({ page, api }) => {
  await page.route(CITIES_URL_PATTERN, () => undefined);
  await openApp(page, api, FRESH_INSTALL);
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'cities-loading');
});

test('city list that fails to load', async ({ page, api }) => {
  await page.route(CITIES_URL_PATTERN, (route) => route.abort());
  await openApp(page, api, FRESH_INSTALL);
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await expect(page.getByText('Couldn’t load cities')).toBeVisible();
  await captureScreen(page, 'cities-error');
});

test('Home on a first visit', async ({ page, api }) => {
  await openApp(page, api);
  await expect(page.getByTestId('compact-space-card').first()).toBeVisible();
  await captureScreen(page, 'home-first-visit');

  await page.getByRole('button', { name: 'Bengaluru, change city' }).click();
  await expect(page.getByRole('radio', { name: /Bengaluru/ })).toBeVisible();
  await captureScreen(page, 'cities');
});

test('Home for a returning user', async ({ page, api }) => {
  const session = await api.signIn();
  const { items } = await api.request<Schema<'SearchPage'>>('GET', '/spaces?cityId=bengaluru&limit=3');
  const views = items.slice(1).map(({ id }) => ({ spaceId: id, viewedAt: new Date() }));
  await api.request('PUT', '/recent', { session, body: { views } });
  await api.request('POST', '/saved', { session, body: { spaceId: items[0]?.id } });

  await openApp(page, api, { session });
  await expect(page.getByText('Continue where you left off')).toBeVisible();
  await expect(page.getByTestId('space-row')).toBeVisible();
  await captureScreen(page, 'home');
});

test('Home in a city without spaces', async ({ page, api }) => {
  await openApp(page, api, { stores: { search: { city: AGRA } } });
  await expect(page.getByText('No spaces in Agra yet')).toBeVisible();
  await captureScreen(page, 'home-empty-city');
});

test('pending search', async ({ page, api }) => {
  await page.route(SEARCH_URL_PATTERN, () => undefined);
  await openResults(page, api, { teamSize: 6 });
  await expect(page.getByText('Searching…')).toBeVisible();
  await captureScreen(page, 'results-loading');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'home-loading');
});

test('failed search', async ({ page, api }) => {
  await page.route(SEARCH_URL_PATTERN, (route) => route.abort());
  await openResults(page, api);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'results-error');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'home-error');
});

test('results list', async ({ page, context, api }) => {
  await openResults(page, api, { teamSize: 6, budgetMaxInr: 60_000 });
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByTestId('results-list').evaluate((list) => list.scroll(0, 0));
  await captureScreen(page, 'results');

  await page.getByRole('button', { name: /^Sort by/ }).click();
  await expect(page.getByRole('radio', { name: /Distance/ })).toBeInViewport();
  await captureScreen(page, 'results-sort');

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'results-offline');

  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('button', { name: /^Increase/ }).click();
  await expect(page.getByText(/^Go online to see prices/)).toBeInViewport();
  await captureScreen(page, 'filters-offline');
});

test('failed next page', async ({ page, api }) => {
  await page.route(/\/spaces\?.*cursor=/, (route) => route.abort());
  await openResults(page, api);
  const scrollToEnd = () =>
    page.getByTestId('results-list').evaluate((list) => list.scroll(0, list.scrollHeight));
  await expect(page.getByTestId('space-card').first()).toBeVisible();
  await scrollToEnd();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await scrollToEnd();
  await captureScreen(page, 'results-next-page-error');
});

test('empty results', async ({ page, api }) => {
  await openResults(page, api, { teamSize: 6, budgetMaxInr: 500 });
  await expect(page.getByText('No spaces match')).toBeVisible();
  await captureScreen(page, 'results-empty');
});

test('filters', async ({ page, api }) => {
  await openResults(page, api, { teamSize: 6, budgetMaxInr: 60_000 });
  await page.getByRole('button', { name: /^Filters/ }).click();
  await expect(page.getByRole('button', { name: /^Show \d+/ })).toBeVisible();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen(page, 'filters');

  await page.getByLabel('Minimum', { exact: true }).fill('80,000');
  await expect(page.getByRole('button', { name: 'Show spaces' })).toBeDisabled();
  await captureScreen(page, 'filters-invalid');
});

test('map', async ({ page, context, api }) => {
  await openResults(page, api, { teamSize: 6, budgetMaxInr: 60_000 });
  await showMap(page);
  await captureScreen(page, 'map');

  await panMap(page, { x: 8, y: 8 });
  await getPins(page).first().press('Enter');
  await expect(page.getByTestId('space-row').first()).toBeVisible();
  await captureScreen(page, 'map-selected');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Search this area' })).toBeDisabled();
  await captureScreen(page, 'map-offline');
});

test('map above the pin limit', async ({ page, api }) => {
  await openResults(page, api);
  await showMap(page);
  await page.getByTestId('map').hover({ position: { x: 2, y: 2 } });
  await page.mouse.wheel(0, 10_000);
  await panMap(page, { x: 2, y: 150 });
  await page.getByRole('button', { name: 'Search this area' }).click();
  await expect(page.getByText('Zoom in to see all')).toBeVisible();
  await captureScreen(page, 'map-pin-limit');
});

test('map that fails to load', async ({ page, context, api }) => {
  await openResults(page, api);
  await expect(page.getByTestId('space-card').first()).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.getByText('The map couldn’t load, so here’s the list.')).toBeVisible();
  await captureScreen(page, 'map-unavailable');
});
