import { Router, type Response } from 'express';

import type { Schema } from '@/api/types';

import type { MockRecords } from '../records';
import { buildPasskey, buildUser } from '../records/auth';
import { createSession, requireUser } from '../sessions';

const CEREMONY_OPTIONS = { challenge: 'bW9jay1hcGktY2hhbGxlbmdl', timeout: 300_000 };

export function createPasskeyRouter(records: MockRecords): Router {
  const router = Router();

  router.post('/auth/passkey/options', (_request, response: Response<Schema<'PasskeyRequestOptions'>>) => {
    response.json({ ...CEREMONY_OPTIONS, rpId: 'localhost', userVerification: 'required' });
  });

  router.post('/auth/passkey/verify', (_request, response) => {
    response.json(createSession(records, records.users[0] ?? buildUser()));
  });

  router.post('/me/passkeys/options', (request, response: Response<Schema<'PasskeyCreationOptions'>>) => {
    const { authSubject, name } = requireUser(records, request);
    response.json({
      ...CEREMONY_OPTIONS,
      rp: { id: 'localhost', name: 'Deskari' },
      user: { id: authSubject, name, displayName: name },
      pubKeyCredParams: [{ alg: -7, type: 'public-key' }],
      excludeCredentials: [],
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
    });
  });

  router.get('/me/passkeys', (request, response: Response<Schema<'PasskeyList'>>) => {
    requireUser(records, request);
    response.json({ items: records.passkeys });
  });

  router.post('/me/passkeys', (request, response) => {
    requireUser(records, request);
    records.passkeys.push(buildPasskey());
    response.sendStatus(204);
  });

  router.delete('/me/passkeys/:id', (request, response) => {
    requireUser(records, request);
    records.passkeys = records.passkeys.filter(({ id }) => id !== request.params.id);
    response.sendStatus(204);
  });

  return router;
}
