import { addVirtualAuthenticator, openProfile, signOutOnScreen } from './support/account';
import { clickButton, getVisibleText } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { signInOnScreen } from './support/signIn';

test.beforeEach(async ({ page, api }) => {
  await addVirtualAuthenticator(page);
  await openProfile(page, api);
  await clickButton(page, 'Sign in');
  await signInOnScreen(page, api);
  await clickButton(page, 'Add a passkey');
  await expect(getVisibleText(page, 'Passkey added')).toBeVisible();
});

test('a passkey signs in without typing', async ({ page }) => {
  await signOutOnScreen(page);
  await clickButton(page, 'Sign in');

  await clickButton(page, 'Use a passkey');

  await expect(page.getByRole('button', { name: 'Passkeys 1' })).toBeVisible();
});

test('a replayed assertion is rejected', async ({ page, api }) => {
  await signOutOnScreen(page);
  await clickButton(page, 'Sign in');
  const verification = page.waitForResponse('**/auth/passkey/verify');
  await clickButton(page, 'Use a passkey');
  const response = await verification;
  expect(response.status()).toBe(200);

  const replay = api.request('POST', '/auth/passkey/verify', { body: response.request().postDataJSON() });

  await expect(replay).rejects.toThrow('invalid_passkey');
});

test('a removed passkey no longer signs in', async ({ page }) => {
  await clickButton(page, 'Passkeys 1');
  await clickButton(page, 'Remove Passkey');
  await clickButton(page, 'Remove');
  await expect(getVisibleText(page, 'No passkeys yet')).toBeVisible();
  await clickButton(page, 'Back');
  await signOutOnScreen(page);
  await clickButton(page, 'Sign in');

  await clickButton(page, 'Use a passkey');

  await expect(page.getByRole('alert')).toHaveText('That passkey didn’t work. Try again, or use a code.');
});
