import { expect } from 'vitest';

import { FakeAuthenticator } from './FakeAuthenticator.js';
import { guest } from './testServer.js';

export async function requestCreationOptions(user) {
  const response = await user.api.post('/me/passkeys/options').expect(200);
  return response.body;
}

export async function postRegistration(user, authenticator = new FakeAuthenticator()) {
  const registration = authenticator.createCredential(await requestCreationOptions(user));
  return user.api.post('/me/passkeys').send(registration);
}

/** Returns the authenticator that holds the new passkey. */
export async function registerPasskey(user) {
  const authenticator = new FakeAuthenticator();
  const response = await postRegistration(user, authenticator);
  expect(response.status).toBe(204);
  return authenticator;
}

export async function listPasskeys(user) {
  const response = await user.api.get('/me/passkeys').expect(200);
  return response.body.items;
}

export async function createAssertion(authenticator, optionOverrides = {}) {
  const response = await guest.post('/auth/passkey/options').expect(200);
  return authenticator.getCredential({ ...response.body, ...optionOverrides });
}

export function postAssertion(assertion) {
  return guest.post('/auth/passkey/verify').send(assertion);
}
