import type { Page } from '@playwright/test';

import { createActiveSeeker, openProfile } from './support/account';
import { clickTab } from './support/app';
import {
  clickButton,
  createEnquiry,
  getVisibleText,
  openEnquiriesTab,
  openThread,
  postMessage,
} from './support/enquiries';
import { expect, test } from './support/fixtures';
import { blockSockets, readStorage, waitUntilStored } from './support/offline';
import { signInOnScreen } from './support/signIn';
import { generateEmail } from './support/TestApi';

const DELETED_MESSAGE = 'Your account has been deleted.';

async function confirmDeletion(page: Page) {
  await clickTab(page, 'Profile');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
}

test('Saved is empty on the next sign-in after the account is deleted', async ({ page, api }) => {
  const email = generateEmail();
  const { session, space } = await createActiveSeeker(api, email);
  await openProfile(page, api, session);
  await clickTab(page, 'Saved');
  await expect(page.getByRole('button', { name: `Remove ${space.name} from saved` })).toBeVisible();

  await confirmDeletion(page);
  await expect(getVisibleText(page, DELETED_MESSAGE)).toBeVisible();
  await clickButton(page, 'Sign in');
  await signInOnScreen(page, api, email);

  await clickTab(page, 'Saved');
  await expect(getVisibleText(page, 'Nothing saved yet')).toBeVisible();
});

test('a second phone drops the cache of a deleted account', async ({ page, api }) => {
  const { session } = await createActiveSeeker(api);
  await openEnquiriesTab(page, api, session);
  await waitUntilStored(page, 'Is there parking?');

  await api.request('DELETE', '/me', { session });
  await expect(getVisibleText(page, 'Sign in again to continue')).toBeVisible();
  await clickButton(page, 'Close');

  await waitUntilStored(page, ':guest"');
  await expect.poll(() => readStorage(page)).not.toMatch(/Asha Rao|@example\.com|Is there parking|savedAt/);
});

test('a deletion that gets a 401 completes after Sign in', async ({ page, api }) => {
  const email = generateEmail();
  const session = await api.signIn(email);
  // Without a socket, the deletion is the first request to meet the revoked token.
  await blockSockets(page);
  await openProfile(page, api, session);
  await expect(page.getByRole('button', { name: 'Passkeys Set up' })).toBeVisible();
  await api.request('POST', '/auth/sign-out', { session });

  await confirmDeletion(page);
  await signInOnScreen(page, api, email);

  await expect(getVisibleText(page, DELETED_MESSAGE)).toBeVisible();
});

test('a seeker keeps the thread of a deleted operator’s paused space', async ({
  page,
  secondPage,
  isolatedApi: api,
}) => {
  const [seekerSession, operatorSession] = [await api.signIn(), await api.signInAsSeeded('operator')];
  const enquiry = await createEnquiry(api, seekerSession);
  await postMessage(api, operatorSession, enquiry.id, 'Yes, two slots.');
  await openProfile(page, api, operatorSession);

  await confirmDeletion(page);
  await expect(getVisibleText(page, DELETED_MESSAGE)).toBeVisible();

  await openThread(secondPage, api, seekerSession, enquiry.id);
  await expect(getVisibleText(secondPage, 'Yes, two slots.')).toBeVisible();
  await expect(getVisibleText(secondPage, 'Not currently available')).toBeVisible();
});
