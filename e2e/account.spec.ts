import { openProfile, signOutOnScreen } from './support/account';
import { clickTab } from './support/app';
import { clickButton, getField, getVisibleText } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { getCodeField, requestCodeOnScreen, signInOnScreen } from './support/signIn';
import { generateEmail, generatePhoneNumber } from './support/TestApi';

test('a profile edit reaches another phone', async ({ page, secondPage, api }) => {
  const session = await api.signIn();
  await openProfile(page, api, session);

  await clickButton(page, 'Edit profile');
  await getField(page, 'Name').fill('Kabir Shah');
  await clickButton(page, 'Save');
  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();

  await openProfile(secondPage, api, session);
  await expect(secondPage.getByRole('heading', { name: 'Kabir Shah' })).toBeVisible();
});

test('an added mobile number signs in to the same account', async ({ page, api }) => {
  const [email, phoneNumber] = [generateEmail(), generatePhoneNumber()];
  await openProfile(page, api, await api.signIn(email));
  await clickButton(page, /^Mobile/);
  await clickButton(page, 'Add mobile number');
  await getCodeField(page).fill(await requestCodeOnScreen(page, api, phoneNumber));
  await expect(getVisibleText(page, 'Verified')).toBeVisible();
  await clickButton(page, 'Back');
  await signOutOnScreen(page);

  await clickButton(page, 'Sign in');
  await signInOnScreen(page, api, phoneNumber);

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('the default city applies after signing in on a fresh phone', async ({ page, secondPage, api }) => {
  const email = generateEmail();
  await openProfile(page, api, await api.signIn(email));
  await clickButton(page, /^City/);
  await page.getByRole('radio', { name: 'Pune' }).click();
  await expect(page.getByRole('button', { name: 'City Pune' })).toBeVisible();

  await openProfile(secondPage, api);
  await clickButton(secondPage, 'Sign in');
  await signInOnScreen(secondPage, api, email);

  await clickTab(secondPage, 'Home');
  await expect(secondPage.getByRole('heading', { name: 'Top rated in Pune' })).toBeVisible();
});
