import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { clearQueryCache, persistQueryCache, restoreQueryCache } from '@/query/persistence';
import { queryClient } from '@/query/queryClient';

/** Adds a `saved` query, writes the whole cache to storage for account-1, and empties it in memory. */
async function storeCache() {
  const unsubscribe = persistQueryCache('account-1');
  queryClient.setQueryData(['saved'], ['Banyan Works']);
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Banyan Works'));
  unsubscribe();
  queryClient.clear();
}

/** `queryKeys` is ordered oldest first. */
function cacheLargeQueries(queryKeys) {
  for (const [index, queryKey] of queryKeys.entries()) {
    queryClient.setQueryData(queryKey, 'x'.repeat(300_000), { updatedAt: index + 1 });
  }
}

function listQueryKeys() {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

describe('query cache persistence', () => {
  it('restores the cache of the same account', async () => {
    await storeCache();

    await restoreQueryCache('account-1');

    expect(queryClient.getQueryData(['saved'])).toEqual(['Banyan Works']);
  });

  it('marks restored data for a refetch', async () => {
    await storeCache();

    await restoreQueryCache('account-1');

    expect(queryClient.getQueryState(['saved'])?.isInvalidated).toBe(true);
  });

  it.each(['account-2', null])('restores nothing for userId %p', async (userId) => {
    await storeCache();

    await restoreQueryCache(userId);

    expect(queryClient.getQueryData(['saved'])).toBeUndefined();
  });

  it.each([
    ['of an earlier version', { buster: '0:account-1' }],
    ['older than seven days', { timestamp: subDays(new Date(), 8).getTime() }],
  ])('drops a cache %s', async (_description, overrides) => {
    await storeCache();
    await AsyncStorage.mergeItem('queryCache', JSON.stringify(overrides));

    await restoreQueryCache('account-1');

    expect(queryClient.getQueryData(['saved'])).toBeUndefined();
  });

  it('keeps the data of a query whose refetch failed', async () => {
    queryClient.setQueryData(['cities'], ['Pune']);
    await queryClient.prefetchQuery({
      queryKey: ['cities'],
      queryFn: () => Promise.reject(new Error('refetch failed')),
      staleTime: 0,
    });
    await storeCache();

    await restoreQueryCache('account-1');

    expect(queryClient.getQueryState(['cities'])).toMatchObject({ status: 'success', data: ['Pune'] });
  });

  it('evicts the oldest query past the total size limit', async () => {
    cacheLargeQueries([['cities'], ['enquiries'], ['space'], ['search']]);
    await storeCache();

    await restoreQueryCache('account-1');

    expect(listQueryKeys()).toEqual([['saved'], ['search'], ['space'], ['enquiries']]);
  });

  it('keeps older enquiries after many large searches', async () => {
    cacheLargeQueries([['enquiries'], ['search', 1], ['search', 2], ['search', 3]]);
    await storeCache();

    await restoreQueryCache('account-1');

    expect(listQueryKeys()).toEqual([['saved'], ['search', 3], ['enquiries']]);
  });

  it('cancels a throttled write when the cache is cleared', async () => {
    await storeCache();
    jest.useFakeTimers();
    const unsubscribe = persistQueryCache('account-1');
    queryClient.setQueryData(['enquiries'], ['Is there parking?']);
    unsubscribe();

    await clearQueryCache();
    await jest.advanceTimersByTimeAsync(2000);

    jest.useRealTimers();
    expect(await AsyncStorage.getItem('queryCache')).toBeNull();
  });

  it('removes a corrupt cache', async () => {
    const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
    for (const spy of consoleSpies) spy.mockImplementation();
    await AsyncStorage.setItem('queryCache', '{"buster":');

    await restoreQueryCache('account-1');

    for (const spy of consoleSpies) spy.mockRestore();
    expect(await AsyncStorage.getItem('queryCache')).toBeNull();
  });
});
