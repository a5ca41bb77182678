import { openApp } from './support/app';
import { FRESH_INSTALL } from './support/discovery';
import {
  clickButton,
  fillEnquiryForm,
  getVisibleText,
  openEnquiriesTab,
  sendMessage,
} from './support/enquiries';
import { expect, test } from './support/fixtures';
import { signInOnScreen } from './support/signIn';
import { generateEmail } from './support/TestApi';

test('a new guest gets a reply to a first enquiry', async ({ page, secondPage, api }) => {
  await test.step('the guest opens a space in a chosen city', async () => {
    await openApp(page, api, FRESH_INSTALL);
    await clickButton(page, 'Choose a city');
    await page.getByRole('radio', { name: /Bengaluru/ }).click();
    await clickButton(page, 'Coworking');
    await page.getByTestId('space-card').filter({ visible: true }).first().click();
  });

  await test.step('the guest signs in to enquire', async () => {
    await clickButton(page, 'Enquire');
    await signInOnScreen(page, api, generateEmail());
    await fillEnquiryForm(page, 'Can the desks be together?', 'Tara Iyer');
    await clickButton(page, 'Send enquiry');
    await clickButton(page, 'View my enquiries');
    await expect(page.getByTestId('enquiry-card')).toContainText('Sent');
  });

  await test.step('the operator is notified on both channels', async () => {
    const { phone, email } = await api.getSeededAccount('operator');
    const text = expect.stringContaining('Tara Iyer');
    await expect
      .poll(() => api.listOutbox(phone))
      .toContainEqual(expect.objectContaining({ channel: 'sms', text }));
    await expect
      .poll(() => api.listOutbox(email))
      .toContainEqual(expect.objectContaining({ channel: 'email', text }));
  });

  await test.step('the operator replies on a second phone', async () => {
    await openEnquiriesTab(secondPage, api, await api.signInAsSeeded('operator'));
    await clickButton(secondPage, /Tara Iyer/);
    await sendMessage(secondPage, 'Yes, by the window.');
  });

  await expect(page.getByTestId('enquiry-card')).toContainText('Replied');
  await page.getByTestId('enquiry-card').click();
  await expect(getVisibleText(page, 'Can the desks be together?')).toBeVisible();
  await expect(getVisibleText(page, 'Yes, by the window.')).toBeVisible();
});
