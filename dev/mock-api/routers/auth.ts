import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import type { RequestBody, Schema } from '@/api/types';

import { MockApiError } from '../errors';
import type { MockRecords } from '../records';
import { buildUser, MOCK_SIGN_IN_CODE } from '../records/auth';
import { createSession, getBearerToken, requireUser } from '../sessions';

function findOrBuildUser({ users }: MockRecords, identifier: string): Schema<'User'> {
  const user = users.find(({ identities }) =>
    identities.some((identity) => identity.identifier === identifier),
  );
  const kind = identifier.includes('@') ? 'email' : 'phone';
  return user ?? buildUser({ identities: [{ id: randomUUID(), kind, identifier }] });
}

export function createAuthRouter(records: MockRecords): Router {
  const router = Router();

  router.post('/auth/code', (_request, response) => {
    response.sendStatus(204);
  });

  router.post('/auth/verify', (request, response) => {
    const { identifier, code }: RequestBody<'/auth/verify', 'post'> = request.body;
    if (code !== MOCK_SIGN_IN_CODE) throw new MockApiError(400, 'invalid_code');
    response.json(createSession(records, findOrBuildUser(records, identifier)));
  });

  router.post('/auth/sign-out', (request, response) => {
    requireUser(records, request);
    records.sessions = records.sessions.filter(({ token }) => token !== getBearerToken(request));
    response.sendStatus(204);
  });

  router.get('/me', (request, response) => {
    response.json(requireUser(records, request));
  });

  return router;
}
