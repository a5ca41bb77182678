import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import { Client, escapeIdentifier } from 'pg';

import { listenOnFreePort } from '../../dev/listen';

export const SERVER_START_TIMEOUT_MS = 180_000;
const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(databaseName: string) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
  await client.end();
}

async function isHealthy(url: string) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the development server on a free port and a new database for the duration of `action`. */
export async function runWithServer(action: (server: { url: string; databaseUrl: string }) => Promise<void>) {
  const { url, port, close: releasePort } = await listenOnFreePort();
  await releasePort();
  const databaseName = `deskari_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);

  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...process.env, PORT: String(port), DATABASE_URL: databaseUrl },
    stdio: ['ignore', process.env.SERVER_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  try {
    await expect
      .poll(() => serverProcess.exitCode !== null || isHealthy(url), { timeout: SERVER_START_TIMEOUT_MS })
      .toBe(true);
    expect(serverProcess.exitCode, 'exit code of server/dev/main.ts after startup').toBeNull();
    await action({ url, databaseUrl });
  } finally {
    serverProcess.kill();
    await exit;
    await dropDatabase(databaseName);
  }
}
