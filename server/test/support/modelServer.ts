import { once } from 'node:events';

import express from 'express';
import multer from 'multer';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createOpenAiLlmClient } from '../../src/gateways/openAiLlmClient.js';
import { createOpenAiTranscriber } from '../../src/gateways/openAiTranscriber.js';
import { getListeningPort } from '../../src/utils/port.js';
import { EMPTY_CRITERIA } from './assistantFakes.js';
import { startSecondInstance } from './testServer.js';
import { createTestUser } from './users.js';

export function replyWithMessage(message, finishReason = 'stop') {
  return (response) => response.json({ choices: [{ index: 0, finish_reason: finishReason, message }] });
}

export function replyWithContent(content) {
  return replyWithMessage({ role: 'assistant', content: JSON.stringify(content) });
}

const DEFAULT_HANDLERS = {
  criteria: replyWithContent(EMPTY_CRITERIA),
  reasons: replyWithContent({ reasons: [] }),
  transcription: (response) => response.json({ text: ' A cabin\n for four.\n' }),
};

async function startModelServer(handlers) {
  const requests = [];
  const app = express();
  app.post('/v1/chat/completions', express.json(), (request, response) => {
    requests.push(request);
    handlers[request.body.response_format.json_schema.name](response);
  });
  app.post('/v1/audio/transcriptions', multer().single('file'), (request, response) => {
    requests.push(request);
    handlers.transcription(response);
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${getListeningPort(server)}/v1`, requests };
}

/** Starts a local model server, and an API instance whose production adapters call it. */
export async function createModelFixture({ timeoutMs = 12_000, ...handlers } = {}) {
  const { baseUrl, requests } = await startModelServer({ ...DEFAULT_HANDLERS, ...handlers });
  const apiUrl = await startSecondInstance({
    configOverrides: { assistantTimeoutMs: timeoutMs },
    gatewayOverrides: {
      llmClient: createOpenAiLlmClient({ baseUrl, model: 'test-llm', apiKey: 'llm-key' }),
      transcriber: createOpenAiTranscriber({ baseUrl, model: 'test-speech', apiKey: 'speech-key' }),
    },
  });
  const { token } = await createTestUser();
  return { user: { api: supertest.agent(apiUrl).auth(token, { type: 'bearer' }) }, requests };
}
