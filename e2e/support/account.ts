import type { Page } from '@playwright/test';

import { clickTab, openApp } from './app';
import { clickButton, createEnquiry, getVisibleText } from './enquiries';
import { expect } from './fixtures';
import type { Session, TestApi } from './TestApi';

/** Creates the seeker Asha Rao, who has saved one space and asked it "Is there parking?". */
export async function createActiveSeeker(api: TestApi, identifier?: string) {
  const session = await api.signIn(identifier);
  const { space } = await createEnquiry(api, session);
  await api.request('POST', '/saved', { session, body: { spaceId: space.id } });
  return { session, space };
}

export async function openProfile(page: Page, api: TestApi, session?: Session) {
  await openApp(page, api, { session });
  await clickTab(page, 'Profile');
}

export async function signOutOnScreen(page: Page) {
  await clickTab(page, 'Profile');
  await clickButton(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');
  await expect(getVisibleText(page, 'Make Deskari yours')).toBeVisible();
}

export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
