import { queryOptions, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schema } from '@/api/types';
import { getCurrentUser, updateProfile, type ProfileChanges } from '@/api/user.api';
import { queryClient } from '@/query/queryClient';
import { updateSessionUser } from '@/store/session.store';

/** The session store holds the user. This query only schedules refreshes, so it caches no data. */
export const currentUserRefreshOptions = queryOptions({
  queryKey: ['currentUser'],
  queryFn: async ({ signal }) => {
    updateSessionUser(await getCurrentUser(signal));
    return null;
  },
});

const { queryKey } = currentUserRefreshOptions;

export function invalidateCurrentUser(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

export async function storeChangedUser(user: Schema<'User'>): Promise<void> {
  // A refresh that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  updateSessionUser(user);
}

export function useUpdateProfile(): UseMutationResult<Schema<'User'>, Error, ProfileChanges> {
  return useMutation({ mutationFn: updateProfile, onSuccess: storeChangedUser });
}
