import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { FRESH_INSTALL } from './support/discovery';
import { clickButton, getVisibleText } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { getTopSpace, openSpace } from './support/spaces';

const SWIPE_TIMEOUT_MS = 5000;

/** On a busy machine, a carousel that has just appeared can miss a swipe, so the swipe is repeated. */
async function swipeToSecondPhoto(page: Page) {
  await expect(async () => {
    await page.mouse.move(340, 200);
    await page.mouse.down();
    await page.mouse.move(40, 200, { steps: 10 });
    await page.mouse.up();
    await expect(getVisibleText(page, /^2 \/ \d$/)).toBeVisible({ timeout: SWIPE_TIMEOUT_MS });
  }).toPass({ timeout: 4 * SWIPE_TIMEOUT_MS });
}

test('opens a shared link on a phone that has chosen no city', async ({ page, secondPage, api }) => {
  const space = await getTopSpace(api);
  // Desktop Chromium has no share sheet.
  await page.addInitScript(() => {
    navigator.share = async (content) => sessionStorage.setItem('sharedText', content?.text ?? '');
  });
  await openSpace(page, api, space.id);
  await clickButton(page, 'Share');
  const sharedText = await page.evaluate(() => sessionStorage.getItem('sharedText') ?? '');
  const sharedUrl = new URL(sharedText.slice(sharedText.indexOf('http')));

  await openApp(secondPage, api, { ...FRESH_INSTALL, path: sharedUrl.pathname });

  await expect(secondPage.getByRole('heading', { name: space.name })).toBeVisible();
});

test('opens the gallery at the photo that was swiped to', async ({ page, api }) => {
  const space = await getTopSpace(api);
  await openSpace(page, api, space.id);
  await expect(getVisibleText(page, /^1 \/ \d$/)).toBeVisible();
  await swipeToSecondPhoto(page);

  await clickButton(page, /^Photo 2 of/);

  await expect(page.getByRole('radio', { name: 'Show photo 2' })).toBeChecked();
});

test('pages the gallery on a swipe', async ({ page, api }) => {
  const space = await getTopSpace(api);
  await openSpace(page, api, space.id);
  await clickButton(page, /^Photo 1 of/);
  await expect(page.getByRole('img', { name: /^Photo 1 of/ })).toBeVisible();

  await swipeToSecondPhoto(page);

  await expect(page.getByRole('radio', { name: 'Show photo 2' })).toBeChecked();
});
