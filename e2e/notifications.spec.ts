import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { createEnquiry, getVisibleText, postMessage } from './support/enquiries';
import { expect, test } from './support/fixtures';
import type { TestApi } from './support/TestApi';

const REPLY = 'Yes, both parking slots are included.';

function listNotifications(page: Page) {
  return page.evaluate(() => window.notificationTray.displayed);
}

/** The operator replies while the seeker, who has allowed notifications, is on Home. */
async function receiveReply(page: Page, api: TestApi) {
  const session = await api.signIn();
  const enquiry = await createEnquiry(api, session);
  // This wait spans the page load, so only the test's timeout bounds it.
  const deviceRegistration = page.waitForResponse('**/devices', { timeout: 0 });
  await openApp(page, api, { session });
  await page.evaluate(() => localStorage.setItem('preview:notificationPermission', 'granted'));
  await deviceRegistration;

  await postMessage(api, await api.signInAsSeeded('operator'), enquiry.id, REPLY);
  return enquiry;
}

test('a reply raises a notification in a running app', async ({ page, api }) => {
  const enquiry = await receiveReply(page, api);

  await expect
    .poll(() => listNotifications(page))
    .toMatchObject([{ title: `${enquiry.space.name} replied`, body: REPLY }]);
});

test('a tap on a notification shows the reply in its thread', async ({ page, api }) => {
  const enquiry = await receiveReply(page, api);
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await page.evaluate((enquiryId) => window.notificationTray.tapNotification(enquiryId), enquiry.id);

  await expect(getVisibleText(page, REPLY)).toBeVisible();
});
