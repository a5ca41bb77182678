import { describe, expect, it } from 'vitest';

import { postMessage, postRead } from '../support/enquiries.js';
import { runAllJobs, runQueuedJobs } from '../support/jobs.js';
import {
  createDeliveredFixture,
  createPushFixture,
  listPushes,
  registerDevice,
  REMINDER_TIME,
} from '../support/notifications.js';
import { clock, database } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

describe('GET /pushes', () => {
  it('returns the text of a reply', async () => {
    const { enquiry, seeker } = await createPushFixture();

    expect(await listPushes(seeker)).toEqual([
      {
        id: expect.any(String),
        enquiryId: enquiry.id,
        title: 'Banyan Works replied',
        body: 'Available from 1 February.',
      },
    ]);
  });

  it('pages from the oldest push', async () => {
    const { enquiry, seeker, operator } = await createPushFixture();
    await postMessage(operator, enquiry.id, 'Second').expect(201);
    await runQueuedJobs();

    const firstPage = await seeker.api.get('/pushes').query({ limit: 1 });
    const secondPage = await seeker.api.get('/pushes').query({ cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ body: 'Second' }], nextCursor: null });
  });

  it('returns nothing to another user', async () => {
    const otherUser = await createTestUser();
    await registerDevice(otherUser);

    await createPushFixture();

    expect(await listPushes(otherUser)).toEqual([]);
  });

  it.each([
    { readSequence: 1, expectedCount: 1 },
    { readSequence: 2, expectedCount: 0 },
  ])(
    'returns $expectedCount for message 2 after a read up to $readSequence',
    async ({ readSequence, expectedCount }) => {
      const { enquiry, seeker } = await createPushFixture();

      await postRead(seeker, enquiry.id, readSequence).expect(204);

      expect(await listPushes(seeker)).toHaveLength(expectedCount);
    },
  );

  it.each([
    { hours: 167, expectedCount: 1 },
    { hours: 168, expectedCount: 0 },
  ])('returns $expectedCount after $hours hours', async ({ hours, expectedCount }) => {
    const { seeker } = await createPushFixture();

    clock.advanceTime({ hours });

    expect(await listPushes(seeker)).toHaveLength(expectedCount);
  });

  it.each([
    { action: 'reads', performAction: (user, id) => postRead(user, id, 1), expectedCount: 1 },
    { action: 'replies', performAction: (user, id) => postMessage(user, id), expectedCount: 0 },
  ])(
    'returns $expectedCount overdue reminder after the operator $action',
    async ({ performAction, expectedCount }) => {
      const { enquiry, operator } = await createDeliveredFixture();
      clock.setNow(REMINDER_TIME);
      await runAllJobs();

      await performAction(operator, enquiry.id);

      expect(await listPushes(operator)).toHaveLength(expectedCount);
    },
  );

  it('returns nothing to the previous operator of a reassigned space', async () => {
    const { enquiry, seeker, operator } = await createDeliveredFixture();
    await postMessage(seeker, enquiry.id).expect(201);
    await runQueuedJobs();

    const newOperator = await createTestOperator();
    await database.updateTable('spaces').set({ operatorId: newOperator.id }).execute();

    expect(await listPushes(operator)).toEqual([]);
  });
});

describe('DELETE /pushes/:id', () => {
  it('removes the push from the list', async () => {
    const { seeker, push } = await createPushFixture();

    await seeker.api.delete(`/pushes/${push.id}`).expect(204);

    expect(await listPushes(seeker)).toEqual([]);
  });

  it("responds 404 for another user's push", async () => {
    const { operator, push } = await createPushFixture();

    const response = await operator.api.delete(`/pushes/${push.id}`);

    expect(response.status).toBe(404);
  });
});

it('deletes a stored push after seven days', async () => {
  await createPushFixture();

  clock.advanceTime({ days: 7 });
  await runAllJobs();

  expect(await database.selectFrom('pushes').select('id').execute()).toEqual([]);
});
