import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { calculateCenter } from '@/platform';
import { getSearchSnapshot, updateFilters } from '@/store/search.store';

import {
  createSpaces,
  expectSearchRequest,
  renderResults,
  renderResultsMap,
  stubEmptySearch,
} from '../../support/discovery';
import { createFakeServices, type FakeServices } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { createSpace } from '../../support/spaces';

async function searchPannedArea({ map }: FakeServices) {
  act(() => map.panToBounds({ south: 12.9, west: 77.7, north: 13, east: 77.8 }));
  await pressButton('Search this area');
}

describe('pins', () => {
  it('shows the card of the pressed pin', async () => {
    await renderResultsMap();

    await pressButton('Neem Court, ₹57k');

    expect(screen.getByTestId('space-row')).toHaveTextContent(/Neem Court/);
  });

  it('shows a card for each space that shares a pin', async () => {
    createSpaces(3);
    await renderResultsMap();

    await pressButton('Space 1, ₹8.5k, and 2 more');

    expect(screen.getAllByTestId('space-row')).toHaveLength(3);
  });

  it.each([
    ['centres a pin from the lower half, clear of its card', 12.25, 12.25],
    ['stays still for a pin in the upper half', 12.75, 12.5],
  ])('%s', async (_description, pinLat, expectedCenterLat) => {
    createSpace({ lat: pinLat, lon: 77.25 });
    const { services } = await renderResultsMap();
    act(() => services.map.panToBounds({ south: 12, west: 77, north: 13, east: 78 }));

    await pressButton('Banyan Works, ₹8.5k');

    expect(calculateCenter(services.map.getVisibleBounds())).toEqual({ lat: expectedCenterLat, lon: 77.5 });
  });

  it('hides the card when the map is pressed', async () => {
    await renderResultsMap();
    await pressButton('Neem Court, ₹57k');

    fireEvent.press(screen.getByTestId('map'));

    expect(screen.queryByTestId('space-row')).not.toBeOnTheScreen();
  });

  it.each([
    [200, 0],
    [201, 1],
  ])('with %i spaces in the bounds shows %i zoom hints', async (spaceCount, expectedHintCount) => {
    createSpaces(spaceCount);

    await renderResultsMap();

    expect(screen.queryAllByText('Zoom in to see all')).toHaveLength(expectedHintCount);
  });
});

describe('area search', () => {
  it('is not offered before the map moves', async () => {
    await renderResultsMap();

    expect(screen.queryByText('Search this area')).not.toBeOnTheScreen();
  });

  it('requests up to 200 pins in the visible bounds', async () => {
    const { services } = await renderResultsMap();

    await searchPannedArea(services);

    await expectSearchRequest({ bounds: '12.9,77.7,13,77.8', limit: '200' });
  });

  it('replaces the selected localities', async () => {
    updateFilters({ localities: ['Indiranagar'] });
    const { services } = await renderResultsMap();

    await searchPannedArea(services);

    expect(getSearchSnapshot()?.localities).toEqual([]);
  });

  it('is removed by its chip in the list', async () => {
    const { services } = await renderResultsMap();
    await searchPannedArea(services);
    await pressButton('List');

    await pressButton('Remove Map area');

    expect(screen.getByRole('heading', { name: 'Bengaluru' })).toBeVisible();
  });

  it('says what to do when the area has no spaces', async () => {
    const { services } = await renderResultsMap();
    stubEmptySearch();

    await searchPannedArea(services);

    expect(await screen.findByText('No spaces match here. Move the map or remove a filter.')).toBeVisible();
  });

  it('can be repeated after a failure', async () => {
    const { services } = await renderResultsMap();
    const restoreRoute = mockApi.dropConnection('GET /spaces');
    await searchPannedArea(services);
    await screen.findByText(/We can’t reach Deskari right now/);
    restoreRoute();

    await pressButton('Search this area');

    expect(await screen.findByRole('button', { name: 'Neem Court, ₹57k' })).toBeVisible();
  });

  it('is disabled with the reason while offline', async () => {
    const { services } = await renderResultsMap();

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Search this area' })).toBeDisabled();
    expect(screen.getByText('Go online to search this area.')).toBeVisible();
  });
});

describe('device location', () => {
  it('centres the map on the device', async () => {
    const { services } = await renderResultsMap();
    services.location.requestResult = { status: 'located', position: { lat: 13, lon: 77.5 } };

    await pressButton('Show my location');

    await waitFor(() =>
      expect(calculateCenter(services.map.getVisibleBounds())).toEqual({ lat: 13, lon: 77.5 }),
    );
  });

  it('explains a denied permission', async () => {
    await renderResultsMap();

    await pressButton('Show my location');

    expect(await screen.findByText('Deskari doesn’t have access to your location.')).toBeOnTheScreen();
  });
});

describe('availability', () => {
  it('pins the cached list when the map opens offline', async () => {
    const { services } = await renderResults();
    act(() => services.network.setOnline(false));

    await pressButton('Map');

    expect(screen.getByRole('button', { name: 'Neem Court, ₹57k' })).toBeVisible();
  });

  it('returns to the list when the map fails to load', async () => {
    const { services } = await renderResultsMap();

    act(services.map.failLoading);

    expect(await screen.findAllByTestId('space-card')).toHaveLength(3);
    expect(screen.getByText('The map couldn’t load, so here’s the list.')).toBeOnTheScreen();
  });

  it('offers no map in a build without a map key', async () => {
    const services = createFakeServices();
    services.map.isAvailable = false;

    await renderResults({ services });

    expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
  });
});
