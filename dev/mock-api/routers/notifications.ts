import { Router, type Response } from 'express';

import type { ResponseBody } from '@/api/types';

import type { MockRecords } from '../records';
import { requireUser } from '../sessions';

export function createNotificationsRouter(records: MockRecords): Router {
  const router = Router();

  router.post('/devices', (request, response) => {
    requireUser(records, request);
    response.sendStatus(204);
  });

  router.get('/pushes', (request, response: Response<ResponseBody<'/pushes'>>) => {
    requireUser(records, request);
    response.json({ items: records.pushes, nextCursor: null });
  });

  router.delete('/pushes/:id', (request, response) => {
    requireUser(records, request);
    records.pushes = records.pushes.filter(({ id }) => id !== request.params.id);
    response.sendStatus(204);
  });

  return router;
}
