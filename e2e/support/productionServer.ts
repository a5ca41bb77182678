import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnFreePort } from '../../dev/listen';
import { ADMIN_EMAIL } from './backOffice';
import { test as base } from './fixtures';
import { runWithServerProcess, runWithServerResources, SERVER_START_TIMEOUT_MS } from './serverProcess';
import { TestApi } from './TestApi';

type Outbox = Awaited<ReturnType<TestApi['listOutbox']>>;

const SETUP_COMMANDS = [['build'], ['migrate'], ['create-admin', '--', ADMIN_EMAIL]];

/** Reads e-mail and SMS from the local gateways, because the production server has no /dev/outbox. */
class ProductionApi extends TestApi {
  readonly outbox: Outbox = [];

  override async listOutbox(recipient: string) {
    return this.outbox.filter(({ to }) => to === recipient);
  }
}

async function startSmtpServer(outbox: Outbox) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const { text } = await simpleParser(stream);
      outbox.unshift({ channel: 'email', to: envelope.rcptTo[0].address, text });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

function startKannelStub(outbox: Outbox) {
  const app = express().get('/cgi-bin/sendsms', ({ query }, response) => {
    outbox.unshift({ channel: 'sms', to: String(query.to), text: String(query.text) });
    response.sendStatus(202);
  });
  return listenOnFreePort(app);
}

async function runWithProductionServer(photoDirectory: string, action: (api: TestApi) => Promise<void>) {
  await runWithServerResources(async (resources) => {
    const api = new ProductionApi(resources.url, resources.databaseUrl);
    const smtpServer = await startSmtpServer(api.outbox);
    const kannelStub = await startKannelStub(api.outbox);
    const variables = {
      ...parseEnv(readFileSync('server/.env.example', 'utf8')),
      ...resources.variables,
      PUBLIC_BASE_URL: api.url,
      HASH_SECRET: 'e2e-only-hash-secret-0123456789abcdef',
      TRUSTED_PROXY_COUNT: '0',
      PHOTO_DIRECTORY: photoDirectory,
      SMTP_URL: smtpServer.url,
      KANNEL_URL: kannelStub.url,
    };

    try {
      for (const command of SETUP_COMMANDS) {
        await promisify(execFile)('npm', ['run', ...command], {
          cwd: 'server',
          env: { ...process.env, ...variables },
        });
      }
      await runWithServerProcess(['dist/main.js'], { url: api.url, variables }, () => action(api));
    } finally {
      await Promise.all([smtpServer.close(), kannelStub.close()]);
    }
  });
}

/** `productionApi` is the built server, on a migrated database that holds one admin and nothing else. */
export const test = base.extend<{ productionApi: TestApi }>({
  productionApi: [
    ({}, provide, testInfo) => runWithProductionServer(testInfo.outputPath('photos'), provide),
    { timeout: 2 * SERVER_START_TIMEOUT_MS },
  ],
});
