import { defineRoute, type Route } from '../../http/route.js';
import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from './auth.schemas.js';
import { signInWithCode, signOut } from './auth.service.js';
import { SEND_CODE_ERRORS, sendCode, VERIFY_CODE_ERRORS } from './code.service.js';

export const authRoutes: Route[] = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/code',
      operationId: 'requestSignInCode',
      summary: 'Send a one-time code by SMS or e-mail',
      access: 'public',
      body: codeRequestSchema,
      errors: SEND_CODE_ERRORS,
    },
    ({ body, request }, dependencies) =>
      sendCode(dependencies, { identifier: body.identifier, purpose: 'sign_in' }, request.ip),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/verify',
      operationId: 'signInWithCode',
      summary: 'Exchange a one-time code for a session token, creating the account if it is new',
      access: 'public',
      body: codeVerificationSchema,
      response: signInResultSchema,
      errors: VERIFY_CODE_ERRORS,
    },
    ({ body }, dependencies) => signInWithCode(dependencies, body.identifier, body.code),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/sign-out',
      operationId: 'signOut',
      summary: 'Revoke the session token, its device registration and its sockets',
      access: 'user',
    },
    ({ session }, dependencies) => signOut(dependencies, session.id),
  ),
];
