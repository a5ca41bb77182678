import { once } from 'node:events';
import { createServer } from 'node:http';

import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Clock } from './clock.js';
import type { ServerConfig } from './config.js';
import { createDatabase, createPool } from './db/database.js';
import { assertDatabaseIsMigrated } from './db/migrations.js';
import type { Dependencies, Gateways } from './dependencies.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { startWorker } from './jobs/worker.js';
import { createStoredPushGateway } from './modules/pushes/storedPushGateway.js';
import { createRealtime } from './realtime/realtime.js';
import { createSocketServer } from './realtime/socketServer.js';
import { getListeningPort } from './utils/port.js';

interface ServerOptions {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  gateways: Gateways;
  createEntryPointHandler?: (dependencies: Dependencies) => RequestHandler;
}

interface RunningServer {
  port: number;
  pool: Pool;
  dependencies: Dependencies;
  /** Finishes the work in progress, then releases every connection. */
  stop(): Promise<void>;
}

// Longer than the 60 seconds that proxies use, so that a proxy never reuses a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Starts HTTP and Socket.IO, without the job worker. */
export async function startApiServer(options: ServerOptions): Promise<RunningServer> {
  const { config, clock, logger, gateways } = options;
  const pool = createPool(config.databaseUrl, logger);
  await assertDatabaseIsMigrated(pool);

  const database = createDatabase(pool);
  const socketServer = createSocketServer(pool, logger, { database, clock });
  const realtime = createRealtime(socketServer);
  const dependencies: Dependencies = {
    ...gateways,
    config,
    database,
    clock,
    logger,
    rateLimiter: createRateLimiter(pool, config.hashSecret),
    realtime,
    pushGateway: createStoredPushGateway({ database, clock, realtime }),
  };

  const httpServer = createServer(createApp(dependencies, options.createEntryPointHandler?.(dependencies)));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    port: getListeningPort(httpServer),
    pool,
    dependencies,
    async stop(): Promise<void> {
      // A connection that is busy now would otherwise stay open after its response and delay the exit.
      httpServer.keepAliveTimeout = 1;
      // Closing Socket.IO also closes the HTTP server that it is attached to.
      await socketServer.close();
      await pool.end();
    },
  };
}

/** Starts one whole instance: the API and the job worker. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const apiServer = await startApiServer(options);
  const worker = await startWorker(apiServer.pool, apiServer.dependencies);
  return {
    ...apiServer,
    async stop(): Promise<void> {
      await worker.stop();
      await apiServer.stop();
    },
  };
}
