import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClosedFixture, createEnquiryFixture, createRepliedFixture } from '../support/enquiries.js';
import { buildOffice, createTestSpaces } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, guest } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

async function getSpace(space, query = {}, client = guest) {
  const response = await client.get(`/spaces/${space.id}`).query(query).expect(200);
  return response.body;
}

describe('GET /spaces/:id', () => {
  it("adds the listing's details to its summary", async () => {
    const space = await createTestSpace({ medianReplyHours: 3 });

    expect(await getSpace(space)).toMatchObject({
      name: 'Banyan Works',
      cityName: 'Bengaluru',
      addressLine: '12th Main Road',
      photos: ['/photos/banyan-gallery.webp'],
      hours: '8 am – 10 pm, Mon to Sat',
      medianReplyHours: 3,
      distanceKm: 5.05,
      matchedOption: { teamTotalInr: 8500 },
      viewer: null,
    });
  });

  it('prices each active option for the team', async () => {
    const space = await createTestSpace({
      planOptions: [
        { priceInr: 8500 },
        { plan: 'day', priceInr: 500, gstIncluded: true },
        buildOffice(4, 30_000),
        buildOffice(8, 64_000),
        { label: 'Archived', isArchived: true },
      ],
    });

    const { planOptions } = await getSpace(space, { teamSize: 6 });

    expect(planOptions).toMatchObject([
      { plan: 'day', seats: 1, teamTotalInr: 3000, teamTotalWithGstInr: 3000 },
      { plan: 'monthly', seats: 1, teamTotalInr: 51_000, teamTotalWithGstInr: 60_180 },
      { plan: 'monthly', seats: 4, teamTotalInr: null, teamTotalWithGstInr: null },
      { plan: 'monthly', seats: 8, teamTotalInr: 64_000, teamTotalWithGstInr: 75_520 },
    ]);
  });

  it('has a null matchedOption without an option for the plan', async () => {
    const { matchedOption } = await getSpace(await createTestSpace(), { plan: 'day' });

    expect(matchedOption).toBeNull();
  });

  it.each([
    ['paused', 200],
    ['draft', 404],
  ])('for a %s space gives status %i', async (status, expectedStatus) => {
    const space = await createTestSpace({ status });

    const response = await guest.get(`/spaces/${space.id}`);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('viewer of a space', () => {
  it("lists the seeker's open enquiry", async () => {
    const { enquiry, seeker, space } = await createEnquiryFixture();

    const { viewer } = await getSpace(space, {}, seeker.api);

    expect(viewer.openEnquiries).toEqual([{ id: enquiry.id, planOptionId: space.planOptions[0].id }]);
  });

  it('omits a closed enquiry', async () => {
    const { seeker, space } = await createClosedFixture();

    const { viewer } = await getSpace(space, {}, seeker.api);

    expect(viewer.openEnquiries).toEqual([]);
  });

  it('omits an enquiry that has expired before the scheduled job runs', async () => {
    const { seeker, space } = await createEnquiryFixture();
    clock.advanceTime({ days: 14 });

    const { viewer } = await getSpace(space, {}, seeker.api);

    expect(viewer.openEnquiries).toEqual([]);
  });

  it('can review after a reply', async () => {
    const { seeker, space } = await createRepliedFixture();

    const { viewer } = await getSpace(space, {}, seeker.api);

    expect(viewer.canReview).toBe(true);
  });

  it("is unaffected by another seeker's enquiry", async () => {
    const { space } = await createRepliedFixture();
    const otherUser = await createTestUser();

    const { viewer } = await getSpace(space, {}, otherUser.api);

    expect(viewer).toEqual({ isOwnSpace: false, canReview: false, openEnquiries: [] });
  });

  it("marks the operator's own space", async () => {
    const { operator, space } = await createEnquiryFixture();

    const { viewer } = await getSpace(space, {}, operator.api);

    expect(viewer.isOwnSpace).toBe(true);
  });
});

describe('GET /space-summaries', () => {
  it('returns the visible spaces in the order of ids', async () => {
    const spaces = await createTestSpaces([
      { name: 'Paused', status: 'paused' },
      { name: 'Draft', status: 'draft' },
      { name: 'Live' },
    ]);
    const ids = [randomUUID(), ...spaces.map((space) => space.id)].join();

    const response = await guest.get('/space-summaries').query({ ids }).expect(200);

    expect(response.body.items.map((space) => space.name)).toEqual(['Paused', 'Live']);
  });

  it.each([
    ['the lowest total from budgetMinInr up', 50_000, 56_000],
    ['the lowest total when none reaches budgetMinInr', 90_000, 48_000],
  ])('matches %s', async (_description, budgetMinInr, expectedTotalInr) => {
    const space = await createTestSpace({ planOptions: [{ priceInr: 8000 }, buildOffice(8, 56_000)] });

    const response = await guest.get('/space-summaries').query({ ids: space.id, teamSize: 6, budgetMinInr });

    expect(response.body.items[0].matchedOption.teamTotalInr).toBe(expectedTotalInr);
  });
});
