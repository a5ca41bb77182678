import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from '../network';
import type { Unsubscribe } from '../subscription';

// An unknown state counts as online, so that a request is attempted instead of blocked.
function isOnlineState(state: NetworkState): boolean {
  return state.isConnected !== false;
}

async function getIsOnline(): Promise<boolean> {
  return isOnlineState(await getNetworkStateAsync());
}

function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
  return () => subscription.remove();
}

export const network: NetworkService = { getIsOnline, subscribe: subscribeToNetwork };
