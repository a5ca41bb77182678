import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { App } from '../App';
import { createFakeServices } from './support/fakes';
import { mockApi } from './support/mockApi';
import { renderScreen } from './support/renderApp';

describe('App', () => {
  it('provides the offline banner to its screens', async () => {
    const { services } = await renderScreen('Home');

    act(() => services.network.setOnline(false));

    expect(await screen.findByText('You’re offline. Showing what you last loaded.')).toBeOnTheScreen();
  });
});

describe('App after a startup failure', () => {
  function renderFailingApp() {
    const services = createFakeServices();
    jest.spyOn(services.network, 'getIsOnline').mockRejectedValueOnce(new Error('native module failed'));
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    render(<App services={services} apiUrl={mockApi.url} />);
  }

  it('shows the crash screen', async () => {
    renderFailingApp();

    expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('starts on Try again', async () => {
    renderFailingApp();

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  });
});
