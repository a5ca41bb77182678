// Importing this module starts the API on a database of the test file's own, emptied before each test.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import supertest from 'supertest';
import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../../dev/databases.js';
import { createLogger } from '../../src/logger.js';
import { startApiServer } from '../../src/server.js';
import { FakeLlmClient, FakeTranscriber } from './assistantFakes.js';
import { FakeClock, FakeMailer, FakeSmsGateway } from './fakes.js';

export const clock = new FakeClock();
export const mailer = new FakeMailer();
export const smsGateway = new FakeSmsGateway();
export const llmClient = new FakeLlmClient();
export const transcriber = new FakeTranscriber();
export const logLines = [];

const gateways = { mailer, smsGateway, llmClient, transcriber };
const logger = createLogger('info', { write: (line) => logLines.push(line) });

export const config = {
  port: 0,
  databaseUrl: generateDatabaseUrl('test'),
  publicBaseUrl: 'https://deskari.test',
  additionalPasskeyOrigins: [],
  hashSecret: 'test-only-hash-secret-0123456789abcdef',
  trustedProxyCount: 0,
  assistantTimeoutMs: 12_000,
  photoDirectory: await mkdtemp(path.join(tmpdir(), 'deskari-photos-')),
  mobileApp: {
    bundleId: 'in.deskari.app',
    appleTeamId: 'TEAM123456',
    androidCertificateFingerprints: [Array(32).fill('AB').join(':')],
  },
};

await createDatabaseIfMissing(config.databaseUrl, inject('templateDatabaseUrl'));
const server = await startApiServer({ config, clock, logger, gateways });

export const { pool, dependencies } = server;
export const { database } = dependencies;
export const baseUrl = `http://127.0.0.1:${server.port}`;

/** A client without a token. */
export const guest = supertest(baseUrl);

/** Starts another instance on the same database, until the test ends. Returns its base URL. */
export async function startSecondInstance({ configOverrides = {}, gatewayOverrides = {} } = {}) {
  const instance = await startApiServer({
    config: { ...config, ...configOverrides },
    clock,
    logger,
    gateways: { ...gateways, ...gatewayOverrides },
  });
  onTestFinished(instance.stop);
  return `http://127.0.0.1:${instance.port}`;
}

const tables = await database.introspection.getTables();
const mutableTableNames = tables
  .filter((table) => table.schema === 'public' && !table.isView && table.name !== 'cities')
  .map((table) => table.name);

// One statement, so that foreign keys are checked only after every table is empty.
async function deleteAllRows() {
  const deletions = mutableTableNames.map((name) => `deleted_${name} as (delete from ${name})`);
  await sql.raw(`with ${deletions.join(', ')} delete from graphile_worker._private_jobs`).execute(database);
}

beforeEach(async () => {
  for (const fake of [clock, ...Object.values(gateways)]) fake.resetState();
  logLines.length = 0;
  await deleteAllRows();
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(config.databaseUrl);
  await rm(config.photoDirectory, { recursive: true });
});
