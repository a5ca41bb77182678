import { describe, expect, it } from 'vitest';

import { submitSignInCode } from '../support/codes.js';
import { dumpAllRows } from '../support/databaseDump.js';
import { FakeAuthenticator } from '../support/FakeAuthenticator.js';
import { runAllJobs } from '../support/jobs.js';
import { createAssertion, listPasskeys, postAssertion, registerPasskey } from '../support/passkeys.js';
import { clock, database, guest } from '../support/testServer.js';
import { createApiClient, createTestUser } from '../support/users.js';

async function createPasskeyFixture() {
  const user = await createTestUser({ email: 'meera@example.com' });
  const authenticator = await registerPasskey(user);
  return { user, authenticator, assertion: await createAssertion(authenticator) };
}

describe('POST /auth/passkey/verify', () => {
  it.each(['https://deskari.test', 'android:apk-key-hash:q6urq6urq6urq6urq6urq6urq6urq6urq6urq6urq6s'])(
    "returns a token of the passkey's owner for the origin %s",
    async (origin) => {
      const { authenticator } = await createPasskeyFixture();
      authenticator.origin = origin;

      const response = await postAssertion(await createAssertion(authenticator)).expect(200);

      const { body: user } = await createApiClient(response.body.token).get('/me');
      expect(user.email).toBe('meera@example.com');
    },
  );

  it('records the time of use', async () => {
    const { user, assertion } = await createPasskeyFixture();
    clock.advanceTime({ minutes: 1 });

    await postAssertion(assertion).expect(200);

    expect(await listPasskeys(user)).toMatchObject([{ lastUsedAt: '2027-01-11T04:31:00.000Z' }]);
  });

  it('works after the daily limit of wrong codes', async () => {
    const { user, assertion } = await createPasskeyFixture();
    await Promise.all(Array.from({ length: 31 }, () => submitSignInCode(user.email, '000000')));

    const response = await postAssertion(assertion);

    expect(response.status).toBe(200);
  });

  it.each([
    ['another origin', { origin: 'https://other.test' }],
    ['an unverified user', { isUserVerified: false }],
    ['another private key', { keyPair: new FakeAuthenticator().keyPair }],
    ['an unregistered credential', { credentialId: Buffer.from('unregistered') }],
  ])('rejects %s', async (_case, authenticatorOverrides) => {
    const { authenticator } = await createPasskeyFixture();
    Object.assign(authenticator, authenticatorOverrides);

    const response = await postAssertion(await createAssertion(authenticator));

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it.each([
    ['another relying party', { rpId: 'other.test' }],
    [
      'an unsigned challenge',
      { challenge: Buffer.from(`9999999999999.nonce.${'A'.repeat(43)}`).toString('base64url') },
    ],
  ])('rejects %s', async (_case, optionOverrides) => {
    const { authenticator } = await createPasskeyFixture();

    const response = await postAssertion(await createAssertion(authenticator, optionOverrides));

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it('rejects a signature count that did not increase', async () => {
    const { authenticator } = await createPasskeyFixture();
    authenticator.signatureCount = 7;
    await postAssertion(await createAssertion(authenticator)).expect(200);

    const response = await postAssertion(await createAssertion(authenticator));

    expect(response.body.error.code).toBe('invalid_passkey');
  });
});

describe('a sign-in challenge', () => {
  it('is issued without storing anything', async () => {
    const expectedRows = await dumpAllRows();

    await guest.post('/auth/passkey/options').expect(200);

    expect(await dumpAllRows()).toEqual(expectedRows);
  });

  it.each([
    [299, 200],
    [300, 400],
  ])('after %i seconds gets status %i', async (seconds, expectedStatus) => {
    const { assertion } = await createPasskeyFixture();
    clock.advanceTime({ seconds });

    const response = await postAssertion(assertion);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([0, 4, 11])('cannot be replayed after %i minutes', async (minutes) => {
    const { assertion } = await createPasskeyFixture();
    await postAssertion(assertion).expect(200);
    clock.advanceTime({ minutes });
    await runAllJobs();

    const response = await postAssertion(assertion);

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it('is accepted once when it is submitted concurrently', async () => {
    const { assertion } = await createPasskeyFixture();

    const responses = await Promise.all(Array.from({ length: 3 }, () => postAssertion(assertion)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400, 400]);
  });

  it('is deleted once it can no longer be replayed', async () => {
    const { assertion } = await createPasskeyFixture();
    await postAssertion(assertion).expect(200);
    clock.advanceTime({ minutes: 11 });

    await runAllJobs();

    expect(await database.selectFrom('consumedPasskeyChallenges').selectAll().execute()).toEqual([]);
  });
});
