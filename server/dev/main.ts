import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createSmtpMailer } from '../src/gateways/smtpMailer.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint, stopOnShutdownSignal } from '../src/process.js';
import { startServer } from '../src/server.js';
import { AdjustableClock } from './adjustableClock.js';
import { ruleBasedLlmClient } from './assistant/ruleBasedLlmClient.js';
import { sampleTranscriber } from './assistant/sampleTranscriber.js';
import { type DevelopmentConfig, readDevelopmentConfig } from './config.js';
import { createDatabaseIfMissing, runExclusively, runWithPool } from './databases.js';
import { createDevRouter } from './devRouter.js';
import { createOutboxSmsGateway, Outbox } from './outbox.js';
import { seedDatabaseIfEmpty } from './seed/seed.js';
import { seedTestAdmin } from './seed/testAdmin.js';
import { startSmtpServer } from './smtpServer.js';

async function prepareDatabase({ server, seedSpaceCount }: DevelopmentConfig, now: Date): Promise<void> {
  await createDatabaseIfMissing(server.databaseUrl);
  await runWithPool(server.databaseUrl, async (pool) => {
    await migrateDatabase(pool);
    const database = createDatabase(pool);
    await seedTestAdmin(database);
    await seedDatabaseIfEmpty(database, {
      spaceCount: seedSpaceCount,
      photoDirectory: server.photoDirectory,
      now,
    });
  });
}

runEntryPoint(async () => {
  const config = readDevelopmentConfig(process.env);
  const clock = new AdjustableClock();
  await runExclusively(config.server.databaseUrl, () => prepareDatabase(config, clock.getNow()));

  const outbox = new Outbox();
  const smtpServer = await startSmtpServer((email) => outbox.addItem({ channel: 'email', ...email }));
  const server = await startServer({
    config: config.server,
    clock,
    logger: createLogger('warn'),
    gateways: {
      mailer: createSmtpMailer({ url: smtpServer.url, from: 'Deskari <hello@deskari.test>' }),
      smsGateway: createOutboxSmsGateway(outbox),
      llmClient: ruleBasedLlmClient,
      transcriber: sampleTranscriber,
    },
    createEntryPointHandler: (dependencies) => createDevRouter(dependencies, outbox, clock),
  });

  stopOnShutdownSignal(async () => {
    await server.stop();
    await smtpServer.stop();
  });
  console.log(`API: http://localhost:${server.port}`);
  console.log(`Outbox: http://localhost:${server.port}/dev/outbox`);
  console.log(`Back office: http://localhost:${server.port}/admin`);
});
