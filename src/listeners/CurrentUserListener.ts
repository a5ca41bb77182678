import { useQuery } from '@tanstack/react-query';

import { currentUserRefreshOptions } from '@/hooks/useProfile';
import { useIsSignedIn } from '@/store/session.store';

/** Picks up changes made on another phone or by an admin, such as a new role. */
export function CurrentUserListener(): null {
  useQuery({ ...currentUserRefreshOptions, enabled: useIsSignedIn(), refetchOnMount: 'always' });
  return null;
}
