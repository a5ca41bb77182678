import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { mergeRecentViews } from '@/api/recent.api';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { invalidateRecentViews } from '@/hooks/recent/useRecentViews';
import { removeLocalViews, useRecentStore, type LocalView } from '@/store/recent.store';
import { useSessionStore } from '@/store/session.store';

/** Moves local views to the account. After a failure they stay until the next view, reconnect or sign-in. */
export function RecentViewsListener(): null {
  const localViews = useRecentStore((state) => state.localViews);
  const hasToken = useSessionStore((state) => state.token !== null);
  const isOffline = useIsOffline();
  const { mutate: uploadViews } = useMutation({
    mutationFn: (views: LocalView[]) => mergeRecentViews(views),
    onSuccess: (_result, views) => {
      removeLocalViews(views);
      return invalidateRecentViews();
    },
  });

  useEffect(() => {
    if (isOffline || localViews.length === 0) return;
    if (hasToken) uploadViews(localViews);
    else void invalidateRecentViews();
  }, [localViews, hasToken, isOffline, uploadViews]);

  return null;
}
