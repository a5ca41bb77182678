import type { Page } from '@playwright/test';

import type { Schema } from '@/api/types';
import { addToCalendarDate, getTodayInIndia } from '@/utils/date';

import { clickTab, openApp } from './app';
import { expect } from './fixtures';
import type { Session, TestApi } from './TestApi';

export function getRelativeDate(days: number) {
  return addToCalendarDate(getTodayInIndia(), { days });
}

/** A space of the seeded operator. */
export async function getOperatorSpace(api: TestApi, spaceIndex = 0) {
  const { spaceIds } = await api.getSeededAccount('operator');
  return api.request<Schema<'SpaceDetail'>>('GET', `/spaces/${spaceIds[spaceIndex]}`);
}

export async function createEnquiry(
  api: TestApi,
  session: Session,
  overrides: Partial<Schema<'NewEnquiry'>> = {},
) {
  const space = await getOperatorSpace(api);
  const body = {
    spaceId: space.id,
    planOptionId: space.matchedOption?.planOptionId,
    teamSize: 1,
    startDate: getRelativeDate(1),
    duration: 1,
    message: 'Is there parking?',
    contactName: 'Asha Rao',
    contactPhone: '+919123456789',
    ...overrides,
  };
  return api.request<Schema<'Enquiry'>>('POST', '/enquiries', { session, body });
}

export async function postMessage(api: TestApi, session: Session, enquiryId: string, body: string) {
  await api.request('POST', `/enquiries/${enquiryId}/messages`, { session, body: { body } });
}

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens beneath the top one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openEnquiriesTab(page: Page, api: TestApi, session?: Session) {
  await openApp(page, api, { session });
  await clickTab(page, 'Enquiries');
}

export async function openThread(page: Page, api: TestApi, session: Session, enquiryId: string) {
  await openApp(page, api, { session, path: `/app/enquiries/${enquiryId}` });
}

export async function openEnquiryForm(page: Page, api: TestApi, session: Session, spaceIndex = 0) {
  const space = await getOperatorSpace(api, spaceIndex);
  await openApp(page, api, { session, path: `/app/spaces/${space.id}` });
  await clickButton(page, 'Enquire');
  await expect(page.getByRole('button', { name: 'Send enquiry' })).toBeVisible();
}

export async function fillEnquiryForm(page: Page, message: string, contactName = 'Asha Rao') {
  await getField(page, 'Message (optional)').fill(message);
  await getField(page, 'Name').fill(contactName);
  await getField(page, 'Mobile number').fill('091234 56789');
}

export async function selectStartDate(page: Page, date: string) {
  await clickButton(page, /^Start date/);
  await page.getByTestId('date-picker').fill(date);
  await clickButton(page, 'Done');
}

export async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Write a/ }).fill(text);
  await clickButton(page, 'Send');
}
