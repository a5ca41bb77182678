import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useSessionStore } from '@/store/session.store';

import { persistQueryCache } from './persistence';
import { queryClient } from './queryClient';

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const accountId = useSessionStore((state) => state.accountId);

  useEffect(() => persistQueryCache(accountId), [accountId]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
