import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/query/queryClient';
import { getSearchSnapshot, updateFilters } from '@/store/search.store';

import { buildSpace } from '../../../dev/mock-api/records/discovery';
import { createSpaces, expectSearchRequest, renderResults, stubEmptySearch } from '../../support/discovery';
import { createFakeServices } from '../../support/fakes';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';

describe('list', () => {
  it('shows the result count for the team', async () => {
    updateFilters({ teamSize: 6 });

    await renderResults();

    expect(screen.getByText('3 spaces for 6')).toBeVisible();
  });

  it.each([
    [false, 'Indiranagar · 1.2 km'],
    [true, 'Indiranagar · 1.2 km from centre'],
  ])('labels the distance when isDistanceFromCentre is %s', async (isDistanceFromCentre, expectedText) => {
    mockApi.records.spaces = [buildSpace({ isDistanceFromCentre })];

    await renderResults();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('sends the device position when location was granted earlier', async () => {
    const services = createFakeServices();
    services.location.grantPosition({ lat: 12.97, lon: 77.64 });

    await renderResults({ services });

    await expectSearchRequest({ lat: '12.97', lon: '77.64', sort: 'relevance' });
  });

  it('searches with the sort chosen in the sheet', async () => {
    await renderResults();
    await pressButton('Sort by Relevance');

    await pressControl('radio', /Price/);

    await expectSearchRequest({ sort: 'price' });
  });

  it('removes only the value of a pressed filter chip', async () => {
    updateFilters({ teamSize: 6, localities: ['Indiranagar', 'Koramangala'] });
    await renderResults();

    await pressButton('Remove Indiranagar');

    await expectSearchRequest({ teamSize: '6', localities: 'Koramangala' });
  });

  it('refetches on pull to refresh', async () => {
    await renderResults();
    createSpaces(1);

    act(screen.getByTestId('results-list').props.refreshControl.props.onRefresh);

    expect(await screen.findByText('Space 1')).toBeVisible();
  });

  it('requests the next page at the end of the list', async () => {
    createSpaces(21);
    await renderResults();

    fireEvent(screen.getByTestId('results-list'), 'endReached');

    await expectSearchRequest({ cursor: '20' });
  });

  it('offers a retry beneath the cards when the next page fails', async () => {
    createSpaces(21);
    mockApi.overrideRoute('GET /spaces', (request, _response, next) =>
      request.query.cursor ? request.socket.destroy() : next(),
    );
    await renderResults();

    fireEvent(screen.getByTestId('results-list'), 'endReached');

    expect(await screen.findByText('Try again')).toBeVisible();
    expect(screen.getByText('Space 1')).toBeVisible();
  });
});

describe('states', () => {
  it('shows skeletons while the search is pending', async () => {
    mockApi.deferResponse('GET /spaces');

    await renderScreen('Results');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('loads the results on retry', async () => {
    const restoreRoute = mockApi.dropConnection('GET /spaces');
    await renderScreen('Results');
    await screen.findByText('Couldn’t load spaces');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Banyan Works')).toBeVisible();
  });

  it('keeps the cached results when a refresh fails offline', async () => {
    const { services } = await renderResults();
    act(() => services.network.setOnline(false));

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findAllByTestId('space-card')).toHaveLength(3);
  });

  it('restates the budget that matched nothing', async () => {
    updateFilters({ teamSize: 6, budgetMaxInr: 30_000 });
    stubEmptySearch();

    await renderScreen('Results');

    expect(await screen.findByText('Nothing in Bengaluru seats 6 for ₹30,000 a month.')).toBeVisible();
  });

  it('removes only the filter of a pressed relaxation', async () => {
    updateFilters({ teamSize: 6, budgetMaxInr: 30_000 });
    stubEmptySearch([{ filter: 'budget', spaceCount: 41 }]);
    await renderScreen('Results');

    await pressButton('Remove budget · 41 spaces');

    expect(getSearchSnapshot()).toMatchObject({ teamSize: 6, budgetMaxInr: undefined });
  });

  it('resets every filter from an empty result', async () => {
    updateFilters({ teamSize: 6, amenities: ['parking'] });
    stubEmptySearch();
    await renderScreen('Results');

    await pressButton('Reset filters');

    expect(screen.getByRole('button', { name: 'Filters' })).toBeVisible();
  });
});
