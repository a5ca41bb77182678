import { describe, expect, it } from 'vitest';

import { createCabin, listResultNames, postTurn, runTurns } from '../support/assistant.js';
import { createTestSpace } from '../support/spaces.js';
import { llmClient } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

describe('new search', () => {
  it('starts from the request’s context, not from an earlier turn', async () => {
    const user = await createTestUser();
    llmClient.criteria = { teamSize: 4, amenities: ['parking'] };
    await postTurn(user);
    llmClient.criteria = {};

    const response = await postTurn(user, { cityId: 'pune', plan: 'day' });

    expect(response.body.parsedCriteria).toEqual({
      cityId: 'pune',
      plan: 'day',
      teamSize: 1,
      isBudgetScaledByTeamSize: false,
      localities: [],
      type: [],
      amenities: [],
      nearTransit: false,
    });
  });

  it.each([
    [{ amenities: ['near_metro'] }, { nearTransit: true }],
    [{ teamSize: 6, budgetMaxInr: 8000, isBudgetPerSeat: true }, { budgetMaxInr: 48_000 }],
    [{ teamSize: 1e12, budgetMaxInr: 1e15 }, { teamSize: 500 }],
  ])('resolves %j to %j', async (criteria, expectedCriteria) => {
    expect((await runTurns(criteria)).parsedCriteria).toMatchObject(expectedCriteria);
  });

  it.each([
    [{ teamSize: 800 }, 'We searched for 500 people'],
    [{}, 'Your message didn’t change the search.'],
  ])('explains how it interpreted %j', async (criteria, expectedText) => {
    expect((await runTurns(criteria)).summary).toContain(expectedText);
  });
});

describe('follow-up', () => {
  const FIRST_CRITERIA = {
    types: ['private_office'],
    teamSize: 4,
    budgetMaxInr: 25_000,
    localities: ['Indiranagar'],
    amenities: ['wifi'],
  };

  it.each([
    [{ amenities: ['parking'] }, { amenities: ['wifi', 'parking'] }],
    [{ removedAmenities: ['wifi'] }, { amenities: [] }],
    [{ types: ['hot_desk'] }, { type: ['hot_desk'] }],
    [{ teamSize: 6 }, { teamSize: 6 }],
    [{ city: 'Pune' }, { cityId: 'pune', localities: [] }],
    [{ plan: 'day' }, { plan: 'day', budgetMaxInr: undefined }],
    [{ plan: 'monthly', city: 'Bangalore' }, {}],
    [{ removedFilters: ['budget'] }, { budgetMaxInr: undefined }],
  ])('refines the previous criteria with %j', async (criteria, expectedChanges) => {
    const turn = await runTurns(FIRST_CRITERIA, criteria);

    expect(turn.parsedCriteria).toEqual({
      cityId: 'bengaluru',
      plan: 'monthly',
      type: ['private_office'],
      teamSize: 4,
      budgetMaxInr: 25_000,
      isBudgetScaledByTeamSize: false,
      localities: ['Indiranagar'],
      amenities: ['wifi'],
      nearTransit: false,
      ...expectedChanges,
    });
  });

  it.each([
    [true, 56_000],
    [false, 8000],
  ])('with isBudgetPerSeat %s, gives a larger team a budget of %i', async (isBudgetPerSeat, expectedInr) => {
    const turn = await runTurns({ teamSize: 3, budgetMaxInr: 8000, isBudgetPerSeat }, { teamSize: 7 });

    expect(turn.parsedCriteria.budgetMaxInr).toBe(expectedInr);
  });

  it('stops scaling a per-seat budget once a total replaces it', async () => {
    const perSeatCriteria = { budgetMaxInr: 8000, isBudgetPerSeat: true };

    const turn = await runTurns(perSeatCriteria, { budgetMaxInr: 30_000 }, { teamSize: 7 });

    expect(turn.parsedCriteria.budgetMaxInr).toBe(30_000);
  });

  it('returns 404 for the turn of another user', async () => {
    const { body: turn } = await postTurn(await createTestUser());

    const response = await postTurn(await createTestUser(), { previousTurnId: turn.id });

    expect(response.status).toBe(404);
  });
});

describe('relaxation', () => {
  it('names the criterion whose removal gives results', async () => {
    await createCabin();

    const turn = await runTurns({ types: ['private_office'], budgetMaxInr: 5000 });

    expect(turn).toMatchObject({
      summary: 'No cabins in Bengaluru match all of that. Try a different budget.',
      relaxations: [{ filter: 'budget', spaceCount: 1 }],
    });
  });

  it('counts no virtual office for the removal of the type', async () => {
    await createTestSpace();
    await createTestSpace({ type: 'virtual_office' });

    const turn = await runTurns({ types: ['private_office'] });

    expect(turn.relaxations).toEqual([{ filter: 'types', spaceCount: 1 }]);
  });

  it('removes the criterion while the model is unavailable', async () => {
    await createCabin({ name: 'Amber' });
    const user = await createTestUser();
    llmClient.criteria = { budgetMaxInr: 5000 };
    const { body: turn } = await postTurn(user);
    llmClient.isAvailable = false;

    const response = await postTurn(user, { previousTurnId: turn.id, relaxedFilter: 'budget' });

    expect(listResultNames(response.body)).toEqual(['Amber']);
  });
});
