import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schema } from '@/api/types';

import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  clickButton,
  createEnquiry,
  fillEnquiryForm,
  getField,
  getVisibleText,
  openEnquiriesTab,
  openEnquiryForm,
  openThread,
  sendMessage,
} from '../support/enquiries';
import { expect, test } from '../support/fixtures';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

async function openCard(page: Page, text: string) {
  await page.getByTestId('enquiry-card').filter({ hasText: text }).first().click();
}

/** Holds the requests to `url`, and fails them once the returned function is called. */
async function deferFailure(page: Page, url: string) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
}

test('operator inbox and threads', async ({ page, api }) => {
  await openEnquiriesTab(page, api, await api.signInAsSeeded('operator'));
  await captureWithText(page, 'Kabir Shah', 'inbox');
  await page.getByRole('radio', { name: 'Needs reply' }).click();
  await captureWithText(page, 'Overdue', 'inbox-needs-reply');
  await clickButton(page, /^Filter by space/);
  await captureWithText(page, 'Filter by space', 'inbox-space-filter');
  await clickButton(page, 'Dismiss');

  await openCard(page, 'Kabir Shah');
  await expect(page.getByTestId('thread-message')).toBeVisible();
  await captureScreen(page, 'thread-operator-overdue');
  await clickButton(page, 'Back');
  await openCard(page, 'Dev Patel');
  await captureWithText(page, /^Of course/, 'thread-operator');
  await clickButton(page, 'Close');
  await captureWithText(page, 'Close this enquiry?', 'thread-close');
});

test('seeker list and threads', async ({ page, context, api }) => {
  await openEnquiriesTab(page, api, await api.signInAsSeeded('seeker'));
  await captureWithText(page, /^No reply in 14 days/, 'enquiries');

  await openCard(page, 'Closed');
  await captureWithText(page, /^You closed this enquiry/, 'thread-closed');
  await clickButton(page, 'Back');
  await openCard(page, 'Expired');
  await captureWithText(page, /^Expired after/, 'thread-expired');
  await clickButton(page, 'Back');

  await openCard(page, 'Replied');
  await captureWithText(page, '2 new messages', 'thread-seeker');
  await page.route('**/messages', (route) => route.abort());
  await sendMessage(page, 'Great. Could we visit on Monday at 11?');
  await captureWithText(page, 'Not sent. Tap to retry', 'thread-failed-message');
  await clickButton(page, 'Enquiry options');
  await captureWithText(page, 'View space', 'thread-menu');
  await clickButton(page, 'Dismiss');
  await context.setOffline(true);
  await captureWithText(page, /Your draft is saved/, 'thread-offline');
});

test('enquiry form and confirmation', async ({ page, context, api }) => {
  await openEnquiryForm(page, api, await api.signIn());
  await getField(page, 'Team size').fill('6');
  await getField(page, 'Months').fill('3');
  await fillEnquiryForm(page, 'Can the six desks be together? We have two cars too.');
  await captureWithText(page, /× 3 months/, 'enquiry-form');

  await getField(page, 'Mobile number').fill('+91 98765 4321');
  await getField(page, 'Mobile number').blur();
  await getVisibleText(page, 'Enter a 10-digit Indian mobile number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'enquiry-form-invalid');
  await getField(page, 'Mobile number').fill('+91 98765 43210');
  await clickButton(page, /^Space option/);
  await captureWithText(page, /\/seat .*GST/, 'enquiry-form-options');
  await clickButton(page, 'Dismiss');
  await clickButton(page, 'Close');
  await captureWithText(page, 'Discard this enquiry?', 'enquiry-form-discard');
  await clickButton(page, 'Keep editing');
  await context.setOffline(true);
  await captureWithText(page, /Go online to send/, 'enquiry-form-offline');
  await context.setOffline(false);

  await clickButton(page, 'Send enquiry');
  await captureWithText(page, 'Enquiry sent', 'enquiry-sent');
});

test('enquiry form for an office smaller than the team', async ({ page, api }) => {
  await openEnquiryForm(page, api, await api.signIn(), 1);
  await getField(page, 'Team size').fill('14');
  await captureWithText(page, /fewer than your team/, 'enquiry-form-small-office');
});

test('thread of a deleted seeker', async ({ page, api }) => {
  const session = await api.signIn();
  const enquiry = await createEnquiry(api, session);
  await api.request('DELETE', '/me', { session });
  await openThread(page, api, await api.signInAsSeeded('operator'), enquiry.id);
  await captureWithText(page, /closed this enquiry/, 'thread-deleted-seeker');
});

test('thread of another account', async ({ page, api }) => {
  await openThread(page, api, await api.signIn(), randomUUID());
  await captureWithText(page, 'Enquiry not found', 'thread-not-found');
});

test('enquiries when signed out', async ({ page, api }) => {
  await openEnquiriesTab(page, api);
  await captureWithText(page, 'Every reply in one place', 'enquiries-signed-out');
});

test('enquiries without data', async ({ page, context, api }) => {
  await openEnquiriesTab(page, api, await api.signIn());
  await captureWithText(page, 'No enquiries yet', 'enquiries-empty');

  await page.route('**/enquiries?*', () => undefined);
  await page.getByRole('radio', { name: 'Sent' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'enquiries-loading');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Replied' }).click();
  await captureWithText(page, 'Couldn’t load enquiries', 'enquiries-error');
});

test('empty inbox', async ({ page, api }) => {
  await page.route('**/enquiries?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await page.route('**/enquiries/summary*', (route) => route.abort());
  await openEnquiriesTab(page, api, await api.signInAsSeeded('operator'));
  await captureWithText(page, 'Your inbox is empty', 'inbox-empty');
});

test('thread without data', async ({ page, api }) => {
  const enquiryId = randomUUID();
  const failRequests = await deferFailure(page, `${api.url}/enquiries/${enquiryId}`);
  await openThread(page, api, await api.signIn(), enquiryId);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'thread-loading');

  failRequests();
  await captureWithText(page, 'Couldn’t load this enquiry', 'thread-error');
});

test('enquiring again with an unsent draft', async ({ page, api }) => {
  const session = await api.signInAsSeeded('seeker');
  const { items } = await api.request<Schema<'EnquiryPage'>>('GET', '/enquiries?status=expired', { session });
  const drafts = Object.fromEntries(items.map(({ id }) => [id, 'We could also start in March.']));
  const failRequests = await deferFailure(page, `${api.url}/spaces/*`);
  await openApp(page, api, {
    session,
    path: `/app/enquiries/${items[0]?.id}`,
    stores: { drafts: { drafts } },
  });
  await captureWithText(page, /^Expired after/, 'thread-expired-draft');

  await clickButton(page, 'Enquire again');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'enquiry-form-loading');

  failRequests();
  await captureWithText(page, 'Couldn’t load this space', 'enquiry-form-error');
});
