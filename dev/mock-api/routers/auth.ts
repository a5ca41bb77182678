import { Router } from 'express';

import type { RequestBody, Schema } from '@/api/types';

import { MockApiError } from '../errors';
import type { MockRecords } from '../records';
import { buildIdentity, buildUser, MOCK_SIGN_IN_CODE } from '../records/auth';
import { createSession, getBearerToken, requireUser } from '../sessions';
import { createPasskeyRouter } from './passkeys';
import { createProfileRouter } from './profile';

function findOrBuildUser({ users }: MockRecords, identifier: string): Schema<'User'> {
  const user = users.find(({ identities }) =>
    identities.some((identity) => identity.identifier === identifier),
  );
  return user ?? buildUser({ identities: [buildIdentity(identifier)] });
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

  return router.use(createProfileRouter(records), createPasskeyRouter(records));
}
