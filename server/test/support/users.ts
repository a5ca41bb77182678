import supertest from 'supertest';

import { createSessionToken } from '../../src/modules/auth/session.service.js';
import { insertIdentity } from '../../src/modules/users/identity.repository.js';
import { insertUser } from '../../src/modules/users/user.repository.js';
import { baseUrl, clock, database, dependencies } from './testServer.js';

let userCount = 0;

export function createApiClient(token) {
  return supertest.agent(baseUrl).auth(token, { type: 'bearer' });
}

/** Creates a signed-in user. `email` and `phone` are its sign-in identities; null omits one. */
export async function createTestUser(overrides = {}) {
  userCount += 1;
  const { email, ...profile } = {
    name: 'Meera Nair',
    email: `user${userCount}@example.com`,
    phone: `+91${9_000_000_000 + userCount}`,
    ...overrides,
  };
  const createdAt = clock.getNow();
  const id = await insertUser(database, { ...profile, createdAt });
  for (const identifier of [email, profile.phone].filter(Boolean)) {
    await insertIdentity(database, { userId: id, identifier, createdAt });
  }
  const token = await createSessionToken(dependencies, id);
  return { ...profile, id, email, token, api: createApiClient(token) };
}

export function createTestOperator(overrides = {}) {
  return createTestUser({ name: 'Arjun Rao', role: 'operator', ...overrides });
}
