import { expect, it } from 'vitest';

import { createSessionToken } from '../../src/modules/auth/session.service.js';
import { postMessage } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import {
  createDeliveredFixture,
  createPushFixture,
  listPushes,
  registerDevice,
} from '../support/notifications.js';
import { database, dependencies, guest } from '../support/testServer.js';
import { createApiClient, createTestUser } from '../support/users.js';

async function createSecondSession(user) {
  return { api: createApiClient(await createSessionToken(dependencies, user.id)) };
}

function listDevices() {
  return database.selectFrom('devices').select('id').execute();
}

it('keeps pending pushes when a device registers again', async () => {
  const { seeker, deviceToken } = await createPushFixture();

  await registerDevice(seeker, deviceToken);

  expect(await listPushes(seeker)).toHaveLength(1);
});

it('keeps pending pushes when a token moves to another session of the account', async () => {
  const { seeker, deviceToken } = await createPushFixture();
  const secondSession = await createSecondSession(seeker);

  await registerDevice(secondSession, deviceToken);

  expect(await listPushes(secondSession)).toHaveLength(1);
});

it('deletes pending pushes when a token moves to another account', async () => {
  const { deviceToken } = await createPushFixture();

  await registerDevice(await createTestUser(), deviceToken);

  expect(await database.selectFrom('pushes').select('id').execute()).toEqual([]);
});

it('keeps a push pending on one device after another has acknowledged its own', async () => {
  const { enquiry, seeker, operator } = await createDeliveredFixture();
  const secondSession = await createSecondSession(seeker);
  await registerDevice(secondSession);
  await postMessage(operator, enquiry.id).expect(201);
  await runQueuedJobs();
  const [push] = await listPushes(seeker);

  await seeker.api.delete(`/pushes/${push.id}`).expect(204);

  expect(await listPushes(secondSession)).toHaveLength(1);
});

it('keeps one device for concurrent registrations of a session', async () => {
  const user = await createTestUser();

  await Promise.all(Array.from({ length: 10 }, () => registerDevice(user)));

  expect(await listDevices()).toHaveLength(1);
});

it.each([
  ['sign-out', (user) => user.api.post('/auth/sign-out')],
  ['account deletion', (user) => user.api.delete('/me')],
])('deletes the device on %s', async (_action, sendRequest) => {
  const user = await createTestUser();
  await registerDevice(user);

  await sendRequest(user).expect(204);

  expect(await listDevices()).toEqual([]);
});

it.each([
  ['token', { token: ' ', platform: 'ios' }],
  ['token', { token: 'x'.repeat(256), platform: 'ios' }],
  ['platform', { token: 'token', platform: 'symbian' }],
])('rejects an invalid %s', async (fieldName, body) => {
  const user = await createTestUser();

  const response = await user.api.post('/devices').send(body).expect(400);

  expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
});

it('responds 401 to a guest', async () => {
  const response = await guest.post('/devices').send({ token: 'token', platform: 'ios' });

  expect(response.status).toBe(401);
});
