import { idParamsSchema } from '../../http/common.schemas.js';
import { defineRoute, type Route } from '../../http/route.js';
import { codeRequestSchema, codeVerificationSchema } from '../auth/auth.schemas.js';
import { SEND_CODE_ERRORS, sendCode, VERIFY_CODE_ERRORS } from '../auth/code.service.js';
import { deleteAccount } from './deletion.service.js';
import { addIdentity, removeIdentity } from './identity.service.js';
import { profileChangesSchema, userSchema } from './user.schemas.js';
import { getUser, updateProfile } from './user.service.js';

export const userRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getCurrentUser',
      summary: 'Read the signed-in user',
      access: 'user',
      response: userSchema,
    },
    ({ session }, { database }) => getUser(database, session.userId),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      operationId: 'updateProfile',
      summary: 'Change the given profile fields; null clears one',
      access: 'user',
      body: profileChangesSchema,
      response: userSchema,
    },
    ({ session, body }, { database }) => updateProfile(database, session.userId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me',
      operationId: 'deleteAccount',
      summary: 'Delete the account, anonymise its enquiries and reviews, and pause its spaces',
      access: 'user',
    },
    ({ session }, dependencies) => deleteAccount(dependencies, session.userId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/identities/code',
      operationId: 'requestIdentityCode',
      summary: 'Send a one-time code to an e-mail address or mobile number to add',
      access: 'user',
      body: codeRequestSchema,
      errors: SEND_CODE_ERRORS,
    },
    ({ body, request }, dependencies) =>
      sendCode(dependencies, { identifier: body.identifier, purpose: 'add_identity' }, request.ip),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/me/identities',
      operationId: 'addIdentity',
      summary: 'Add a sign-in identity and send a notice to the existing ones',
      access: 'user',
      body: codeVerificationSchema,
      response: userSchema,
      errors: [...VERIFY_CODE_ERRORS, 'identity_taken'],
    },
    ({ session, body }, dependencies) => addIdentity(dependencies, session.userId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/me/identities/:id',
      operationId: 'removeIdentity',
      summary: 'Remove a sign-in identity other than the last',
      access: 'user',
      params: idParamsSchema,
      response: userSchema,
      errors: ['not_found', 'last_identity'],
    },
    ({ session, params }, { database }) => removeIdentity(database, session.userId, params.id),
  ),
];
