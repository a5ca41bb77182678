import { describe, expect, it } from 'vitest';

import { signInWithCode } from '../support/codes.js';
import { runAllJobs } from '../support/jobs.js';
import { connectSocket } from '../support/sockets.js';
import { clock, database, guest, startSecondInstance } from '../support/testServer.js';
import { createApiClient, createTestUser } from '../support/users.js';

describe('session token', () => {
  it('is required by a signed-in route', async () => {
    const response = await guest.get('/me').expect(401);

    expect(response.body.error.code).toBe('unauthenticated');
  });

  it.each([
    [89, 200],
    [90, 401],
  ])('after %i days gives status %i', async (days, expectedStatus) => {
    const user = await createTestUser();
    clock.advanceTime({ days });

    const response = await user.api.get('/me');

    expect(response.status).toBe(expectedStatus);
  });

  it('is not stored in plain text', async () => {
    const user = await createTestUser();

    const session = await database.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
    expect(JSON.stringify(session)).not.toContain(user.token);
  });

  it('is required by a socket', async () => {
    await expect(connectSocket({ token: 'unknown' })).rejects.toThrow('unauthenticated');
  });

  it('disconnects its socket on expiry', async () => {
    const { socket } = await connectSocket(await createTestUser());
    clock.advanceTime({ days: 90 });

    await runAllJobs();

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const user = await createTestUser();

    await user.api.post('/auth/sign-out').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  it("keeps the account's other tokens", async () => {
    const user = await createTestUser();
    const { token: otherToken } = await signInWithCode(user.email);

    await user.api.post('/auth/sign-out');

    expect((await createApiClient(otherToken).get('/me')).status).toBe(200);
  });

  it("disconnects the token's socket on another instance", async () => {
    const user = await createTestUser();
    const { socket } = await connectSocket(user, await startSecondInstance());

    await user.api.post('/auth/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
  });
});
