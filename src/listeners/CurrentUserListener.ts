import { useQuery } from '@tanstack/react-query';

import { currentUserRefreshOptions } from '@/hooks/profile/useProfile';
import { useIsSignedIn } from '@/store/session.store';

/** Refetches the user, whose profile or role can change on another device or in the back office. */
export function CurrentUserListener(): null {
  useQuery({ ...currentUserRefreshOptions, enabled: useIsSignedIn(), refetchOnMount: 'always' });
  return null;
}
