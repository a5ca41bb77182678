import type { Page } from '@playwright/test';

import { createActiveSeeker, signOutOnScreen } from './support/account';
import { clickTab } from './support/app';
import { clickButton, getVisibleText, openEnquiriesTab } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { readStorage, restartOffline, restoreConnection, waitUntilStored } from './support/offline';
import { signInOnScreen } from './support/signIn';
import type { TestApi } from './support/TestApi';

const ACCOUNT_TEXT_PATTERN = /Asha Rao|9123456789|@example\.com|Is there parking|Unsent draft/;

/** Leaves a profile, a saved space, a thread and a draft in the phone's storage. */
async function storeAccountOnPhone(page: Page, api: TestApi) {
  const { session } = await createActiveSeeker(api);
  await openEnquiriesTab(page, api, session);
  await page.getByTestId('enquiry-card').click();
  await page.getByRole('textbox', { name: /^Write a/ }).fill('Unsent draft');
  await waitUntilStored(page, '"sequence":1');
  await clickButton(page, 'Back');
  return session;
}

async function expectNoAccountOnTabs(page: Page) {
  for (const tabName of ['Saved', 'Enquiries', 'Profile']) {
    await clickTab(page, tabName);
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  }
  // These locators include Home and the other hidden tabs.
  await expect(page.getByText(ACCOUNT_TEXT_PATTERN)).toHaveCount(0);
  await expect(page.getByLabel(/from saved$/)).toHaveCount(0);
}

for (const connection of ['online', 'offline']) {
  test.describe(`after signing out ${connection}`, () => {
    test.beforeEach(async ({ page, context, api }) => {
      await storeAccountOnPhone(page, api);
      await context.setOffline(connection === 'offline');
      await signOutOnScreen(page);
    });

    test('no tab shows the account', async ({ page }) => {
      await expectNoAccountOnTabs(page);
    });

    test('an offline cold start restores nothing of the account', async ({ page, context, api }) => {
      await context.setOffline(false);

      await restartOffline(page, api);

      await expectNoAccountOnTabs(page);
      expect(await readStorage(page)).not.toMatch(ACCOUNT_TEXT_PATTERN);
    });
  });
}

test('an offline sign-out revokes its token on a later reconnect', async ({ page, api }) => {
  const session = await storeAccountOnPhone(page, api);
  await restartOffline(page, api);
  await signOutOnScreen(page);
  await restartOffline(page, api);
  await clickTab(page, 'Profile');
  await api.request('GET', '/me', { session });

  await restoreConnection(page);

  await expect(() => expect(api.request('GET', '/me', { session })).rejects.toThrow('401')).toPass();
});

test('signing out closes the socket', async ({ page, api }) => {
  // This wait spans the page load, so only the test's timeout bounds it.
  const socketOpening = page.waitForEvent('websocket', {
    predicate: (socket) => socket.url().includes('/socket.io/'),
    timeout: 0,
  });
  await storeAccountOnPhone(page, api);
  const socket = await socketOpening;

  await signOutOnScreen(page);

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('the next account sees nothing of the previous one', async ({ page, api }) => {
  await storeAccountOnPhone(page, api);
  await signOutOnScreen(page);

  await clickButton(page, 'Sign in');
  await signInOnScreen(page, api);

  await clickTab(page, 'Enquiries');
  await clickTab(page, 'Saved');
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
  await expect(page.getByTestId('enquiry-card')).toHaveCount(0);
});
