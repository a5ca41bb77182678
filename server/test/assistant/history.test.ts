import { expect, it } from 'vitest';

import { createCabin, postTurn } from '../support/assistant.js';
import { database } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

async function listTurns(user, query = {}) {
  const response = await user.api.get('/assistant/turns').query(query).expect(200);
  return response.body;
}

it('lists a turn as it was answered', async () => {
  await createCabin();
  const user = await createTestUser();

  const { body: turn } = await postTurn(user);

  expect(await listTurns(user)).toEqual({ items: [turn], nextCursor: null });
});

it('pages from the newest turn to the oldest', async () => {
  const user = await createTestUser();
  for (const text of ['first', 'second', 'third']) await postTurn(user, { text });

  const firstPage = await listTurns(user, { limit: 2 });
  const secondPage = await listTurns(user, { limit: 2, cursor: firstPage.nextCursor });

  const inputs = [firstPage, secondPage].map(({ items }) => items.map(({ input }) => input));
  expect(inputs).toEqual([['third', 'second'], ['first']]);
});

it('omits the turns of another user', async () => {
  await postTurn(await createTestUser());

  expect((await listTurns(await createTestUser())).items).toEqual([]);
});

it.each([
  ['paused', ['paused']],
  ['draft', []],
])('reflects that a shortlisted space is now %s', async (status, expectedStatuses) => {
  await createCabin();
  const user = await createTestUser();
  await postTurn(user);

  await database.updateTable('spaces').set({ status }).execute();

  const { items } = await listTurns(user);
  expect(items[0].results.map(({ space }) => space.status)).toEqual(expectedStatuses);
});

it('deletes the turns with the account', async () => {
  const user = await createTestUser();
  await postTurn(user).expect(200);

  await user.api.delete('/me').expect(204);

  expect(await database.selectFrom('assistantTurns').selectAll().execute()).toEqual([]);
});
