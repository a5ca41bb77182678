import { useMutation, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { removeSavedSpace, saveSpace } from '@/api/saved.api';
import type { Schema } from '@/api/types';
import { queryClient } from '@/query/queryClient';
import { getAccountId } from '@/store/session.store';
import { showErrorToast } from '@/store/toast.store';

import { invalidateSavedSpaces, savedKeys } from './useSavedSpaces';

type SavedList = InfiniteData<Schema<'SavedSpacePage'>>;

interface SavedChange {
  spaceId: string;
  isSaved: boolean;
}

interface CacheSnapshot {
  accountId: string | null;
  lists: [QueryKey, SavedList | undefined][];
}

function updateCachedIds({ spaceId, isSaved }: SavedChange): void {
  queryClient.setQueryData<string[]>(savedKeys.ids, (spaceIds = []) => {
    const otherIds = spaceIds.filter((id) => id !== spaceId);
    return isSaved ? [spaceId, ...otherIds] : otherIds;
  });
}

function removeFromCachedLists(spaceId: string): void {
  queryClient.setQueriesData<SavedList>({ queryKey: savedKeys.lists }, (list) => {
    if (!list) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== spaceId),
    }));
    return { ...list, pages };
  });
}

async function applyOptimisticChange(change: SavedChange): Promise<CacheSnapshot> {
  await queryClient.cancelQueries({ queryKey: savedKeys.all });
  const lists = queryClient.getQueriesData<SavedList>({ queryKey: savedKeys.lists });

  updateCachedIds(change);
  if (!change.isSaved) removeFromCachedLists(change.spaceId);
  return { accountId: getAccountId(), lists };
}

function rollBackChange({ spaceId, isSaved }: SavedChange, snapshot: CacheSnapshot): void {
  // A request can fail after its account has signed out.
  if (snapshot.accountId !== getAccountId()) return;

  updateCachedIds({ spaceId, isSaved: !isSaved });
  for (const [queryKey, list] of snapshot.lists) queryClient.setQueryData(queryKey, list);
}

export function useSetSpaceSaved(): (change: SavedChange) => void {
  const { mutate } = useMutation({
    mutationKey: savedKeys.all,
    // Sends the requests one at a time, so that rapid taps reach the server in order.
    scope: { id: 'saved' },
    mutationFn: ({ spaceId, isSaved }: SavedChange) =>
      isSaved ? saveSpace(spaceId) : removeSavedSpace(spaceId),
    onMutate: applyOptimisticChange,
    onError: (error, change, snapshot) => {
      if (snapshot) rollBackChange(change, snapshot);
      showErrorToast(error);
    },
    onSettled: () => {
      // An earlier refetch would overwrite the optimistic state of the queued changes.
      const isLastChange = queryClient.isMutating({ mutationKey: savedKeys.all }) === 1;
      if (isLastChange) void invalidateSavedSpaces();
    },
  });
  return mutate;
}
