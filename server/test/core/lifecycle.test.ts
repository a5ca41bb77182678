import { EventEmitter, once } from 'node:events';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { startServer } from '../../src/server.js';
import { clock, config, dependencies, pool } from '../support/testServer.js';

const serverOptions = { config, clock, logger: dependencies.logger, gateways: dependencies };

describe('server lifecycle', () => {
  it('refuses to start before the migrations have run', async () => {
    const databaseUrl = generateDatabaseUrl('test');
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    const startPromise = startServer({ ...serverOptions, config: { ...config, databaseUrl } });

    await expect(startPromise).rejects.toThrow('pending migrations: 0001_accounts.sql');
  });

  it('applies no migration twice', async () => {
    expect(await migrateDatabase(pool)).toEqual([]);
  });

  it('finishes a request in progress before it stops', async () => {
    const requests = new EventEmitter();
    const createEntryPointHandler = () => (_request, response) => requests.emit('received', response);
    const server = await startServer({ ...serverOptions, createEntryPointHandler });
    const responsePromise = fetch(`http://127.0.0.1:${server.port}/`);
    const [serverResponse] = await once(requests, 'received');

    const stopPromise = server.stop();
    await expect.poll(() => serverResponse.socket.server.listening).toBe(false);
    serverResponse.send('finished');
    await stopPromise;

    expect(await (await responsePromise).text()).toBe('finished');
  });
});
