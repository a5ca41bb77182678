import { expect, type Page } from '@playwright/test';

import { generateEmail, type TestApi } from './TestApi';

export function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

/** Submits `identifier` in the visible form, and returns the code that is sent to it. */
export async function requestCodeOnScreen(page: Page, api: TestApi, identifier: string) {
  await page.getByRole('textbox', { name: /^(Mobile number|E-mail address)$/ }).fill(identifier);
  return api.captureCode(identifier, () => page.getByRole('button', { name: 'Send code' }).click());
}

/** Completes the open Sign in screen. The default `identifier` creates a new seeker. */
export async function signInOnScreen(page: Page, api: TestApi, identifier = generateEmail()) {
  await page.getByRole('radio', { name: identifier.includes('@') ? 'E-mail' : 'Mobile' }).click();
  await getCodeField(page).fill(await requestCodeOnScreen(page, api, identifier));
  await expect(getCodeField(page)).toBeHidden();
}
