import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

/** Returns the props of a RefreshControl whose spinner ignores background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return {
    refreshing: isRefreshing,
    onRefresh: startRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
  };
}
