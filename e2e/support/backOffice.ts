import { expect, type Page } from '@playwright/test';

import type { TestApi } from './TestApi';

export const ADMIN_EMAIL = 'admin@example.com';
export const OPERATOR = { name: 'Kavya Shah', phone: '+919845012345', email: 'kavya@tamarind.example' };
export const LISTING_NAME = 'Tamarind Studio';

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickLink(page: Page, name: string) {
  return page.getByRole('link', { name, exact: true }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

export function selectChoice(page: Page, name: string, label: string): Promise<string[]> {
  return page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

export async function requestAdminCode(page: Page, api: TestApi) {
  await fillFields(page, { 'E-mail': ADMIN_EMAIL });
  return api.captureCode(ADMIN_EMAIL, () => clickButton(page, 'Send code'));
}

export async function submitAdminCode(page: Page, code: string) {
  await fillFields(page, { Code: code });
  await clickButton(page, 'Sign in');
}

export async function submitOperator(page: Page, { name, phone, email } = OPERATOR) {
  await fillFields(page, { Name: name, Phone: phone, 'E-mail': email });
  await clickButton(page, 'Add operator');
}

export async function submitListing(page: Page) {
  await fillFields(page, {
    Name: LISTING_NAME,
    Capacity: '40',
    'Opening hours': '8 am – 10 pm, Mon to Sat',
    Address: '14, 12th Main Road',
    Area: 'Indiranagar',
    Latitude: '12.9719',
    Longitude: '77.6412',
  });
  await selectChoice(page, 'Type', 'Coworking');
  await selectChoice(page, 'City', 'Bengaluru');
  await page.getByLabel('Near metro').check();
  await clickButton(page, 'Save draft');
}

export async function submitOption(page: Page, price = 'Rs. 8,500/-') {
  await fillFields(page, { Label: 'Dedicated desk', Price: price });
  await selectChoice(page, 'GST', 'Added to the price');
  await clickButton(page, 'Save option');
}

export async function uploadPhotos(page: Page, imageNames: string[]) {
  await page
    .getByLabel('Photos')
    .setInputFiles(imageNames.map((name) => `server/dev/seed/images/${name}.webp`));
  await clickButton(page, 'Upload');
  await expect(page.getByRole('status')).toHaveText('Photos added.');
}
