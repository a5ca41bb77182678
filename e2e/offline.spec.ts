import type { Page } from '@playwright/test';

import { clickTab } from './support/app';
import { openResults } from './support/discovery';
import {
  clickButton,
  createEnquiry,
  getVisibleText,
  openEnquiriesTab,
  postMessage,
} from './support/enquiries';
import { expect, test } from './support/fixtures';
import {
  blockSockets,
  restartOffline,
  restartWithCorruptCache,
  restartWithoutServer,
  restoreConnection,
  setVisibility,
  waitUntilStored,
} from './support/offline';
import type { TestApi } from './support/TestApi';

const OFFLINE_BANNER = 'You’re offline. Showing what you last loaded.';
const UNREACHABLE_BANNER = 'Can’t reach Deskari. Showing what you last loaded.';

function getBanner(page: Page) {
  return page.getByRole('alert').filter({ hasText: 'Showing what you last loaded.' });
}

async function cacheEnquiryList(page: Page, api: TestApi) {
  const session = await api.signIn();
  const enquiry = await createEnquiry(api, session);
  await openEnquiriesTab(page, api, session);
  await waitUntilStored(page, enquiry.id);
  return enquiry;
}

test.describe('after an offline cold start', () => {
  test('Results opens from the cache under the banner', async ({ page, api }) => {
    await openResults(page, api);
    const firstCard = page.getByTestId('space-card').first();
    const expectedContent = await firstCard.ariaSnapshot();
    await waitUntilStored(page, '["search","list"');
    await restartOffline(page, api);

    await clickButton(page, 'All spaces');

    await expect.poll(() => firstCard.ariaSnapshot()).toBe(expectedContent);
    await expect(getBanner(page)).toContainText(OFFLINE_BANNER);
  });

  test('a space opens from the cache with Enquire disabled', async ({ page, api }) => {
    await openResults(page, api);
    await page.getByTestId('space-card').first().click();
    await waitUntilStored(page, 'addressLine');
    await restartOffline(page, api);

    await clickButton(page, 'All spaces');
    await page.getByTestId('space-card').first().click();

    await expect(page.getByRole('heading', { name: 'Amenities' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Enquire', exact: true })).toBeDisabled();
  });

  test('a thread opens from the cache with sending disabled', async ({ page, api }) => {
    await cacheEnquiryList(page, api);
    await page.getByTestId('enquiry-card').click();
    await waitUntilStored(page, '"sequence":1');
    await restartOffline(page, api);

    await clickTab(page, 'Enquiries');
    await page.getByTestId('enquiry-card').click();
    await page.getByRole('textbox', { name: /^Write a/ }).fill('Monday at 11?');

    await expect(getVisibleText(page, 'Is there parking?')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  });

  test('the cache survives another offline start', async ({ page, api }) => {
    const enquiry = await cacheEnquiryList(page, api);
    await restartOffline(page, api);
    await clickTab(page, 'Enquiries');
    await waitUntilStored(page, '"errorUpdateCount":1');

    await restartOffline(page, api);

    await clickTab(page, 'Enquiries');
    await expect(page.getByTestId('enquiry-card')).toContainText(enquiry.space.name);
  });
});

test.describe('a reply that was sent while the phone was offline', () => {
  test.beforeEach(async ({ page, api }) => {
    const enquiry = await cacheEnquiryList(page, api);
    // A connected socket would announce the reply.
    await blockSockets(page);
    await restartOffline(page, api);
    await clickTab(page, 'Enquiries');
    await postMessage(api, await api.signInAsSeeded('operator'), enquiry.id, 'Yes, two slots.');
    await expect(page.getByTestId('enquiry-card')).toContainText('Sent');
  });

  for (const [appState, visibilityState] of [
    ['foreground', 'visible'],
    ['background', 'hidden'],
  ] as const) {
    test(`replaces the cached status on reconnecting in the ${appState}`, async ({ page }) => {
      await setVisibility(page, visibilityState);

      await restoreConnection(page);

      await expect(page.getByTestId('enquiry-card')).toContainText('Replied');
      await expect(getBanner(page)).toBeHidden();
    });
  }
});

test.describe('when the server is unreachable', () => {
  test.beforeEach(async ({ page, api }) => {
    await cacheEnquiryList(page, api);
    await restartWithoutServer(page, api);
    await clickTab(page, 'Enquiries');
  });

  test('enquiries show from the cache with the reason', async ({ page }) => {
    await expect(getBanner(page)).toContainText(UNREACHABLE_BANNER);
    await expect(page.getByTestId('enquiry-card')).toContainText('Sent');
  });

  test('the banner clears once the server answers', async ({ page }) => {
    await expect(getBanner(page)).toBeVisible();

    await page.unrouteAll();

    // The app polls an unreachable server every 10 seconds, which is most of the default timeout.
    await expect(getBanner(page)).toBeHidden({ timeout: 30_000 });
  });
});

test.describe('a corrupt cache', () => {
  test.beforeEach(({ page, api }) => cacheEnquiryList(page, api));

  test('is dropped at launch when it is not JSON', async ({ page }) => {
    await restartWithCorruptCache(page, { text: '}', replacement: '' });

    await clickTab(page, 'Enquiries');

    await expect(page.getByTestId('enquiry-card')).toContainText('Sent');
  });

  test('is dropped after its data crashes a screen', async ({ page }) => {
    await restartWithCorruptCache(page, { text: '"space":{', replacement: '"unknownField":{' });
    await clickTab(page, 'Enquiries');
    await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();

    await clickButton(page, 'Try again');

    await clickTab(page, 'Enquiries');
    await expect(page.getByTestId('enquiry-card')).toContainText('Sent');
  });
});
