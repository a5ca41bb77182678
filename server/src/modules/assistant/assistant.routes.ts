import { defineRoute, type Route } from '../../http/route.js';
import {
  quotaSchema,
  turnListQuerySchema,
  turnPageSchema,
  turnRequestSchema,
  turnSchema,
  voiceRequestSchema,
} from './assistant.schemas.js';
import { createTurn } from './assistant.service.js';
import { getUploadedAudio, parseAudioUpload } from './audioUpload.js';
import { listTurns } from './history.service.js';
import { countRemainingTurns } from './quota.service.js';

export const assistantRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/assistant',
      operationId: 'createAssistantTurn',
      summary: 'Turn a typed or spoken request into a shortlist with verdicts',
      access: 'user',
      body: turnRequestSchema,
      multipart: { schema: voiceRequestSchema, parser: parseAudioUpload },
      response: turnSchema,
      errors: [
        'audio_too_long',
        'speech_not_recognized',
        'not_found',
        'assistant_turn_limit_reached',
        'assistant_attempt_limit_reached',
        'assistant_unavailable',
      ],
    },
    ({ session, body, request }, dependencies) =>
      createTurn(dependencies, session.userId, { ...body, audio: getUploadedAudio(request) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/assistant/turns',
      operationId: 'listAssistantTurns',
      summary: 'List the assistant turns of the user, newest first',
      access: 'user',
      query: turnListQuerySchema,
      response: turnPageSchema,
    },
    ({ session, query }, { database }) => listTurns(database, session.userId, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/assistant/quota',
      operationId: 'getAssistantQuota',
      summary: 'Count the assistant turns that remain until midnight in India',
      access: 'user',
      response: quotaSchema,
    },
    async ({ session }, { database, clock }) => ({
      remainingTurnCount: await countRemainingTurns(database, session.userId, clock.getNow()),
    }),
  ),
];
