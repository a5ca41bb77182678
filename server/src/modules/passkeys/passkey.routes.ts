import { idParamsSchema } from '../../http/common.schemas.js';
import { defineRoute, type Route } from '../../http/route.js';
import { signInResultSchema } from '../auth/auth.schemas.js';
import { buildCreationOptions, buildRequestOptions } from './options.service.js';
import {
  assertionSchema,
  creationOptionsSchema,
  passkeyListSchema,
  registrationSchema,
  requestOptionsSchema,
} from './passkey.schemas.js';
import { listPasskeys, registerPasskey, removePasskey, signInWithPasskey } from './passkey.service.js';

export const passkeyRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/passkey/options',
      operationId: 'createPasskeyRequestOptions',
      summary: 'Start a passkey sign-in',
      access: 'public',
      response: requestOptionsSchema,
    },
    (_input, dependencies) => Promise.resolve(buildRequestOptions(dependencies)),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/passkey/verify',
      operationId: 'signInWithPasskey',
      summary: 'Exchange a passkey assertion for a session token',
      access: 'public',
      body: assertionSchema,
      response: signInResultSchema,
      errors: ['invalid_passkey'],
    },
    ({ body }, dependencies) => signInWithPasskey(dependencies, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/passkeys',
      operationId: 'listPasskeys',
      summary: "List the user's passkeys, oldest first",
      access: 'user',
      response: passkeyListSchema,
    },
    async ({ session }, { database }) => ({ items: await listPasskeys(database, session.userId) }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/passkeys/options',
      operationId: 'createPasskeyCreationOptions',
      summary: 'Start a passkey registration',
      access: 'user',
      response: creationOptionsSchema,
    },
    ({ session }, dependencies) => buildCreationOptions(dependencies, session.userId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/passkeys',
      operationId: 'registerPasskey',
      summary: "Register a passkey and send a notice to the user's identities",
      access: 'user',
      body: registrationSchema,
      errors: ['invalid_passkey', 'passkey_limit_reached'],
    },
    ({ session, body }, dependencies) => registerPasskey(dependencies, session.userId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me/passkeys/:id',
      operationId: 'removePasskey',
      summary: 'Remove a passkey',
      access: 'user',
      params: idParamsSchema,
      errors: ['not_found'],
    },
    ({ session, params }, { database }) => removePasskey(database, session.userId, params.id),
  ),
];
