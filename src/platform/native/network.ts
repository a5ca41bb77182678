import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkService } from '../network';
import type { Unsubscribe } from '../subscription';

// An unknown state counts as online, so that a request is attempted instead of blocked.
function isOnlineState(state: NetworkState): boolean {
  return state.isConnected !== false;
}

async function getIsOnline(): Promise<boolean> {
  return isOnlineState(await getNetworkStateAsync());
}

function subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
  const networkSubscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
  // A suspended app can miss a change, so the state is read again in the foreground.
  const appStateSubscription = AppState.addEventListener('change', async (appState) => {
    if (appState === 'active') listener(await getIsOnline());
  });

  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export const network: NetworkService = { getIsOnline, subscribe };
