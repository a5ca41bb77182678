import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { clickButton } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { getTopSpace, TEAM_OF_SIX_SEARCH } from '../support/spaces';
import type { TestApi } from '../support/TestApi';

const SUMMARIES_URL_PATTERN = /\/space-summaries\?/;

async function openResultsWithFullTray(page: Page, api: TestApi) {
  const spaceTypes = ['coworking', 'private_office', 'hot_desk', 'managed_office'];
  const entries = await Promise.all(spaceTypes.map((types) => getTopSpace(api, { types })));
  await openApp(page, api, { stores: { search: TEAM_OF_SIX_SEARCH, compare: { entries } } });
  await clickButton(page, 'All spaces');
}

async function removeLastColumn(page: Page) {
  await page
    .getByRole('button', { name: /^Remove / })
    .last()
    .click();
}

test('Compare', async ({ page, context, api }) => {
  await openResultsWithFullTray(page, api);
  await page
    .getByRole('checkbox', { name: /^Compare /, checked: false })
    .first()
    .click();
  await expect(page.getByText('Compare holds up to 4')).toBeVisible();
  await captureScreen(page, 'compare-tray-full');

  await clickButton(page, 'Compare');
  await expect(page.getByText('Compare holds up to 4')).toBeHidden();
  await captureScreen(page, 'compare');

  await page.getByRole('radio', { name: 'Day' }).click();
  await page.getByText('No day plan').last().scrollIntoViewIfNeeded();
  await expect(page.getByText('Total with GST')).toBeInViewport();
  await captureScreen(page, 'compare-scrolled');

  await removeLastColumn(page);
  await removeLastColumn(page);
  await context.setOffline(true);
  await expect(page.getByText(/to send an enquiry/)).toBeVisible();
  await captureScreen(page, 'compare-offline');

  await context.setOffline(false);
  await removeLastColumn(page);
  await expect(page.getByText('Pick two or more spaces')).toBeVisible();
  await captureScreen(page, 'compare-too-few');
});

test('Compare while loading', async ({ page, api }) => {
  await page.route(SUMMARIES_URL_PATTERN, () => undefined);
  await openResultsWithFullTray(page, api);
  await clickButton(page, 'Compare');
  await expect(page.getByRole('heading', { name: 'Compare' })).toBeVisible();
  await captureScreen(page, 'compare-loading');
});

test('Compare that fails to load', async ({ page, api }) => {
  await page.route(SUMMARIES_URL_PATTERN, (route) => route.abort());
  await openResultsWithFullTray(page, api);
  await clickButton(page, 'Compare');
  await expect(page.getByText('Couldn’t load the comparison')).toBeVisible();
  await captureScreen(page, 'compare-error');
});
