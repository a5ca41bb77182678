import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clickButton, getOperatorSpace } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import {
  createEligibleReviewer,
  getTopSpace,
  openSpace,
  pauseSpace,
  TEAM_OF_SIX_SEARCH,
} from '../support/spaces';

const HEADER_CLEARANCE = '120px';

async function scrollToSection(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading, clearance) => {
    heading.style.scrollMarginTop = clearance;
    heading.scrollIntoView();
  }, HEADER_CLEARANCE);
  await expect(page.getByTestId('detail-header')).toContainText(/\w/);
}

async function captureLoadedDetail(page: Page, name: string) {
  await expect(page.getByRole('heading', { name: 'Reviews' })).toBeVisible();
  await captureScreen(page, name);
}

test('space detail', async ({ page, context, api }) => {
  const space = await getTopSpace(api, { types: 'coworking' });
  await openSpace(page, api, space.id, { stores: { search: TEAM_OF_SIX_SEARCH } });
  await captureLoadedDetail(page, 'detail');

  await clickButton(page, /^Photo 1 of/);
  await expect(page.getByRole('radio', { name: 'Show photo 1' })).toBeChecked();
  await captureScreen(page, 'detail-gallery');
  await clickButton(page, 'Close');

  await scrollToSection(page, 'Amenities');
  await captureScreen(page, 'detail-scrolled');
  await scrollToSection(page, 'Reviews');
  await captureScreen(page, 'detail-reviews');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Enquire' })).toBeDisabled();
  await scrollToSection(page, 'Amenities');
  await captureScreen(page, 'detail-offline');
});

test('detail of a virtual office with failed photos', async ({ page, api }) => {
  const space = await getTopSpace(api, { types: 'virtual_office' });
  await page.route(/\.(webp|jpg)$/, (route) => route.abort());
  await openSpace(page, api, space.id);
  await captureLoadedDetail(page, 'detail-failed-photo');
});

test('detail of a paused space', async ({ page, api }) => {
  const space = await getTopSpace(api, { cityId: 'mumbai', types: 'managed_office' });
  await pauseSpace(api, space.id);
  await openSpace(page, api, space.id);
  await captureLoadedDetail(page, 'detail-paused');
});

test('detail for its operator', async ({ page, api }) => {
  const space = await getOperatorSpace(api, 1);
  await openSpace(page, api, space.id, { session: await api.signInAsSeeded('operator') });
  await captureLoadedDetail(page, 'detail-own-space');
});

test('detail with an answered enquiry', async ({ page, api }) => {
  const { session, space } = await createEligibleReviewer(api);
  await openSpace(page, api, space.id, { session });
  await captureLoadedDetail(page, 'detail-open-enquiry');

  await scrollToSection(page, 'Reviews');
  await captureScreen(page, 'detail-review-invitation');
});

test('detail while loading', async ({ page, api }) => {
  await page.route(`${api.url}/spaces/*`, () => undefined);
  await openSpace(page, api, randomUUID());
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'detail-loading');
});

test('detail that fails to load', async ({ page, api }) => {
  await page.route(`${api.url}/spaces/*`, (route) => route.abort());
  await openSpace(page, api, randomUUID());
  await expect(page.getByText('Couldn’t load this space')).toBeVisible();
  await captureScreen(page, 'detail-error');

  await page.unrouteAll();
  await clickButton(page, 'Try again');
  await expect(page.getByText('This space isn’t listed')).toBeVisible();
  await captureScreen(page, 'detail-not-found');
});
