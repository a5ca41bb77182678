import { describe, expect, it } from 'vitest';

import { buildOffice } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { guest } from '../support/testServer.js';

function requestEstimate(space, query = {}) {
  return guest
    .get(`/spaces/${space.id}/estimate`)
    .query({ planOptionId: space.planOptions[0].id, teamSize: 6, duration: 3, ...query });
}

describe('GET /spaces/:id/estimate', () => {
  it.each([
    ['multiplies a per-seat price', { priceInr: 8500 }, [153_000, 27_540, 180_540]],
    ['charges an office once', buildOffice(8, 64_000), [192_000, 34_560, 226_560]],
    ['adds no GST when it is included', { priceInr: 8500, gstIncluded: true }, [153_000, 0, 153_000]],
    ['rounds GST on the final amount', { priceInr: 257 }, [4626, 833, 5459]],
    ['has no amounts for a smaller office', buildOffice(4, 30_000), [null, null, null]],
  ])('%s', async (_description, option, [subtotalInr, gstInr, totalInr]) => {
    const space = await createTestSpace({ planOptions: [option] });

    const response = await requestEstimate(space).expect(200);

    expect(response.body).toEqual({ subtotalInr, gstInr, totalInr });
  });

  it('does not multiply a virtual office by the team size', async () => {
    const space = await createTestSpace({ type: 'virtual_office', planOptions: [{ priceInr: 1000 }] });

    const response = await requestEstimate(space).expect(200);

    expect(response.body.subtotalInr).toBe(3000);
  });

  it('handles a team total beyond 32 bits', async () => {
    const space = await createTestSpace({ planOptions: [{ priceInr: 10_000_000 }] });

    const response = await requestEstimate(space, { teamSize: 500, duration: 60 }).expect(200);

    expect(response.body.totalInr).toBe(354_000_000_000);
  });

  it.each([
    ['day', 30, 200],
    ['day', 31, 400],
    ['monthly', 61, 400],
    ['monthly', 0, 400],
  ])('for plan %s with duration %i gives status %i', async (plan, duration, expectedStatus) => {
    const space = await createTestSpace({ planOptions: [{ plan }] });

    const response = await requestEstimate(space, { duration });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [{ status: 'draft' }, 'not_found'],
    [{ planOptions: [{ isArchived: true }] }, 'plan_option_unavailable'],
  ])('rejects the space %j with %s', async (overrides, expectedCode) => {
    const response = await requestEstimate(await createTestSpace(overrides));

    expect(response.body.error.code).toBe(expectedCode);
  });

  it("rejects another space's option", async () => {
    const otherSpace = await createTestSpace();

    const response = await requestEstimate(await createTestSpace(), {
      planOptionId: otherSpace.planOptions[0].id,
    });

    expect(response.status).toBe(404);
  });
});
