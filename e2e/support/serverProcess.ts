import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import { Client } from 'pg';

import { listenOnFreePort } from '../../dev/listen';

interface ServerResources {
  url: string;
  databaseUrl: string;
  /** Environment variables for the server process. */
  variables: Record<string, string>;
}

export const SERVER_START_TIMEOUT_MS = 180_000;
const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(databaseName: string) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

async function isHealthy(url: string) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Provides a free port and a new, empty database for the duration of `action`. */
export async function runWithServerResources(action: (resources: ServerResources) => Promise<void>) {
  const { url, port, close: releasePort } = await listenOnFreePort();
  await releasePort();
  const databaseName = `deskari_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const maintenanceUrl = getDatabaseUrl('postgres');

  await executeSql(maintenanceUrl, `create database ${databaseName} template template0 encoding 'UTF8'`);
  try {
    await action({ url, databaseUrl, variables: { PORT: String(port), DATABASE_URL: databaseUrl } });
  } finally {
    await executeSql(maintenanceUrl, `drop database ${databaseName}`);
  }
}

/** Runs Node in server/ for the duration of `action`, which starts once the server is healthy. */
export async function runWithServerProcess(
  nodeArguments: string[],
  { url, variables }: Pick<ServerResources, 'url' | 'variables'>,
  action: () => Promise<void>,
) {
  const serverProcess = spawn(process.execPath, nodeArguments, {
    cwd: 'server',
    env: { ...process.env, ...variables },
    stdio: ['ignore', process.env.SERVER_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  try {
    await expect
      .poll(() => serverProcess.exitCode !== null || isHealthy(url), { timeout: SERVER_START_TIMEOUT_MS })
      .toBe(true);
    expect(serverProcess.exitCode, `exit code of ${nodeArguments.at(-1)} after startup`).toBeNull();
    await action();
  } finally {
    serverProcess.kill();
    await exit;
  }
}

/** Runs the development server on a free port and a new database for the duration of `action`. */
export function runWithServer(action: (server: ServerResources) => Promise<void>) {
  return runWithServerResources((resources) =>
    runWithServerProcess(['--import', 'tsx', 'dev/main.ts'], resources, () => action(resources)),
  );
}
