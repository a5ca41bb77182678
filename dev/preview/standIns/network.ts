import type { NetworkService, Unsubscribe } from '@/platform';

function subscribeToNetwork(listener: (isOnline: boolean) => void): Unsubscribe {
  const subscription = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: subscription.signal });
  window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
  return () => subscription.abort();
}

export const network: NetworkService = {
  getIsOnline: async () => navigator.onLine,
  subscribe: subscribeToNetwork,
};
