import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { apiClient } from '@/api/client';
import { ConnectivityBanner } from '@/components/app/ConnectivityBanner';
import { ErrorState } from '@/components/app/ErrorState';
import { ConnectivityListener } from '@/listeners/ConnectivityListener';
import { queryClient } from '@/query/queryClient';

import { mockApi } from '../support/mockApi';
import { renderWithProviders } from '../support/renderWithProviders';

function CityName() {
  const query = useQuery({
    queryKey: ['city'],
    queryFn: async () => (await apiClient.get('/cities/nearest')).data,
  });

  if (query.isPending) return null;
  if (query.isLoadingError)
    return <ErrorState title="Couldn’t load" error={query.error} onRetry={query.refetch} />;
  return <Text>{query.data.name}</Text>;
}

function renderCityName() {
  return renderWithProviders(
    <>
      <ConnectivityBanner />
      <CityName />
      <ConnectivityListener />
    </>,
  );
}

function cacheStaleCity() {
  queryClient.setQueryData(['city'], { name: 'Mumbai' }, { updatedAt: 1 });
}

beforeEach(() => {
  mockApi.stubResponse('GET /cities/nearest', { name: 'Pune' });
});

describe('an offline device', () => {
  it('shows the banner', async () => {
    const { services } = renderCityName();
    await screen.findByText('Pune');

    act(() => services.network.setOnline(false));

    expect(screen.getByText('You’re offline. Showing what you last loaded.')).toBeOnTheScreen();
  });

  it('ends a query without cached data in an error state', async () => {
    onlineManager.setOnline(false);

    renderCityName();

    expect(
      await screen.findByText('You’re offline. Connect to the internet and try again.'),
    ).toBeOnTheScreen();
  });

  it('refetches on reconnecting', async () => {
    onlineManager.setOnline(false);
    const { services } = renderCityName();
    await screen.findByText('Couldn’t load');

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Pune')).toBeOnTheScreen();
  });

  it('clears the banner on returning to the foreground after a missed network event', async () => {
    onlineManager.setOnline(false);
    renderCityName();
    await screen.findByText('Couldn’t load');
    const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    act(() => emitAppState?.('active'));

    await screen.findByText('Pune');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('an unreachable server', () => {
  it.each([
    ['a dropped connection', (route) => mockApi.dropConnection(route)],
    ['a database outage', (route) => mockApi.stubError(route, 503, 'database_unavailable')],
  ])('explains the cached data in the banner after %s', async (_case, failRoute) => {
    cacheStaleCity();
    failRoute('GET /cities/nearest');

    renderCityName();

    expect(await screen.findByText('Can’t reach Deskari. Showing what you last loaded.')).toBeOnTheScreen();
  });

  it('keeps showing the cached data', async () => {
    cacheStaleCity();
    mockApi.dropConnection('GET /cities/nearest');

    renderCityName();

    await screen.findByRole('alert');
    expect(screen.getByText('Mumbai')).toBeOnTheScreen();
  });

  it('clears the banner by polling once the server responds', async () => {
    cacheStaleCity();
    mockApi.dropConnection('GET /cities/nearest');
    renderCityName();
    await screen.findByRole('alert');

    mockApi.stubResponse('GET /cities/nearest', { name: 'Pune' });

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen(), { timeout: 20_000 });
  });

  it('shows no banner without cached data', async () => {
    mockApi.dropConnection('GET /cities/nearest');

    renderCityName();

    await screen.findByText('Couldn’t load');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('loads the data on Try again', async () => {
    mockApi.dropConnection('GET /cities/nearest');
    renderCityName();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockApi.stubResponse('GET /cities/nearest', { name: 'Pune' });

    await userEvent.press(retryButton);

    expect(await screen.findByText('Pune')).toBeOnTheScreen();
  });
});
