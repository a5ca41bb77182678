import { expect, type Page } from '@playwright/test';

import {
  clickButton,
  clickLink,
  fillFields,
  LISTING_NAME,
  OPERATOR,
  requestAdminCode,
  selectChoice,
  submitAdminCode,
  submitListing,
  submitOperator,
  submitOption,
  uploadPhotos,
} from './backOffice';
import { executeSql } from './serverProcess';
import type { TestApi } from './TestApi';

interface StateVisitor {
  page: Page;
  api: TestApi;
  /** Reports the current state once `expectedText` is visible. */
  reportState: (name: string, expectedText: string) => Promise<void>;
}

async function visitSignIn({ page, api, reportState }: StateVisitor) {
  await page.goto(`${api.url}/admin`);
  await reportState('sign-in', 'Sign in to the back office');
  const code = await requestAdminCode(page, api);
  await reportState('code', 'Enter your code');
  await submitAdminCode(page, '123');
  await reportState('code-error', 'Code must be 6 digits.');
  await submitAdminCode(page, code);
  await reportState('listings', '1–25 of');
}

async function visitOperators({ page, api, reportState }: StateVisitor) {
  await clickLink(page, 'Operators');
  await reportState('operators', 'New operator');
  await page
    .getByRole('link', { name: /^\d+ listings$/ })
    .first()
    .click();
  await selectChoice(page, 'Type', 'Managed office');
  await reportState('operator-listings', 'New listing');
  await clickLink(page, 'Operators');
  await clickLink(page, 'New operator');
  await submitOperator(page, { ...OPERATOR, phone: '12345' });
  await reportState('operator-error', 'Phone must be an Indian mobile number');
  await submitOperator(page, { ...OPERATOR, phone: (await api.getSeededAccount('seeker')).phone });
  await reportState('operator-promotion', 'already signs in with');
  await fillFields(page, { Phone: OPERATOR.phone });
  await clickButton(page, 'Make operator');
  await reportState('operator-added', 'Operator added.');
}

async function visitDraft({ page, reportState }: StateVisitor) {
  await clickLink(page, 'Listings');
  await clickLink(page, 'New listing');
  await reportState('listing-form', 'About the space');
  await fillFields(page, { Name: LISTING_NAME, Latitude: '77.6412' });
  await clickButton(page, 'Save draft');
  await reportState('listing-form-errors', 'Latitude must be inside India');
  await submitListing(page);
  await reportState('listing-draft', 'Needs a photo');
  await clickLink(page, 'Assign operator');
  await page.getByRole('searchbox').fill(OPERATOR.email);
  await clickButton(page, 'Search');
  await reportState('listing-operator', '1–1 of 1');
  await clickButton(page, `Assign ${OPERATOR.name}`);
  await clickLink(page, 'Add option');
  await submitOption(page, '8,000-9,000');
  await reportState('option-error', 'Price must be');
  await submitOption(page);
  await page
    .getByLabel('Photos')
    .setInputFiles({ name: 'IMG_0412.HEIC', mimeType: 'image/heic', buffer: Buffer.from('heic') });
  await clickButton(page, 'Upload');
  await reportState('photo-error', 'export it as JPEG first');
}

async function visitLiveListing({ page, reportState }: StateVisitor) {
  await uploadPhotos(page, ['open-plan-01', 'lounge-01', 'meeting-room-01', 'cafe-01']);
  await clickButton(page, 'Make cover: photo 2');
  await reportState('listing-ready', 'Cover photo changed.');
  await clickButton(page, 'Approve listing');
  await reportState('listing-live', 'The listing is live.');
  await clickButton(page, 'Archive Dedicated desk');
  await reportState('option-archive', 'Archive Dedicated desk?');
  await clickButton(page, 'Archive');
  await reportState('option-last', 'A live listing needs a plan option.');
  await clickButton(page, 'Pause listing');
  await reportState('listing-paused', 'The listing is paused.');
  await clickLink(page, 'Edit details');
  await reportState('listing-edit', 'Save details');
}

async function visitExpiredSession({ page, api, reportState }: StateVisitor) {
  await fillFields(page, { Capacity: '55' });
  await executeSql(api.databaseUrl, 'delete from admin_sessions');
  await clickButton(page, 'Save details');
  await reportState('session-expired', 'Sign in again to finish');
  const [signInPage] = await Promise.all([
    page.context().waitForEvent('page'),
    clickLink(page, 'Sign in on a new tab'),
  ]);
  await submitAdminCode(signInPage, await requestAdminCode(signInPage, api));
  await signInPage.waitForURL('**/admin/listings');
  await signInPage.close();
  await clickButton(page, 'Send again');
  await reportState('listing-saved', '55 seats');
}

async function visitReviews({ page, reportState }: StateVisitor) {
  await clickLink(page, 'See reviews');
  await reportState('no-matches', 'Nothing matches');
  await clickLink(page, 'Reset filters');
  await page.getByRole('button', { name: 'Hide' }).first().click();
  await reportState('reviews', 'Review hidden.');
}

async function visitDraftApproval({ page, api, reportState }: StateVisitor) {
  await executeSql(api.databaseUrl, "update spaces set status = 'draft' where city_id = 'pune'");
  await page.goto(`${api.url}/admin/listings?status=draft&cityId=pune`);
  await reportState('drafts', 'drafts ready to go live');
  await page.getByRole('button', { name: /^Approve \d+ drafts$/ }).click();
  await reportState('drafts-confirmation', 'Every ready draft in this list');
  await clickButton(page, 'Approve');
  await reportState('drafts-approved', 'The ready drafts are live.');
}

async function visitEmptyLists({ page, api, reportState }: StateVisitor) {
  await executeSql(api.databaseUrl, 'truncate users, spaces cascade');
  for (const section of ['listings', 'operators', 'reviews']) {
    await page.goto(`${api.url}/admin/${section}`);
    await reportState(`${section}-empty`, `No ${section} yet`);
  }
}

async function visitErrors({ page, api, reportState }: StateVisitor) {
  await page.goto(`${api.url}/admin/unknown`);
  await reportState('not-found', 'Page not found');
  await executeSql(api.databaseUrl, 'alter table reviews rename to renamed_reviews');
  await clickLink(page, 'Reviews');
  await reportState('server-error', 'Something went wrong');
}

const VISIT_STEPS = [
  visitSignIn,
  visitOperators,
  visitDraft,
  visitLiveListing,
  visitExpiredSession,
  visitReviews,
  visitDraftApproval,
  visitEmptyLists,
  visitErrors,
];

/** Calls `onState` in each state of the back office. It destroys the data, so `api` must be isolated. */
export async function visitBackOfficeStates(
  page: Page,
  api: TestApi,
  onState: (name: string) => Promise<void>,
) {
  async function reportState(name: string, expectedText: string) {
    await expect(page.getByText(expectedText)).toBeVisible();
    await page.waitForLoadState();
    await page.evaluate(() => document.fonts.ready);
    await onState(name);
  }
  for (const visitStep of VISIT_STEPS) await visitStep({ page, api, reportState });
}
