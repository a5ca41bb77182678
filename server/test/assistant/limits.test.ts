import { countBy } from 'es-toolkit';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { getRemainingTurnCount, postTurn } from '../support/assistant.js';
import { createModelFixture } from '../support/modelServer.js';
import { clock, llmClient, startSecondInstance } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

function postConcurrentTurns(user, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => postTurn(user)));
}

it('completes 30 of 40 concurrent requests across two instances', async () => {
  const user = await createTestUser();
  const secondApi = supertest.agent(await startSecondInstance()).auth(user.token, { type: 'bearer' });

  const responses = await Promise.all([
    postConcurrentTurns(user, 20),
    postConcurrentTurns({ api: secondApi }, 20),
  ]);

  expect(countBy(responses.flat(), ({ status }) => status)).toEqual({ 200: 30, 429: 10 });
});

it('sets Retry-After to midnight in India', async () => {
  const user = await createTestUser();
  await postConcurrentTurns(user, 30);
  clock.setNow('2027-01-11T23:59:00+05:30');

  const response = await postTurn(user).expect(429);

  expect(response.headers['retry-after']).toBe('60');
});

it('refuses the 31st turn before it calls the model', async () => {
  const user = await createTestUser();
  await postConcurrentTurns(user, 30);
  llmClient.isAvailable = false;

  const response = await postTurn(user);

  expect(response.body.error.code).toBe('assistant_turn_limit_reached');
});

it.each([
  ['2027-01-11T23:59:59+05:30', 29],
  ['2027-01-12T00:00:00+05:30', 30],
])('at %s leaves %i turns after one on 11 January', async (now, expectedCount) => {
  const user = await createTestUser();
  await postTurn(user);

  clock.setNow(now);

  expect(await getRemainingTurnCount(user)).toBe(expectedCount);
});

it('does not count the turns of another user', async () => {
  await postTurn(await createTestUser());

  expect(await getRemainingTurnCount(await createTestUser())).toBe(30);
});

it('does not count a failed turn', async () => {
  const user = await createTestUser();
  llmClient.isAvailable = false;

  await postTurn(user).expect(503);

  expect(await getRemainingTurnCount(user)).toBe(30);
});

it('does not count an unfinished turn', async () => {
  const modelResponses = [];
  const { user } = await createModelFixture({ criteria: (response) => modelResponses.push(response) });
  const pendingTurn = Promise.resolve(postTurn(user));
  await expect.poll(() => modelResponses.length).toBe(1);

  const remainingTurnCount = await getRemainingTurnCount(user);
  modelResponses[0].destroy();
  await pendingTurn;

  expect(remainingTurnCount).toBe(30);
});

it('refuses the 101st attempt', async () => {
  const user = await createTestUser();
  llmClient.isAvailable = false;
  await postConcurrentTurns(user, 100);

  const response = await postTurn(user).expect(429);

  expect(response.body.error.code).toBe('assistant_attempt_limit_reached');
});
