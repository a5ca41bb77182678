import type { Page } from '@playwright/test';

import type { Schema } from '@/api/types';

import { openApp, type OpenAppOptions } from './app';
import { expect } from './fixtures';
import type { TestApi } from './TestApi';

export const TURN_URL_PATTERN = /\/assistant$/;

export async function openAssistant(page: Page, api: TestApi, options: OpenAppOptions = {}) {
  await openApp(page, api, options);
  await page.getByRole('button', { name: /Ask the assistant/ }).click();
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Type/ }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

export function getTurn(page: Page, input: string) {
  return page.getByTestId('assistant-turn').filter({ has: page.getByText(input, { exact: true }) });
}

export async function completeTurn(page: Page, text: string): Promise<Schema<'AssistantTurn'>> {
  const [response] = await Promise.all([page.waitForResponse(TURN_URL_PATTERN), sendText(page, text)]);
  await expect(getTurn(page, text)).toBeVisible();
  return response.json();
}

/** Resolves with the pointer still down, once at least two seconds are recorded. */
export async function holdMicrophone(page: Page) {
  await page.getByRole('button', { name: 'Record a voice request' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!0[01])/);
}
