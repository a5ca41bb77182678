import { expect, it } from 'vitest';

import { postMessage } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import { createDeliveredFixture, createPushFixture } from '../support/notifications.js';
import { connectSocket } from '../support/sockets.js';
import { dependencies, startSecondInstance } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

it.each([undefined, 42, 'unknown-token'])('refuses a handshake with the token %s', async (token) => {
  await expect(connectSocket({ token })).rejects.toThrow('unauthenticated');
});

it.each(['enquiry:changed', 'push:pending'])(
  'delivers %s to a socket on another instance',
  async (eventName) => {
    const { enquiry, seeker, operator } = await createDeliveredFixture();
    const { events } = await connectSocket(seeker, await startSecondInstance());

    await postMessage(operator, enquiry.id).expect(201);
    await runQueuedJobs();

    await expect.poll(() => events.map(({ name }) => name)).toContain(eventName);
  },
);

it('sends no event about an enquiry to another user', async () => {
  const otherUser = await createTestUser();
  const { socket, events } = await connectSocket(otherUser);

  await createPushFixture();
  // Packets arrive in order, so any event would precede the disconnection.
  dependencies.realtime.disconnectUser(otherUser.id);
  await expect.poll(() => socket.connected).toBe(false);

  expect(events).toEqual([]);
});

it('disconnects a socket on another instance on sign-out', async () => {
  const user = await createTestUser();
  const { socket } = await connectSocket(user, await startSecondInstance());

  await user.api.post('/auth/sign-out').expect(204);

  await expect.poll(() => socket.connected).toBe(false);
});

it('sends an event without recipients to no socket', async () => {
  const user = await createTestUser();
  const { socket, events } = await connectSocket(user);

  dependencies.realtime.emitToUsers([], 'push:pending', {});
  dependencies.realtime.disconnectUser(user.id);
  await expect.poll(() => socket.connected).toBe(false);

  expect(events).toEqual([]);
});
