import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { useCompareStore } from '@/store/compare.store';
import { getSearchSnapshot, selectCity, selectPlan } from '@/store/search.store';

import { buildCriteria, buildResult } from '../../../dev/mock-api/records/assistant';
import { buildSpace, MUMBAI } from '../../../dev/mock-api/records/discovery';
import { completeTurn, getLastTurnBody, renderAssistant } from '../../support/assistant';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, waitForRoute } from '../../support/renderApp';

const CABIN_CRITERIA = buildCriteria({
  cityId: 'mumbai',
  type: ['private_office'],
  teamSize: 4,
  budgetMaxInr: 25_000,
  amenities: ['parking'],
});

async function renderTurn(reply = {}) {
  mockApi.records.assistantReply = reply;
  await renderAssistant();
  await completeTurn();
  return mockApi.records.assistantTurns[0];
}

function renderFiveResults() {
  mockApi.records.spaces = ['A', 'B', 'C', 'D', 'E'].map((name) => buildSpace({ name }));
  return renderTurn({ results: mockApi.records.spaces.map((space) => buildResult({ space })) });
}

describe('reply', () => {
  it('shows the understood criteria', async () => {
    await renderTurn({ parsedCriteria: CABIN_CRITERIA, cityName: 'Mumbai' });

    const expectedLabel = 'Understood as: Private cabin, 4 people, Up to ₹25,000, Parking, Mumbai, Monthly';
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['best', /Best match.*Close to you\./],
    ['good', /Good fit.*Close to you\./],
    ['stretch', /Stretch.*Close to you\./],
  ] as const)('shows the verdict %s with its reason', async (verdict, expectedText) => {
    await renderTurn({ results: [buildResult({ verdict, reason: 'Close to you.' })] });

    expect(screen.getByTestId('shortlist-card')).toHaveTextContent(expectedText);
  });

  it('opens the detail of a card', async () => {
    const turn = await renderTurn();

    await pressButton(/Banyan Works/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'SpaceDetail',
      params: { spaceId: turn.results[0].spaceId },
    });
  });

  it('prices the detail for the turn’s criteria', async () => {
    await renderTurn({ parsedCriteria: buildCriteria({ plan: 'day', teamSize: 4, budgetMinInr: 2000 }) });

    await pressButton(/Banyan Works/);

    expect(getSearchSnapshot()).toMatchObject({ plan: 'day', teamSize: 4, budgetMinInr: 2000 });
  });

  it('opens Results with the criteria', async () => {
    await renderTurn({ parsedCriteria: CABIN_CRITERIA });

    await pressButton('See in results');

    await waitForRoute('Results');
    expect(getSearchSnapshot()).toMatchObject({
      cityId: 'mumbai',
      teamSize: 4,
      budgetMaxInr: 25_000,
      amenities: ['parking'],
    });
  });

  it('opens Results with the searched types when none was stated', async () => {
    await renderTurn({ searchedTypes: ['coworking', 'hot_desk'] });

    await pressButton('See in results');

    await waitForRoute('Results');
    expect(getSearchSnapshot()?.types).toEqual(['coworking', 'hot_desk']);
  });
});

describe('Compare all', () => {
  it('takes the top four of five', async () => {
    await renderFiveResults();

    await pressButton('Compare all');

    expect(useCompareStore.getState().entries.map(({ name }) => name)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('says that it took the top four', async () => {
    await renderFiveResults();

    await pressButton('Compare all');

    expect(await screen.findByText('Comparing the top 4 matches')).toBeOnTheScreen();
  });

  it('keeps the compare set offline when the turn has another plan', async () => {
    await renderFiveResults();
    await act(async () => selectPlan('day'));
    act(() => onlineManager.setOnline(false));

    await pressButton('Compare all');

    expect(useCompareStore.getState().entries).toEqual([]);
  });

  it('is absent for a single result', async () => {
    await renderTurn();

    expect(screen.queryByRole('button', { name: 'Compare all' })).toBeNull();
  });
});

describe('requests', () => {
  it('sends an example with the app’s context', async () => {
    await renderAssistant();

    await pressButton('A hot desk for a day in Bengaluru');

    await screen.findByText('29 questions left today');
    expect(getLastTurnBody()).toEqual({
      text: 'A hot desk for a day in Bengaluru',
      cityId: 'bengaluru',
      plan: 'monthly',
    });
  });

  it('refines the previous turn', async () => {
    const turn = await renderTurn();

    await completeTurn('with parking');

    expect(getLastTurnBody().previousTurnId).toBe(turn.id);
  });

  it('still refines the previous turn after the app adopts its city', async () => {
    const turn = await renderTurn({ parsedCriteria: CABIN_CRITERIA });
    act(() => selectCity(MUMBAI));

    await completeTurn('with parking');

    expect(getLastTurnBody().previousTurnId).toBe(turn.id);
  });

  it.each([
    ['New search', () => pressButton('New search')],
    ['a change of city', () => act(async () => selectCity(MUMBAI))],
    ['a change of plan', () => act(async () => selectPlan('day'))],
  ])('starts a new search after %s', async (_name, resetSearch) => {
    await renderTurn();
    await resetSearch();

    await completeTurn('A hot desk');

    expect(getLastTurnBody()).not.toHaveProperty('previousTurnId');
  });

  it('relaxes a criterion with one tap', async () => {
    const turn = await renderTurn({ results: [], relaxations: [{ filter: 'budget', spaceCount: 12 }] });

    await pressButton('Remove budget · 12 spaces');

    await screen.findByText('28 questions left today');
    expect(getLastTurnBody()).toMatchObject({ relaxedFilter: 'budget', previousTurnId: turn.id });
  });
});
