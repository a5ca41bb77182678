import type { Schema } from '@/api/types';

import { clickTab, openApp } from './support/app';
import { clickButton } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { restartOffline, waitUntilStored } from './support/offline';
import { signInOnScreen } from './support/signIn';
import { getTopSpace, openSavedTab, openSpace, signInWithSavedSpaces } from './support/spaces';
import { generateEmail } from './support/TestApi';

test('completes a guest’s Save after sign-in', async ({ page, api }) => {
  const space = await getTopSpace(api);
  await openSpace(page, api, space.id);

  await clickButton(page, `Save ${space.name}`);
  await signInOnScreen(page, api);
  await clickButton(page, 'Back');
  await clickTab(page, 'Saved');

  await expect(page.getByTestId('saved-list')).toContainText(space.name);
});

test.describe('after a cold start offline', () => {
  let space: Schema<'SpaceSummary'>;

  test.beforeEach(async ({ page, api }) => {
    space = await getTopSpace(api);
    await openSavedTab(page, api, await signInWithSavedSpaces(api, [space]));
    await expect(page.getByTestId('saved-list')).toBeVisible();
    await waitUntilStored(page, 'savedAt');
    await restartOffline(page, api);
    await clickTab(page, 'Saved');
  });

  test('lists saved spaces from the cache under the offline banner', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText('You’re offline. Showing what you last loaded.');
    await expect(page.getByTestId('saved-list')).toContainText(space.name);
  });

  test('disables Enquire on a saved space that was never opened', async ({ page }) => {
    await page.getByTestId('saved-list').getByText(space.name).click();

    await expect(page.getByRole('button', { name: 'Enquire' })).toBeDisabled();
    await expect(page.getByText('Go online to send an enquiry.')).toBeVisible();
  });
});

test('merges a guest’s recent views into the account on sign-in', async ({ page, secondPage, api }) => {
  const email = generateEmail();
  const session = await api.signIn(email);
  const accountSpace = await getTopSpace(api, { cityId: 'mumbai' });
  const guestSpace = await getTopSpace(api, { cityId: 'pune' });
  const views = [{ spaceId: accountSpace.id, viewedAt: new Date() }];
  await api.request('PUT', '/recent', { session, body: { views } });
  await openSpace(page, api, guestSpace.id);
  await expect(page.getByRole('heading', { name: guestSpace.name })).toBeVisible();
  await clickButton(page, 'Back');

  await clickTab(page, 'Saved');
  await clickButton(page, 'Sign in');
  const mergeResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await signInOnScreen(page, api, email);
  await mergeResponse;

  await openApp(secondPage, api, { session });
  await expect(secondPage.getByTestId('compact-space-card')).toContainText([
    guestSpace.name,
    accountSpace.name,
  ]);
});
