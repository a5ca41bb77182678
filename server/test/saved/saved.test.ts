import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestSpaces, fetchAllPages } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, database, guest } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

async function createSavedFixture(names = ['Banyan Works']) {
  const user = await createTestUser();
  const spaces = await createTestSpaces(names.map((name) => ({ name })));
  for (const space of spaces) {
    await user.api.post('/saved').send({ spaceId: space.id }).expect(204);
    clock.advanceTime({ seconds: 1 });
  }
  return { user, spaces };
}

async function listSavedSpaces(user, query = {}) {
  const response = await user.api.get('/saved').query(query).expect(200);
  return response.body.items;
}

describe('saved spaces', () => {
  it('require sign-in', async () => {
    const response = await guest.get('/saved');

    expect(response.status).toBe(401);
  });

  it('are paged, most recently saved first', async () => {
    const { user } = await createSavedFixture(['First', 'Second', 'Third']);

    const pages = await fetchAllPages(user.api, '/saved', { limit: 2 });

    expect(pages.map((page) => page.items.map((space) => space.name))).toEqual([
      ['Third', 'Second'],
      ['First'],
    ]);
  });

  it.each([
    ['0000-01-01T00:00:00Z', 200],
    ['9999-12-31T23:59:59-23:59', 200],
    ['yesterday', 400],
  ])('with the cursor time %s give status %i', async (savedAt, expectedStatus) => {
    const user = await createTestUser();
    const cursor = Buffer.from(JSON.stringify([savedAt, randomUUID()])).toString('base64url');

    const response = await user.api.get('/saved').query({ cursor });

    expect(response.status).toBe(expectedStatus);
  });

  it('keep the first entry when a space is saved again', async () => {
    const { user, spaces } = await createSavedFixture();

    await user.api.post('/saved').send({ spaceId: spaces[0].id }).expect(204);

    expect(await listSavedSpaces(user)).toMatchObject([{ savedAt: '2027-01-11T04:30:00.000Z' }]);
  });

  it.each([
    [{ teamSize: 6 }, { teamTotalInr: 51_000 }],
    [{ plan: 'day' }, null],
  ])('for %j have the matched option %j', async (query, matchedOption) => {
    const { user } = await createSavedFixture();

    expect(await listSavedSpaces(user, query)).toMatchObject([{ matchedOption }]);
  });

  it.each([
    ['paused', [{ status: 'paused' }]],
    ['draft', []],
  ])('list a space that became %s as %j', async (status, expectedItems) => {
    const { user } = await createSavedFixture();

    await database.updateTable('spaces').set({ status }).execute();

    expect(await listSavedSpaces(user)).toMatchObject(expectedItems);
  });

  it('exclude a removed space, even after a repeated removal', async () => {
    const { user, spaces } = await createSavedFixture(['Removed', 'Retained']);

    await user.api.delete(`/saved/${spaces[0].id}`).expect(204);
    await user.api.delete(`/saved/${spaces[0].id}`).expect(204);

    expect(await listSavedSpaces(user)).toMatchObject([{ name: 'Retained' }]);
  });

  it("are unaffected by another user's removal", async () => {
    const { user, spaces } = await createSavedFixture();
    const { user: otherUser } = await createSavedFixture(['Other']);

    await otherUser.api.delete(`/saved/${spaces[0].id}`).expect(204);

    expect(await listSavedSpaces(user)).toMatchObject([{ name: 'Banyan Works' }]);
  });

  it('are listed by id for their own user', async () => {
    const { user, spaces } = await createSavedFixture(['First', 'Second']);
    await createSavedFixture(['Other']);

    const response = await user.api.get('/saved/ids').expect(200);

    expect(response.body).toEqual({ spaceIds: [spaces[1].id, spaces[0].id] });
  });

  it.each([
    ['an unknown', () => ({ id: randomUUID() })],
    ['a draft', () => createTestSpace({ status: 'draft' })],
  ])('reject %s space', async (_description, createSpace) => {
    const user = await createTestUser();
    const space = await createSpace();

    const response = await user.api.post('/saved').send({ spaceId: space.id });

    expect(response.status).toBe(404);
  });
});
