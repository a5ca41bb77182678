import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';

import { useSessionStore } from '@/store/session.store';

import { persistQueryCache, pruneQueryCache } from './persistence';
import { queryClient } from './queryClient';

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useSessionStore((state) => state.user?.id ?? null);
  const previousUserIdRef = useRef(userId);

  // A parent's effect runs after its children's, so the former user's queries are inactive by now.
  useEffect(() => {
    if (userId === null && previousUserIdRef.current !== null) void pruneQueryCache();
    previousUserIdRef.current = userId;
  }, [userId]);

  useEffect(() => persistQueryCache(userId), [userId]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
