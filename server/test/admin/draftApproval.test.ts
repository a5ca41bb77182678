import { beforeEach, describe, expect, it } from 'vitest';

import { listRowTitles, listSearchResultNames, postForm, signInAsAdmin } from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { database } from '../support/testServer.js';

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
  await createTestSpace({ name: 'Aster House', status: 'draft' });
});

function postApproval(confirmedCount, filter = {}) {
  return postForm(admin, '/listings/approve', { confirmedCount }).query({ status: 'draft', ...filter });
}

async function listLiveNames() {
  return listRowTitles(await admin.get('/admin/listings').query({ status: 'live' }));
}

describe('the Draft tab', () => {
  it('offers to approve only the ready drafts', async () => {
    await createTestSpace({ status: 'draft', photos: [] });

    const response = await admin.get('/admin/listings').query({ status: 'draft' });

    expect(response.text).toContain('Approve 1 draft');
  });
});

describe('bulk approval', () => {
  it('adds every ready draft to search', async () => {
    await createTestSpace({ status: 'draft' });

    await postApproval(2).expect(303);

    expect((await listSearchResultNames()).sort()).toEqual(['Aster House', 'Banyan Works']);
  });

  it.each([
    { status: 'draft', photos: [] },
    { status: 'draft', planOptions: [{ isArchived: true }] },
    { status: 'draft', type: 'hot_desk' },
    { status: 'paused' },
  ])('of coworking spaces skips a listing with %j', async (overrides) => {
    await createTestSpace(overrides);

    await postApproval(1, { type: 'coworking' }).expect(303);

    expect(await listLiveNames()).toEqual(['Aster House']);
  });

  it('skips a draft without an operator', async () => {
    await database.updateTable('spaces').set({ operatorId: null }).execute();

    await postApproval(1).expect(303);

    expect(await listLiveNames()).toEqual([]);
  });

  it('approves none when more are ready than the admin confirmed', async () => {
    await createTestSpace({ status: 'draft' });

    await postApproval(1).expect(409, /More drafts became ready/);

    expect(await listLiveNames()).toEqual([]);
  });

  it('redirects to the Live tab under the same filter', async () => {
    const response = await postApproval(1, { cityId: 'bengaluru', page: 2 });

    expect(response.headers.location).toBe('/admin/listings?status=live&cityId=bengaluru');
  });
});
