import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { network } from '@/platform/native/network';

jest.mock('expo-network');

const listener = jest.fn();
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeSubscription });
  jest.mocked(AppState.addEventListener).mockReturnValue({ remove: removeSubscription });
});

describe('network', () => {
  it.each([
    [true, true],
    [false, false],
    [undefined, true],
  ])('maps isConnected %s to isOnline %s', async (isConnected, expectedIsOnline) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

    await expect(network.getIsOnline()).resolves.toBe(expectedIsOnline);
  });

  it('reports a lost connection', () => {
    network.subscribe(listener);

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

    expect(listener).toHaveBeenCalledWith(false);
  });

  it('reads the state again when the app returns to the foreground', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
    network.subscribe(listener);

    await jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(listener).toHaveBeenCalledWith(true);
  });

  it('removes both native subscriptions on unsubscribe', () => {
    const unsubscribe = network.subscribe(listener);

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
