import { describe, expect, it } from 'vitest';

import { getWrongCode, readLatestCode, requestSignInCode, signInWithCode } from '../support/codes.js';
import { dumpAllRows } from '../support/databaseDump.js';
import { runQueuedJobs } from '../support/jobs.js';
import { clock, mailer, smsGateway } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

async function requestIdentityCode(user, identifier) {
  await user.api.post('/me/identities/code').send({ identifier }).expect(204);
  return readLatestCode(identifier);
}

async function addIdentity(user, identifier) {
  const code = await requestIdentityCode(user, identifier);
  return user.api.post('/me/identities').send({ identifier, code });
}

async function getIdentityPath(user, identifier) {
  const response = await user.api.get('/me').expect(200);
  const { id } = response.body.identities.find((identity) => identity.identifier === identifier);
  return `/me/identities/${id}`;
}

async function replaceEmail(oldEmail, newEmail) {
  const user = await createTestUser({ email: oldEmail, phone: null });
  await addIdentity(user, newEmail);
  await user.api.delete(await getIdentityPath(user, oldEmail)).expect(200);
}

function listNoticeRecipients() {
  const messages = [...mailer.sentEmails, ...smsGateway.sentMessages];
  return messages
    .filter(({ text }) => text.includes('was added to your Deskari account'))
    .map(({ to }) => to);
}

describe('POST /me/identities', () => {
  it.each(['work@example.com', '+919876543210'])('lets %s sign in to the account', async (identifier) => {
    const user = await createTestUser();

    await addIdentity(user, identifier);

    const session = await signInWithCode(identifier);
    expect(session.user.id).toBe(user.id);
  });

  it("makes the newest address the account's e-mail", async () => {
    const user = await createTestUser();
    clock.advanceTime({ minutes: 1 });

    const response = await addIdentity(user, 'work@example.com');

    expect(response.body.email).toBe('work@example.com');
  });

  it('sends a notice to the existing identities only', async () => {
    const user = await createTestUser({ email: 'meera@example.com', phone: '+919876543210' });

    await addIdentity(user, 'work@example.com');
    await runQueuedJobs();

    expect(listNoticeRecipients()).toEqual(['meera@example.com', '+919876543210']);
  });

  it('retries a notice after a gateway outage', async () => {
    await addIdentity(await createTestUser({ email: 'meera@example.com', phone: null }), '+919876543210');
    mailer.isAvailable = false;
    await runQueuedJobs();
    mailer.isAvailable = true;

    await runQueuedJobs();

    expect(listNoticeRecipients()).toEqual(['meera@example.com']);
  });

  it('keeps one copy of an identity that the account already holds', async () => {
    const user = await createTestUser({ email: 'meera@example.com', phone: null });

    const response = await addIdentity(user, 'meera@example.com');

    expect(response.body.identities).toMatchObject([{ identifier: 'meera@example.com' }]);
  });

  it("refuses another account's identity after its code is verified", async () => {
    const { email } = await createTestUser();

    const response = await addIdentity(await createTestUser(), email);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'identity_taken' } } });
  });

  it("does not reveal another account's identity without its code", async () => {
    const { email: identifier } = await createTestUser();
    const user = await createTestUser();
    const code = getWrongCode(await requestIdentityCode(user, identifier));

    const response = await user.api.post('/me/identities').send({ identifier, code });

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('rejects a sign-in code', async () => {
    const user = await createTestUser();
    const code = await requestSignInCode('work@example.com');

    const response = await user.api.post('/me/identities').send({ identifier: 'work@example.com', code });

    expect(response.body.error.code).toBe('invalid_code');
  });
});

describe('DELETE /me/identities/:id', () => {
  it('stops the identity from signing in to the account', async () => {
    const user = await createTestUser();

    await user.api.delete(await getIdentityPath(user, user.phone)).expect(200);

    const session = await signInWithCode(user.phone);
    expect(session.user.id).not.toBe(user.id);
  });

  it('still sends a queued notice to the removed identity', async () => {
    await replaceEmail('meera@example.com', 'work@example.com');

    await runQueuedJobs();

    expect(listNoticeRecipients()).toEqual(['meera@example.com']);
  });

  it('keeps no copy of the removed identity once its notice is sent', async () => {
    await replaceEmail('meera@example.com', 'work@example.com');

    await runQueuedJobs();

    expect((await dumpAllRows()).join()).not.toContain('meera@example.com');
  });

  it('refuses the last identity', async () => {
    const user = await createTestUser({ phone: null });

    const response = await user.api.delete(await getIdentityPath(user, user.email));

    expect(response.body.error.code).toBe('last_identity');
  });

  it('keeps one of two identities that are removed concurrently', async () => {
    const user = await createTestUser();
    const paths = [await getIdentityPath(user, user.email), await getIdentityPath(user, user.phone)];

    const responses = await Promise.all(paths.map((path) => user.api.delete(path)));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
  });

  it("returns 404 for another user's identity", async () => {
    const [owner, otherUser] = [await createTestUser(), await createTestUser()];

    const response = await otherUser.api.delete(await getIdentityPath(owner, owner.email));

    expect(response.status).toBe(404);
  });
});
