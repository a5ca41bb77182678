import { describe, expect, it } from 'vitest';

import { insertIdentity } from '../../src/modules/users/identity.repository.js';
import { postClose, postEnquiry, postMessage } from '../support/enquiries.js';
import { runAllJobs, runQueuedJobs } from '../support/jobs.js';
import {
  createDeliveredFixture,
  createQueuedFixture,
  listPushes,
  registerDevice,
  REMINDER_TIME,
} from '../support/notifications.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, database, mailer, smsGateway } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

async function listChannels(user) {
  return [
    ...smsGateway.sentMessages.filter(({ to }) => to === user.phone).map(() => 'sms'),
    ...mailer.sentEmails.filter(({ to }) => to === user.email).map(() => 'email'),
    ...(await listPushes(user)).map(() => 'push'),
  ];
}

describe('a new enquiry', () => {
  it.each([
    { identities: 'both identities', userOverrides: {}, expectedChannels: ['sms', 'email', 'push'] },
    { identities: 'no e-mail address', userOverrides: { email: null }, expectedChannels: ['sms', 'push'] },
    { identities: 'no phone number', userOverrides: { phone: null }, expectedChannels: ['email', 'push'] },
  ])(
    'reaches an operator with $identities by $expectedChannels',
    async ({ userOverrides, expectedChannels }) => {
      const { operator } = await createQueuedFixture({ userOverrides });

      await runQueuedJobs();

      expect(await listChannels(operator)).toEqual(expectedChannels);
    },
  );

  it("goes to the operator's newest e-mail address", async () => {
    const { operator } = await createQueuedFixture();
    clock.advanceTime({ minutes: 1 });
    await insertIdentity(database, {
      userId: operator.id,
      identifier: 'new@example.com',
      createdAt: clock.getNow(),
    });

    await runQueuedJobs();

    expect(mailer.sentEmails).toMatchObject([{ to: 'new@example.com' }]);
  });

  it('does not notify the seeker', async () => {
    const { seeker } = await createQueuedFixture();

    await runQueuedJobs();

    expect(await listChannels(seeker)).toEqual([]);
  });

  it('sends no SMS to a profile phone number that is not a sign-in identity', async () => {
    await createQueuedFixture({ userOverrides: { phone: null } });
    await database.updateTable('users').set({ phone: '+919812345678' }).execute();

    await runQueuedJobs();

    expect(smsGateway.sentMessages).toEqual([]);
  });
});

describe.each([
  ['an operator message', 'seeker', ({ operator, enquiry }) => postMessage(operator, enquiry.id)],
  ['a seeker message', 'operator', ({ seeker, enquiry }) => postMessage(seeker, enquiry.id)],
  ['a close by the operator', 'seeker', ({ operator, enquiry }) => postClose(operator, enquiry.id, 'Full')],
  ['a close by the seeker', 'operator', ({ seeker, enquiry }) => postClose(seeker, enquiry.id, 'Too far')],
  ['an overdue reply', 'operator', () => clock.setNow(REMINDER_TIME)],
  ['expiry', 'seeker', () => clock.advanceTime({ days: 14 })],
])('%s', (_event, recipientRole, triggerEvent) => {
  async function deliverEvent(userOverrides = {}) {
    const fixture = await createDeliveredFixture({ userOverrides });
    await triggerEvent(fixture);
    await runAllJobs();
    return fixture;
  }

  it(`reaches the ${recipientRole} on both channels`, async () => {
    const fixture = await deliverEvent();

    expect(await listChannels(fixture[recipientRole])).toEqual(['email', 'push']);
  });

  it('sends SMS to a recipient without an e-mail address', async () => {
    const fixture = await deliverEvent({ email: null });

    expect(await listChannels(fixture[recipientRole])).toEqual(['sms', 'push']);
  });

  it('does not notify the other participant', async () => {
    const { seeker, operator } = await deliverEvent();

    expect(await listChannels(recipientRole === 'seeker' ? operator : seeker)).toEqual([]);
  });
});

it('notifies the operator of a reopen as one message', async () => {
  const { enquiry, seeker, operator } = await createDeliveredFixture();
  await postClose(operator, enquiry.id, 'Full').expect(200);

  await postMessage(seeker, enquiry.id).expect(201);
  await runQueuedJobs();

  expect(await listChannels(operator)).toEqual(['email', 'push']);
});

it('reminds the operator of an overdue reply only once', async () => {
  const { operator } = await createDeliveredFixture();
  clock.setNow(REMINDER_TIME);
  await runAllJobs();

  clock.advanceTime({ days: 1 });
  await runAllJobs();

  expect(await listChannels(operator)).toEqual(['email', 'push']);
});

describe('a retry with the same idempotency key', () => {
  it('notifies once for an enquiry', async () => {
    const [seeker, operator] = [await createTestUser(), await createTestOperator()];
    const space = await createTestSpace({ operatorId: operator.id });
    await registerDevice(operator);

    await postEnquiry(seeker, space).set('Idempotency-Key', 'key-1').expect(201);
    await postEnquiry(seeker, space).set('Idempotency-Key', 'key-1').expect(201);
    await runQueuedJobs();

    expect(await listChannels(operator)).toEqual(['sms', 'email', 'push']);
  });

  it('notifies once for a message', async () => {
    const { enquiry, seeker, operator } = await createDeliveredFixture();
    await postMessage(operator, enquiry.id).set('Idempotency-Key', 'key-1').expect(201);
    clock.advanceTime({ minutes: 10 });

    await postMessage(operator, enquiry.id).set('Idempotency-Key', 'key-1').expect(201);
    await runQueuedJobs();

    expect(await listChannels(seeker)).toEqual(['email', 'push']);
  });
});
