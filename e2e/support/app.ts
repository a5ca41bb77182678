import type { Page } from '@playwright/test';

import { BENGALURU } from '../../dev/mock-api/records/discovery';
import type { Session, TestApi } from './TestApi';

const PHONE_INSETS = { top: 47, bottom: 24 };
const PAGE_LOAD_TIMEOUT_MS = 90_000;

export interface OpenAppOptions {
  /** The default is a guest. */
  session?: Session;
  /** A deep link, such as `/app/spaces/1`. */
  path?: string;
  /** The initial state of persisted stores, by store name. `{ search: {} }` is a fresh install. */
  stores?: Record<string, object>;
}

function buildStorageItems({ session, stores }: OpenAppOptions) {
  const states = { search: { city: BENGALURU }, ...stores };
  const items: Record<string, string> = {};
  if (session) {
    items.sessionToken = session.token;
    states.session = { user: session.user, accountId: session.user.id };
  }
  for (const [name, state] of Object.entries(states)) items[name] = JSON.stringify({ state, version: 0 });
  return items;
}

export async function openApp(page: Page, api: TestApi, options: OpenAppOptions = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });

  await page.addInitScript((items) => {
    // The script also runs on a reload, which must keep what the app has stored since.
    if (localStorage.length > 0) return;
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
  }, buildStorageItems(options));

  const url = `${process.env.PREVIEW_URL}/index.html?apiUrl=${api.url}#${options.path ?? '/'}`;
  await page.goto(url, { timeout: PAGE_LOAD_TIMEOUT_MS });
}

export async function clickTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
