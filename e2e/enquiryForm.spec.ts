import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import {
  clickButton,
  createEnquiry,
  fillEnquiryForm,
  getField,
  getRelativeDate,
  getVisibleText,
  openEnquiryForm,
  selectStartDate,
} from './support/enquiries';
import { expect, test } from './support/fixtures';
import { blockSockets } from './support/offline';
import { signInOnScreen } from './support/signIn';
import { generateEmail } from './support/TestApi';

/** Lets the server commit the next submit, then fails the request in the browser. */
async function dropNextSubmitResponse(page: Page) {
  await page.route(
    '**/enquiries',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('a start date of yesterday is rejected inline, before anything is sent', async ({ page, api }) => {
  const session = await api.signIn();
  await openEnquiryForm(page, api, session);
  await fillEnquiryForm(page, 'Is there parking?');
  await selectStartDate(page, getRelativeDate(-1));

  await clickButton(page, 'Send enquiry');

  await expect(getVisibleText(page, 'Choose a date from today to one year ahead')).toBeVisible();
  expect(await api.request('GET', '/enquiries', { session })).toMatchObject({ items: [] });
});

test('a duplicate enquiry continues in the composer of the open thread', async ({ page, api }) => {
  const session = await api.signIn();
  await openEnquiryForm(page, api, session);
  const { startDate } = await createEnquiry(api, session, { startDate: getRelativeDate(7) });
  await fillEnquiryForm(page, 'We have grown.');
  await selectStartDate(page, startDate);
  await getField(page, 'Team size').fill('8');

  await clickButton(page, 'Send enquiry');

  await expect(getVisibleText(page, 'Is there parking?')).toBeVisible();
  await expect(getField(page, 'Write a message')).toHaveValue('We have grown.\nTeam size: 8');
});

test('a retry after a lost response confirms the first enquiry', async ({ page, api }) => {
  const session = await api.signIn();
  await openEnquiryForm(page, api, session);
  await fillEnquiryForm(page, 'Is there parking?');
  await dropNextSubmitResponse(page);
  await clickButton(page, 'Send enquiry');
  await expect(getVisibleText(page, /We can’t reach Deskari/)).toBeVisible();

  await clickButton(page, 'Send enquiry');

  await expect(getVisibleText(page, 'Enquiry sent')).toBeVisible();
  expect(await api.request('GET', '/enquiries', { session })).toMatchObject({ items: [{ status: 'sent' }] });
});

test('a token that expires in the form returns to the filled form after Sign in', async ({
  page,
  isolatedApi: api,
}) => {
  const email = generateEmail();
  await blockSockets(page);
  await openEnquiryForm(page, api, await api.signIn(email));
  await fillEnquiryForm(page, 'Is there parking?');
  await api.setClock(addDays(new Date(), 91));
  await clickButton(page, 'Send enquiry');
  await expect(getVisibleText(page, 'Sign in again to continue')).toBeVisible();

  await signInOnScreen(page, api, email);

  // The start date has passed on the server's clock, so the repeated submit stops at the form.
  await expect(getVisibleText(page, 'Choose a date from today to one year ahead')).toBeVisible();
  await expect(getField(page, 'Message (optional)')).toHaveValue('Is there parking?');
});
