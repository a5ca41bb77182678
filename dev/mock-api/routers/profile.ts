import { Router } from 'express';

import type { RequestBody, Schema } from '@/api/types';

import { MockApiError } from '../errors';
import type { MockRecords } from '../records';
import { buildIdentity, MOCK_SIGN_IN_CODE } from '../records/auth';
import { requireUser } from '../sessions';

export function createProfileRouter(records: MockRecords): Router {
  const router = Router();

  // Replaces the record, because in a test the session store holds the same object.
  function saveUser(changedUser: Schema<'User'>): Schema<'User'> {
    records.users = records.users.map((user) => (user.id === changedUser.id ? changedUser : user));
    return changedUser;
  }

  router.get('/me', (request, response) => {
    response.json(requireUser(records, request));
  });

  router.patch('/me', (request, response) => {
    const changes: RequestBody<'/me', 'patch'> = request.body;
    response.json(saveUser({ ...requireUser(records, request), ...changes }));
  });

  router.delete('/me', (request, response) => {
    const user = requireUser(records, request);
    records.users = records.users.filter(({ id }) => id !== user.id);
    response.sendStatus(204);
  });

  router.post('/me/identities/code', (request, response) => {
    requireUser(records, request);
    response.sendStatus(204);
  });

  router.post('/me/identities', (request, response) => {
    const user = requireUser(records, request);
    const { identifier, code }: RequestBody<'/me/identities', 'post'> = request.body;
    if (code !== MOCK_SIGN_IN_CODE) throw new MockApiError(400, 'invalid_code');
    response.json(saveUser({ ...user, identities: [...user.identities, buildIdentity(identifier)] }));
  });

  router.delete('/me/identities/:id', (request, response) => {
    const user = requireUser(records, request);
    const identities = user.identities.filter(({ id }) => id !== request.params.id);
    response.json(saveUser({ ...user, identities }));
  });

  return router;
}
