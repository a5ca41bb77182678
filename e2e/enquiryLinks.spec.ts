import { openApp } from './support/app';
import { FRESH_INSTALL } from './support/discovery';
import {
  clickButton,
  createEnquiry,
  fillEnquiryForm,
  getOperatorSpace,
  getVisibleText,
} from './support/enquiries';
import { expect, test } from './support/fixtures';
import { signInOnScreen } from './support/signIn';
import { generateEmail } from './support/TestApi';

test('a thread link on a fresh install opens the thread after Sign in', async ({ page, api }) => {
  const email = generateEmail();
  const enquiry = await createEnquiry(api, await api.signIn(email));
  await openApp(page, api, { ...FRESH_INSTALL, path: `/app/enquiries/${enquiry.id}` });
  await clickButton(page, 'Sign in');

  await signInOnScreen(page, api, email);

  await expect(getVisibleText(page, 'Is there parking?')).toBeVisible();
});

test('an enquiry from a space link on a fresh install leads to My enquiries', async ({ page, api }) => {
  const space = await getOperatorSpace(api);
  await openApp(page, api, { ...FRESH_INSTALL, path: `/app/spaces/${space.id}` });
  await clickButton(page, 'Enquire');
  await signInOnScreen(page, api, generateEmail());
  await fillEnquiryForm(page, 'Is there parking?');
  await clickButton(page, 'Send enquiry');

  await clickButton(page, 'View my enquiries');

  await expect(page.getByTestId('enquiry-card')).toContainText(space.name);
});
