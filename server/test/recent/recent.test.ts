import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestSpaces } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { createTestUser } from '../support/users.js';

function buildView(space, minute, filterSnapshot = {}) {
  return { spaceId: space.id, viewedAt: new Date(Date.UTC(2027, 0, 10, 0, minute)), filterSnapshot };
}

async function putViews(user, views) {
  const response = await user.api.put('/recent').send({ views }).expect(200);
  return response.body.items;
}

async function listViews(user, query = {}) {
  const response = await user.api.get('/recent').query(query).expect(200);
  return response.body.items;
}

describe('recent views', () => {
  it('merge with the stored views, latest first', async () => {
    const user = await createTestUser();
    const spaces = await createTestSpaces([{ name: 'First' }, { name: 'Second' }, { name: 'Third' }]);
    await putViews(user, [buildView(spaces[1], 2)]);

    const views = await putViews(user, [buildView(spaces[0], 1), buildView(spaces[2], 3)]);

    expect(views.map((view) => view.name)).toEqual(['Third', 'Second', 'First']);
  });

  it.each([
    ['ascending requests', [[1], [2]]],
    ['descending requests', [[2], [1]]],
    ['one request', [[2, 1]]],
  ])("keep a space's latest view across %s", async (_description, minutesByRequest) => {
    const user = await createTestUser();
    const space = await createTestSpace();

    for (const minutes of minutesByRequest) {
      const views = minutes.map((minute) => buildView(space, minute, { teamSize: minute }));
      await putViews(user, views);
    }

    expect(await listViews(user)).toMatchObject([
      { viewedAt: '2027-01-10T00:02:00.000Z', filterSnapshot: { teamSize: 2 } },
    ]);
  });

  it('keep the last 20 of concurrent merges', async () => {
    const user = await createTestUser();
    const spaces = await createTestSpaces(Array(24).fill({}));

    await Promise.all(spaces.map((space, index) => putViews(user, [buildView(space, 59 - index)])));

    const views = await listViews(user);
    expect(views.map((view) => view.spaceId)).toEqual(spaces.slice(0, 20).map((space) => space.id));
  });

  it('ignore spaces that are not visible', async () => {
    const spaces = await createTestSpaces([{ status: 'draft' }, { status: 'paused' }]);
    const sentViews = [...spaces, { id: randomUUID() }].map((space) => buildView(space, 1));

    const views = await putViews(await createTestUser(), sentViews);

    expect(views).toMatchObject([{ status: 'paused' }]);
  });

  it.each([
    ['2031-01-01T00:00:00Z', '2027-01-11T04:30:00.000Z'],
    ['2027-01-10T10:00:00+05:30', '2027-01-10T04:30:00.000Z'],
    ['0000-01-01T00:00:00Z', '1970-01-01T00:00:00.000Z'],
  ])('store viewedAt %s as %s', async (viewedAt, expectedViewedAt) => {
    const space = await createTestSpace();

    const views = await putViews(await createTestUser(), [{ spaceId: space.id, viewedAt }]);

    expect(views).toMatchObject([{ viewedAt: expectedViewedAt }]);
  });

  it('return the filter snapshot unchanged', async () => {
    const filterSnapshot = {
      cityId: 'pune',
      plan: 'day',
      sort: 'price',
      localities: ['Baner'],
      budgetMaxInr: 900,
    };
    const view = buildView(await createTestSpace(), 1, filterSnapshot);

    const views = await putViews(await createTestUser(), [view]);

    expect(views[0].filterSnapshot).toEqual(filterSnapshot);
  });

  it('reject an invalid filter snapshot', async () => {
    const user = await createTestUser();
    const view = buildView(await createTestSpace(), 1, { teamSize: 0 });

    const response = await user.api.put('/recent').send({ views: [view] });

    expect(response.status).toBe(400);
  });

  it('are priced for the requested team size', async () => {
    const user = await createTestUser();
    await putViews(user, [buildView(await createTestSpace(), 1)]);

    expect(await listViews(user, { teamSize: 6 })).toMatchObject([
      { matchedOption: { teamTotalInr: 51_000 } },
    ]);
  });

  it('are private to their user', async () => {
    await putViews(await createTestUser(), [buildView(await createTestSpace(), 1)]);

    expect(await listViews(await createTestUser())).toEqual([]);
  });
});
