import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { JOB_NAME_BY_CHANNEL } from '../../src/modules/notifications/notificationRules.js';
import { createEnquiryFixture, postMessage } from './enquiries.js';
import { runQueuedJobs } from './jobs.js';
import { clock, database, mailer, smsGateway } from './testServer.js';
import { createTestOperator, createTestUser } from './users.js';

/** 9:00 in India on the business day after the reply due date of an enquiry sent at TEST_START_TIME. */
export const REMINDER_TIME = '2027-01-13T03:30:00Z';

export async function registerDevice(user, token: string = randomUUID()) {
  await user.api.post('/devices').send({ token, platform: 'android' }).expect(204);
}

export async function listPushes(user) {
  const response = await user.api.get('/pushes').expect(200);
  return response.body.items;
}

export async function listQueuedNotifications() {
  const { rows } = await sql`
    select payload from graphile_worker._private_jobs join graphile_worker.jobs using (id)
    where task_identifier = any(${Object.values(JOB_NAME_BY_CHANNEL)})
  `.execute(database);
  return rows;
}

/** Sends an enquiry between two users who each have a device. Its notifications are still queued. */
export async function createQueuedFixture({ userOverrides = {}, ...options } = {}) {
  const seeker = await createTestUser(userOverrides);
  const operator = await createTestOperator(userOverrides);
  await Promise.all([registerDevice(seeker), registerDevice(operator)]);
  return createEnquiryFixture({ seeker, operator, ...options });
}

/** Like `createQueuedFixture`, once those notifications are delivered and their e-mail window has passed. */
export async function createDeliveredFixture(options = {}) {
  const fixture = await createQueuedFixture(options);
  await runQueuedJobs();
  await database.deleteFrom('pushes').execute();
  mailer.resetState();
  smsGateway.resetState();
  clock.advanceTime({ minutes: 10 });
  return fixture;
}

/** The operator has replied, and `push` is pending on the seeker's device, whose token is `deviceToken`. */
export async function createPushFixture() {
  const fixture = await createDeliveredFixture();
  const deviceToken = randomUUID();
  await registerDevice(fixture.seeker, deviceToken);
  await postMessage(fixture.operator, fixture.enquiry.id).expect(201);
  await runQueuedJobs();
  const [push] = await listPushes(fixture.seeker);
  return { ...fixture, deviceToken, push };
}
