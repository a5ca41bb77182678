import type { Page, Route } from '@playwright/test';

import { addVirtualAuthenticator, openProfile } from '../support/account';
import { clickTab, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { clickButton, getField, getVisibleText } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { getCodeField, requestCodeOnScreen } from '../support/signIn';
import { generatePhoneNumber } from '../support/TestApi';

async function captureOnText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('sign in', async ({ page, api }) => {
  await openApp(page, api);
  await page
    .getByRole('button', { name: /^Save / })
    .first()
    .click();
  await captureOnText(page, 'Use a passkey', 'sign-in');
  await clickButton(page, 'Send code');
  await captureOnText(page, /^Enter a 10-digit/, 'sign-in-invalid');

  const code = await requestCodeOnScreen(page, api, generatePhoneNumber());
  await getCodeField(page).fill(code.slice(0, 3));
  await captureOnText(page, 'Enter your code', 'sign-in-code');
  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await captureOnText(page, /^That code isn’t right/, 'sign-in-code-wrong');

  await getCodeField(page).fill(code);
  await getVisibleText(page, 'Skip the code next time').scrollIntoViewIfNeeded();
  await captureOnText(page, 'Skip the code next time', 'passkey-offer-home');
  await clickTab(page, 'Profile');
  await captureOnText(page, 'Add your name', 'profile-new');
});

test('sign in past the code limit', async ({ page, api }) => {
  const identifier = generatePhoneNumber();
  await Promise.all(
    Array.from({ length: 5 }, () => api.request('POST', '/auth/code', { body: { identifier } })),
  );
  await openProfile(page, api);
  await captureOnText(page, 'Make Deskari yours', 'profile-signed-out');

  await clickButton(page, 'Sign in');
  await getField(page, 'Mobile number').fill(identifier.replace('+91', ''));
  await clickButton(page, 'Send code');
  await captureOnText(page, /^You can ask for 5 codes/, 'sign-in-limit');
});

test('profile', async ({ page, context, api }) => {
  const session = await api.signIn(generatePhoneNumber());
  const body = { name: 'Meera Nair', company: 'Kite Labs', defaultCityId: 'bengaluru' };
  await api.request('PATCH', '/me', { session, body });
  await openProfile(page, api, session);
  await expect(page.getByRole('button', { name: 'City Bengaluru' })).toBeVisible();
  await captureOnText(page, 'Meera Nair', 'profile');

  await clickButton(page, /^Plan/);
  await captureOnText(page, 'Default plan', 'profile-plan');
  await clickButton(page, 'Dismiss');
  await clickButton(page, /^City/);
  await captureOnText(page, 'Pune', 'profile-city');
  await clickButton(page, 'Back');

  await clickButton(page, 'Edit profile');
  await getField(page, 'Name').fill('Lakshminarayanan Venkatasubramanian');
  await getField(page, 'Company (optional)').fill('Coromandel Renewable Infrastructure Private Limited');
  await getField(page, 'Contact number (optional)').fill('12345');
  await clickButton(page, 'Save');
  await captureOnText(page, /^Enter a 10-digit/, 'profile-edit');
  await getField(page, 'Contact number (optional)').fill('98765 43210');
  await clickButton(page, 'Save');
  await captureOnText(page, 'Profile saved', 'profile-long-name');

  await context.setOffline(true);
  await clickButton(page, 'Sign out');
  await captureOnText(page, 'Sign out of Deskari?', 'profile-offline-sign-out');
});

test('identities', async ({ page, api }) => {
  const session = await api.signIn(generatePhoneNumber());
  await openProfile(page, api, session);
  await clickButton(page, /^Mobile/);
  await captureOnText(page, 'Sign-in numbers', 'identities-only');
  await clickButton(page, 'Back');
  await clickButton(page, /^E-mail/);
  await captureOnText(page, 'Get replies by e-mail', 'identities-empty');
  await clickButton(page, 'Add e-mail address');
  await captureOnText(page, 'Add an e-mail address', 'identities-add');

  const email = `accounts.${session.user.id.slice(0, 4)}@coromandelinfrastructure.example.com`;
  await getCodeField(page).fill(await requestCodeOnScreen(page, api, email));
  await captureOnText(page, 'Verified', 'identities-list');
  await clickButton(page, `Remove ${email}`);
  await captureOnText(page, 'Remove this address?', 'identities-remove');
});

test('passkeys', async ({ page, api }) => {
  await addVirtualAuthenticator(page);
  const pendingRoutes: Route[] = [];
  await page.route('**/me/passkeys', (route) => void pendingRoutes.push(route));
  await openProfile(page, api, await api.signIn());
  await clickButton(page, /^Passkeys/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'passkeys-loading');
  await page.route('**/me/passkeys', (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await captureOnText(page, 'Couldn’t load passkeys', 'passkeys-error');

  await page.unrouteAll();
  await clickButton(page, 'Try again');
  await captureOnText(page, 'No passkeys yet', 'passkeys-empty');
  await clickButton(page, 'Add a passkey');
  await captureOnText(page, 'Passkey added', 'passkeys-list');
});

test('delete account', async ({ page, context, api }) => {
  await openProfile(page, api, await api.signInAsSeeded('operator'));
  await clickButton(page, 'Delete account');
  await captureOnText(page, 'What goes', 'delete-account');
  await clickButton(page, 'Delete my account');
  await captureOnText(page, 'Delete your account?', 'delete-account-confirm');

  await context.setOffline(true);
  await clickButton(page, 'Delete for good');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureOnText(page, /Connect to the internet/, 'delete-account-offline');
});
