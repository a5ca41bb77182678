import cors from 'cors';
import express, { type RequestHandler, Router } from 'express';
import { z } from 'zod';

import type { Database } from '../src/db/database.js';
import type { Dependencies } from '../src/dependencies.js';
import { instantSchema } from '../src/http/timeCursor.js';
import { parseInput } from '../src/http/validation.js';
import { runScheduledJobs } from '../src/jobs/worker.js';
import { renderHtmlDocument } from '../src/utils/html.js';
import type { AdjustableClock } from './adjustableClock.js';
import type { Outbox } from './outbox.js';
import { OutboxPage } from './OutboxPage.js';
import { listTestAccounts } from './seed/testAccounts.js';

const LOOPBACK_ADDRESS_PATTERN = /^(::1$|(::ffff:)?127\.)/;

const clockSchema = z.object({ now: instantSchema });

const requireLoopbackClient: RequestHandler = (request, _response, next) => {
  if (LOOPBACK_ADDRESS_PATTERN.test(request.socket.remoteAddress ?? '')) next();
  else next('router');
};

// rate-limiter-flexible reads the system clock, so its windows are moved instead.
async function advanceRateLimitWindows(database: Database, elapsedMs: number): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set((eb) => ({ expire: eb('expire', '-', Math.max(0, elapsedMs)) }))
    .execute();
}

function createToolRouter(dependencies: Dependencies, outbox: Outbox, clock: AdjustableClock): Router {
  const router = Router().use(requireLoopbackClient);

  router.get('/outbox', (_request, response) => {
    response.format({
      json: () => response.json({ items: outbox.items }),
      html: () => response.send(renderHtmlDocument(<OutboxPage items={outbox.items} />)),
    });
  });

  router.get('/accounts', async (_request, response) => {
    response.json({ items: await listTestAccounts(dependencies.database) });
  });

  router.post('/clock', express.json(), async (request, response) => {
    const { now } = parseInput(clockSchema, request.body, 'body');
    await advanceRateLimitWindows(dependencies.database, now.getTime() - clock.getNow().getTime());
    clock.setNow(now);
    await runScheduledJobs(dependencies);
    response.sendStatus(204);
  });

  return router;
}

export function createDevRouter(dependencies: Dependencies, outbox: Outbox, clock: AdjustableClock): Router {
  const router = Router();
  router.use('/dev', createToolRouter(dependencies, outbox, clock));
  // The preview calls the API from another origin. CORS comes after /dev, so no web page can read the outbox.
  router.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }));
  return router;
}
