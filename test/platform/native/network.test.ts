import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '@/platform/native/network';

jest.mock('expo-network');

const listener = jest.fn();
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeSubscription });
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

  it('removes the native subscription on unsubscribe', () => {
    const unsubscribe = network.subscribe(listener);

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
