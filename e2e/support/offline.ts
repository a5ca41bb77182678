import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import type { TestApi } from './TestApi';

export function readStorage(page: Page) {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

/** Writes to the query cache are throttled. */
export async function waitUntilStored(page: Page, text: string) {
  await expect.poll(() => readStorage(page)).toContain(text);
}

/** Cold-starts the app on Home with every request to the API failing. */
export async function restartWithoutServer(page: Page, api: TestApi) {
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.goto(page.url().replace(/#.*/, ''));
}

/** `context.setOffline` would also block the preview's own files, which a phone has installed. */
export async function restartOffline(page: Page, api: TestApi) {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await restartWithoutServer(page, api);
}

export async function restoreConnection(page: Page) {
  await page.unrouteAll();
  await page.evaluate(() => {
    Reflect.deleteProperty(navigator, 'onLine');
    dispatchEvent(new Event('online'));
  });
}
