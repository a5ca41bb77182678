import { describe, expect, it } from 'vitest';

import { FakeAuthenticator } from '../support/FakeAuthenticator.js';
import { runQueuedJobs } from '../support/jobs.js';
import {
  listPasskeys,
  postRegistration,
  registerPasskey,
  requestCreationOptions,
} from '../support/passkeys.js';
import { mailer, smsGateway } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

describe('POST /me/passkeys/options', () => {
  it("asks for a discoverable credential for the server's host", async () => {
    const options = await requestCreationOptions(await createTestUser());

    expect(options).toMatchObject({
      rp: { id: 'deskari.test' },
      authenticatorSelection: { residentKey: 'required' },
    });
  });

  it("excludes the user's existing credentials", async () => {
    const user = await createTestUser();
    const { credentialId } = await registerPasskey(user);

    const options = await requestCreationOptions(user);

    expect(options.excludeCredentials).toEqual([
      { id: credentialId.toString('base64url'), type: 'public-key' },
    ]);
  });
});

describe('POST /me/passkeys', () => {
  it('adds the passkey to the list', async () => {
    const user = await createTestUser();

    await registerPasskey(user);

    expect(await listPasskeys(user)).toEqual([
      {
        id: expect.any(String),
        providerName: 'Apple Passwords',
        createdAt: '2027-01-11T04:30:00.000Z',
        lastUsedAt: null,
      },
    ]);
  });

  it('sends a notice to each identity', async () => {
    await registerPasskey(await createTestUser({ email: 'meera@example.com', phone: '+919876543210' }));

    await runQueuedJobs();

    const text = expect.stringContaining('A passkey was added to your Deskari account');
    expect([...mailer.sentEmails, ...smsGateway.sentMessages]).toMatchObject([
      { to: 'meera@example.com', text },
      { to: '+919876543210', text },
    ]);
  });

  it('rejects a consumed challenge', async () => {
    const user = await createTestUser();
    const options = await requestCreationOptions(user);
    await user.api.post('/me/passkeys').send(new FakeAuthenticator().createCredential(options)).expect(204);

    const response = await user.api
      .post('/me/passkeys')
      .send(new FakeAuthenticator().createCredential(options));

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it("rejects another user's challenge", async () => {
    const user = await createTestUser();
    const options = await requestCreationOptions(await createTestUser());

    const response = await user.api
      .post('/me/passkeys')
      .send(new FakeAuthenticator().createCredential(options));

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it('rejects a credential that another user registered', async () => {
    const authenticator = await registerPasskey(await createTestUser());

    const response = await postRegistration(await createTestUser(), authenticator);

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it.each(['clientDataJSON', 'attestationObject'])('rejects a malformed %s', async (fieldName) => {
    const user = await createTestUser();
    const registration = new FakeAuthenticator().createCredential(await requestCreationOptions(user));
    registration.response[fieldName] = 'AAAA';

    const response = await user.api.post('/me/passkeys').send(registration);

    expect(response.body.error.code).toBe('invalid_passkey');
  });

  it('refuses an eleventh passkey in a day', async () => {
    const user = await createTestUser();
    await Promise.all(Array.from({ length: 10 }, () => registerPasskey(user)));

    const response = await postRegistration(user);

    expect(response.body.error.code).toBe('passkey_limit_reached');
  });
});

describe('DELETE /me/passkeys/:id', () => {
  it('removes the passkey from the list', async () => {
    const user = await createTestUser();
    await registerPasskey(user);
    const [passkey] = await listPasskeys(user);

    await user.api.delete(`/me/passkeys/${passkey.id}`).expect(204);

    expect(await listPasskeys(user)).toEqual([]);
  });

  it("returns 404 for another user's passkey", async () => {
    const [owner, otherUser] = [await createTestUser(), await createTestUser()];
    await registerPasskey(owner);
    const [passkey] = await listPasskeys(owner);

    const response = await otherUser.api.delete(`/me/passkeys/${passkey.id}`);

    expect(response.status).toBe(404);
  });
});
