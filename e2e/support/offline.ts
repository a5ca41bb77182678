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

async function restartApp(page: Page) {
  await page.goto(page.url().replace(/#.*/, ''));
}

/** Cold-starts the app on Home with every request to the API failing. */
export async function restartWithoutServer(page: Page, api: TestApi) {
  await page.route(`${api.url}/**`, (route) => route.abort());
  await restartApp(page);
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

/** The preview maps the page's visibility to the app's foreground and background states. */
export async function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Cold-starts the app with each `text` in its stored cache replaced by `replacement`. */
export async function restartWithCorruptCache(page: Page, edit: { text: string; replacement: string }) {
  await page.addInitScript(({ text, replacement }) => {
    localStorage.queryCache = localStorage.queryCache.replaceAll(text, replacement);
  }, edit);
  await restartApp(page);
}

export async function blockSockets(page: Page) {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}
