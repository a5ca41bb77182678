import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlatformServices } from '@/platform';

function setIsOnline(isOnline: boolean): void {
  onlineManager.setOnline(isOnline);
}

/** Reports network and foreground changes to TanStack Query, which refetches on both. */
export function ConnectivityListener(): null {
  const { network } = usePlatformServices();

  useEffect(() => network.subscribe(setIsOnline), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      const isActive = status === 'active';
      focusManager.setFocused(isActive);
      // A suspended app receives no network events.
      if (isActive) void network.getIsOnline().then(setIsOnline);
    });
    return (): void => subscription.remove();
  }, [network]);

  return null;
}
