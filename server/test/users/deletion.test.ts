import { describe, expect, it } from 'vitest';

import { postTurn } from '../support/assistant.js';
import { requestSignInCode, signInWithCode } from '../support/codes.js';
import { dumpAllRows } from '../support/databaseDump.js';
import { createRepliedFixture, getEnquiry, postMessage } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import { registerDevice } from '../support/notifications.js';
import { registerPasskey } from '../support/passkeys.js';
import { connectSocket } from '../support/sockets.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, database, guest, mailer, smsGateway, startSecondInstance } from '../support/testServer.js';
import { createApiClient, createTestOperator, createTestUser } from '../support/users.js';

const PROFILE = {
  name: 'Zoya Contractor',
  email: 'zoya@example.com',
  phone: '+917012345678',
  company: 'Tamarind Labs',
};

async function listRowsContaining(values) {
  const rows = await dumpAllRows();
  return rows.filter((row) => values.some((value) => row.includes(value)));
}

/** A seeker who has used each feature, with notifications still queued. */
async function createActiveSeekerFixture() {
  const seeker = await createTestUser(PROFILE);
  await Promise.all([registerDevice(seeker), registerPasskey(seeker), requestSignInCode(seeker.email)]);
  const { enquiry, operator, space } = await createRepliedFixture({
    seeker,
    contactName: seeker.name,
    contactPhone: seeker.phone,
    message: `This is ${seeker.name} of ${PROFILE.company}.`,
  });
  const view = { spaceId: space.id, viewedAt: clock.getNow(), filterSnapshot: {} };
  await postMessage(seeker, enquiry.id, `Call ${seeker.phone} or write to ${seeker.email}.`).expect(201);
  await seeker.api.post('/saved').send({ spaceId: space.id }).expect(204);
  await seeker.api
    .put('/recent')
    .send({ views: [view] })
    .expect(200);
  await seeker.api.post(`/spaces/${space.id}/reviews`).send({ rating: 4, text: 'Quiet desks.' }).expect(201);
  await postTurn(seeker, { text: `A cabin for ${PROFILE.company}` }).expect(200);
  return { seeker, enquiry, operator, space };
}

describe('DELETE /me by a seeker', () => {
  it("leaves the user's details in no table of any schema", async () => {
    const { seeker } = await createActiveSeekerFixture();
    const personalValues = [seeker.id, 'Zoya', 'zoya@example.com', '7012345678', 'Tamarind'];
    expect(await listRowsContaining(personalValues)).not.toEqual([]);

    await seeker.api.delete('/me').expect(204);

    expect(await listRowsContaining(personalValues)).toEqual([]);
  });

  it('revokes the tokens of other phones', async () => {
    const seeker = await createTestUser();
    const { token } = await signInWithCode(seeker.email);

    await seeker.api.delete('/me').expect(204);

    const response = await createApiClient(token).get('/me');
    expect(response.status).toBe(401);
  });

  it('disconnects a socket on another instance', async () => {
    const seeker = await createTestUser();
    const { socket } = await connectSocket(seeker, await startSecondInstance());

    await seeker.api.delete('/me').expect(204);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("drops the user's queued notifications", async () => {
    const { seeker, operator } = await createActiveSeekerFixture();
    for (const gateway of [mailer, smsGateway]) gateway.resetState();

    await seeker.api.delete('/me').expect(204);
    await runQueuedJobs();

    const recipients = [...mailer.sentEmails, ...smsGateway.sentMessages].map(({ to }) => to);
    expect(new Set(recipients)).toEqual(new Set([operator.email]));
  });

  it('leaves the operator a closed, anonymous enquiry', async () => {
    const { seeker, operator, enquiry } = await createRepliedFixture();

    await seeker.api.delete('/me').expect(204);

    expect(await getEnquiry(operator, enquiry.id)).toMatchObject({
      status: 'closed',
      contactName: 'Deleted user',
      contactPhone: null,
    });
  });

  it("notifies the operator's open app", async () => {
    const { seeker, operator, enquiry } = await createRepliedFixture();
    const { events } = await connectSocket(operator);

    await seeker.api.delete('/me').expect(204);

    await expect
      .poll(() => events)
      .toContainEqual({ name: 'enquiry:changed', payload: { enquiryId: enquiry.id } });
  });

  it('keeps a review without its author', async () => {
    const { seeker, space } = await createActiveSeekerFixture();

    await seeker.api.delete('/me').expect(204);

    const response = await guest.get(`/spaces/${space.id}/reviews`);
    expect(response.body.items).toMatchObject([{ authorName: null, rating: 4, text: 'Quiet desks.' }]);
  });

  it('gives the next sign-in an account without saved spaces', async () => {
    const { seeker } = await createActiveSeekerFixture();

    await seeker.api.delete('/me').expect(204);

    const { token } = await signInWithCode(seeker.email);
    const response = await createApiClient(token).get('/saved');
    expect(response.body.items).toEqual([]);
  });
});

describe('DELETE /me by an operator', () => {
  it.each([
    ['live', 'paused'],
    ['draft', 'draft'],
  ])('leaves a %s space %s without an operator', async (status, expectedStatus) => {
    const operator = await createTestOperator();
    await createTestSpace({ operatorId: operator.id, status });

    await operator.api.delete('/me').expect(204);

    const spaces = await database.selectFrom('spaces').select(['status', 'operatorId']).execute();
    expect(spaces).toEqual([{ status: expectedStatus, operatorId: null }]);
  });

  it("keeps another operator's space live", async () => {
    const space = await createTestSpace();
    const operator = await createTestOperator();

    await operator.api.delete('/me').expect(204);

    const response = await guest.get(`/spaces/${space.id}`);
    expect(response.body.status).toBe('live');
  });

  it("leaves the user's details in no table of any schema", async () => {
    const { operator } = await createRepliedFixture({ operator: await createTestOperator(PROFILE) });

    await operator.api.delete('/me').expect(204);

    expect(await listRowsContaining([operator.id, ...Object.values(PROFILE)])).toEqual([]);
  });
});
