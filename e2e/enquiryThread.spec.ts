import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';

import {
  clickButton,
  createEnquiry,
  getField,
  getVisibleText,
  openEnquiriesTab,
  openThread,
  postMessage,
  sendMessage,
} from './support/enquiries';
import { expect, test } from './support/fixtures';

/** Keeps the requests that match `urlPattern` pending until the returned function is called. */
async function deferRequests(page: Page, urlPattern: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

test('a reply from the operator’s inbox reaches the open thread without a refresh', async ({
  page,
  secondPage,
  api,
}) => {
  const seeker = await api.signIn();
  const enquiry = await createEnquiry(api, seeker, { contactName: 'Ira Menon' });
  await openThread(page, api, seeker, enquiry.id);
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  await openEnquiriesTab(secondPage, api, await api.signInAsSeeded('operator'));
  await clickButton(secondPage, /Ira Menon/);

  await sendMessage(secondPage, 'Yes, two slots.');

  await expect(getVisibleText(page, 'Yes, two slots.')).toBeVisible();
  await expect(getVisibleText(page, 'Replied')).toBeVisible();
});

test('a message shows Seen once the operator opens the thread', async ({ page, secondPage, api }) => {
  const seeker = await api.signIn();
  const enquiry = await createEnquiry(api, seeker);
  await openThread(page, api, seeker, enquiry.id);
  await expect(getVisibleText(page, 'Is there parking?')).toBeVisible();

  await openThread(secondPage, api, await api.signInAsSeeded('operator'), enquiry.id);

  await expect(getVisibleText(page, /· Seen$/)).toBeVisible();
});

test('an enquiry without a reply shows Expired after 14 days', async ({ page, isolatedApi: api }) => {
  const seeker = await api.signIn();
  const enquiry = await createEnquiry(api, seeker);
  await openEnquiriesTab(page, api, seeker);
  await expect(page.getByTestId('enquiry-card')).toContainText('Sent');

  // `addDays` would be an hour short across a daylight saving change in this machine's time zone.
  await api.setClock(addHours(enquiry.createdAt, 14 * 24));

  await expect(page.getByTestId('enquiry-card')).toContainText('Expired');
});

test('a failed message can be retried after a restart', async ({ page, api }) => {
  const session = await api.signIn();
  const enquiry = await createEnquiry(api, session);
  await openThread(page, api, session, enquiry.id);
  await expect(getVisibleText(page, 'Is there parking?')).toBeVisible();
  await page.route('**/messages', (route) => route.abort(), { times: 1 });
  await sendMessage(page, 'Monday at 11?');
  await expect(getVisibleText(page, 'Not sent. Tap to retry')).toBeVisible();
  await page.reload();

  await clickButton(page, /Tap to retry/);

  await expect(page.getByTestId('thread-message')).toContainText(['Monday at 11?', 'Is there parking?']);
});

test('a draft survives a restart', async ({ page, api }) => {
  const session = await api.signIn();
  const enquiry = await createEnquiry(api, session);
  await openThread(page, api, session, enquiry.id);
  await getField(page, 'Write a message').fill('Monday at');

  await page.reload();

  await expect(getField(page, 'Write a message')).toHaveValue('Monday at');
});

test('messages missed while offline appear once, in order', async ({ page, context, api }) => {
  const seeker = await api.signIn();
  const operator = await api.signInAsSeeded('operator');
  const enquiry = await createEnquiry(api, seeker);
  await openThread(page, api, seeker, enquiry.id);
  await expect(getVisibleText(page, 'Is there parking?')).toBeVisible();
  await context.setOffline(true);
  for (const body of ['Yes.', 'Two slots.']) await postMessage(api, operator, enquiry.id, body);

  await context.setOffline(false);

  await expect(page.getByTestId('thread-message')).toHaveText([/^Two slots/, /^Yes/, /^Is there parking/]);
});

test('a thread with many unread messages opens at the unread divider', async ({ page, isolatedApi: api }) => {
  const seeker = await api.signIn();
  const operator = await api.signInAsSeeded('operator');
  const enquiry = await createEnquiry(api, seeker);
  for (let index = 1; index <= 25; index += 1)
    await postMessage(api, operator, enquiry.id, `Answer ${index}`);

  await openThread(page, api, seeker, enquiry.id);

  await expect(getVisibleText(page, '25 new messages')).toBeInViewport();
});

test('an older page loads without moving the messages on screen', async ({ page, isolatedApi: api }) => {
  const seeker = await api.signIn();
  const operator = await api.signInAsSeeded('operator');
  const enquiry = await createEnquiry(api, seeker);
  for (let index = 1; index <= 28; index += 1) {
    await postMessage(api, operator, enquiry.id, `Answer ${index}`);
    await postMessage(api, seeker, enquiry.id, `Question ${index}`);
  }
  // A socket event restarts the request, so there can be several.
  const releaseOlderPage = await deferRequests(page, '**/messages?cursor=*');
  await openThread(page, api, seeker, enquiry.id);
  // The list renders its rows in batches. 'Answer 4' is the oldest message of the newest page.
  for (let index = 28; index >= 4; index -= 1) {
    await getVisibleText(page, `Answer ${index}`).scrollIntoViewIfNeeded();
  }
  const anchorMessage = getVisibleText(page, 'Answer 4');
  const anchorBounds = await anchorMessage.boundingBox();

  releaseOlderPage();

  await expect(getVisibleText(page, 'Is there parking?')).toBeAttached();
  expect(await anchorMessage.boundingBox()).toEqual(anchorBounds);
});
