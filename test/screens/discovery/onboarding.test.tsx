import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderApp, renderScreen } from '../../support/renderApp';

const POSITION = { lat: 12.97, lon: 77.64 };

describe('onboarding', () => {
  it('requests no permission before the user asks for their location', async () => {
    const { services } = await renderApp({ city: null });

    await screen.findByRole('button', { name: 'Use my location' });

    expect(services.location.requestCount).toBe(0);
  });

  it('opens Home in the nearest city when location is granted', async () => {
    const { services } = await renderApp({ city: null });
    services.location.requestResult = { status: 'located', position: POSITION };

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Bengaluru, change city' })).toBeVisible();
  });

  it.each([
    ['denied', 'Deskari doesn’t have access to your location. Pick a city below.'],
    ['servicesOff', 'Location is switched off on this phone. Pick a city below.'],
    ['timeout', 'We couldn’t find your location. Pick a city below.'],
  ] as const)(
    'opens the city list with the reason when the position status is %s',
    async (status, expectedText) => {
      const { services } = await renderApp({ city: null });
      services.location.requestResult = { status };

      await pressButton('Use my location');

      expect(await screen.findByText(expectedText)).toBeVisible();
    },
  );

  it('opens the city list when no city is near the device', async () => {
    mockApi.stubError('GET /cities/nearest', 404, 'not_found');
    const { services } = await renderApp({ city: null });
    services.location.requestResult = { status: 'located', position: POSITION };

    await pressButton('Use my location');

    expect(await screen.findByText('We aren’t in a city near you yet. Pick a city below.')).toBeVisible();
  });
});

describe('city list', () => {
  it('shows the space count of a city', async () => {
    await renderScreen('CityList');

    expect(await screen.findByRole('radio', { name: /Bengaluru/ })).toHaveTextContent(/3 spaces/);
  });

  it('marks the selected city', async () => {
    await renderScreen('CityList');

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Bengaluru/);
  });

  it('returns to Home with the chosen city', async () => {
    await renderScreen('CityList');

    await pressControl('radio', /Mumbai/);

    expect(await screen.findByRole('button', { name: 'Mumbai, change city' })).toBeVisible();
  });

  it('shows the former name of a city found by search', async () => {
    await renderScreen('CityList');

    fillField('Search cities', ' BOMBAY ');

    expect(await screen.findByText('Maharashtra · also Bombay')).toBeVisible();
  });

  it('searches the cached list while offline', async () => {
    const { services } = await renderScreen('CityList');
    await screen.findByText('Mumbai');
    act(() => services.network.setOnline(false));

    fillField('Search cities', 'mum');

    expect(screen.getByRole('radio')).toHaveTextContent(/Mumbai/);
  });

  it('restores the whole list after a search without matches', async () => {
    await renderScreen('CityList');
    fillField('Search cities', 'Atlantis');

    await pressButton('Show all cities');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('loads the cities on retry', async () => {
    const restoreRoute = mockApi.dropConnection('GET /cities');
    await renderScreen('CityList');
    await screen.findByText('Couldn’t load cities');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Mumbai')).toBeVisible();
  });
});
