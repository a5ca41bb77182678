import { beforeEach, describe, expect, it } from 'vitest';

import { listSearchResultNames, postForm, signInAsAdmin } from '../support/admin.js';
import { createEnquiryFixture, listEnquiries } from '../support/enquiries.js';
import { createTestSpace } from '../support/spaces.js';
import { createTestOperator, createTestUser } from '../support/users.js';

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
});

describe('publishing', () => {
  it.each(['draft', 'paused'])('adds a %s listing to search', async (status) => {
    const space = await createTestSpace({ status });

    await postForm(admin, `/listings/${space.id}/publish`).expect(303);

    expect(await listSearchResultNames()).toEqual(['Banyan Works']);
  });

  it.each([
    [{ photos: [] }, 'Needs a photo'],
    [{ planOptions: [] }, 'Needs a plan option'],
    [{ planOptions: [{ isArchived: true }] }, 'Needs a plan option'],
  ])('is refused for %j', async (overrides, expectedText) => {
    const space = await createTestSpace({ status: 'draft', ...overrides });

    const response = await postForm(admin, `/listings/${space.id}/publish`).expect(409);

    expect(response.text).toContain(expectedText);
  });

  it('is refused after the operator deleted their account', async () => {
    const operator = await createTestOperator();
    const space = await createTestSpace({ operatorId: operator.id });
    await operator.api.delete('/me').expect(204);

    const response = await postForm(admin, `/listings/${space.id}/publish`).expect(409);

    expect(response.text).toContain('Needs an operator');
  });
});

describe('pausing', () => {
  it('removes a live listing from search', async () => {
    const space = await createTestSpace();

    await postForm(admin, `/listings/${space.id}/pause`).expect(303);

    expect(await listSearchResultNames()).toEqual([]);
  });

  it('is refused for a draft', async () => {
    const space = await createTestSpace({ status: 'draft' });

    await postForm(admin, `/listings/${space.id}/pause`).expect(409, /A draft cannot be paused/);
  });
});

describe('reassignment', () => {
  it('moves the enquiries to the new operator', async () => {
    const { space, enquiry } = await createEnquiryFixture();
    const newOperator = await createTestOperator();

    await postForm(admin, `/listings/${space.id}/operator`, { operatorId: newOperator.id }).expect(303);

    expect(await listEnquiries(newOperator, { role: 'operator' })).toMatchObject([{ id: enquiry.id }]);
  });

  it('refuses a seeker', async () => {
    const space = await createTestSpace();
    const seeker = await createTestUser();

    await postForm(admin, `/listings/${space.id}/operator`, { operatorId: seeker.id }).expect(404);
  });

  it('refuses an operator who already uses the listing code', async () => {
    const space = await createTestSpace({ listingCode: 'BLR-01' });
    const { operatorId } = await createTestSpace({ listingCode: 'BLR-01' });

    const response = await postForm(admin, `/listings/${space.id}/operator`, { operatorId }).expect(409);

    expect(response.text).toContain('That operator has another listing with this listing code.');
  });
});
