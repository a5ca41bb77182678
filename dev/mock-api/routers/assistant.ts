import { Router, type Response } from 'express';

import type { Schema } from '@/api/types';

import type { MockRecords } from '../records';
import { buildResult, buildTurn } from '../records/assistant';
import { requireUser } from '../sessions';

const SAMPLE_TRANSCRIPT = 'Sample transcript';

export function createAssistantRouter(records: MockRecords): Router {
  const router = Router();

  router.post('/assistant', (request, response: Response<Schema<'AssistantTurn'>>) => {
    requireUser(records, request);
    const isVoice = Boolean(request.is('multipart'));
    const turn = buildTurn({
      input: isVoice ? SAMPLE_TRANSCRIPT : request.body.text,
      inputMode: isVoice ? 'voice' : 'text',
      results: records.spaces.slice(0, 1).map((space) => buildResult({ space })),
      ...records.assistantReply,
    });
    records.assistantTurns.unshift(turn);
    records.remainingTurnCount -= 1;
    response.json(turn);
  });

  router.get('/assistant/turns', (request, response: Response<Schema<'AssistantTurnPage'>>) => {
    requireUser(records, request);
    response.json({ items: records.assistantTurns, nextCursor: null });
  });

  router.get('/assistant/quota', (request, response: Response<Schema<'AssistantQuota'>>) => {
    requireUser(records, request);
    response.json({ remainingTurnCount: records.remainingTurnCount });
  });

  return router;
}
