import { test as base, type Page } from '@playwright/test';

import { runWithServer, SERVER_START_TIMEOUT_MS } from './serverProcess';
import { TestApi } from './TestApi';

interface TestFixtures {
  /** A server for this test alone, for a test that moves the clock. */
  isolatedApi: TestApi;
  /** Another phone, with storage of its own. */
  secondPage: Page;
}

interface WorkerFixtures {
  /** The server that this worker's tests share. */
  api: TestApi;
}

async function provideApi({}, provide: (api: TestApi) => Promise<void>) {
  await runWithServer(({ url, databaseUrl }) => provide(new TestApi(url, databaseUrl)));
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  api: [provideApi, { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS }],
  isolatedApi: [provideApi, { timeout: SERVER_START_TIMEOUT_MS }],
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect } from '@playwright/test';
