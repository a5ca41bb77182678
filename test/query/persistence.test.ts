import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { persistQueryCache, restoreQueryCache } from '@/query/persistence';
import { queryClient } from '@/query/queryClient';

/** Adds a `saved` query, writes the whole cache to storage for account-1, and empties it in memory. */
async function storeCache() {
  const unsubscribe = persistQueryCache('account-1');
  queryClient.setQueryData(['saved'], ['Banyan Works']);
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('Banyan Works'));
  unsubscribe();
  queryClient.clear();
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

  it.each(['account-2', null])('restores nothing for accountId %p', async (accountId) => {
    await storeCache();

    await restoreQueryCache(accountId);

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

  it('evicts the oldest query past the size limit', async () => {
    queryClient.setQueryData(['older'], 'x'.repeat(600_000), { updatedAt: 1 });
    queryClient.setQueryData(['newer'], 'x'.repeat(600_000), { updatedAt: 2 });
    await storeCache();

    await restoreQueryCache('account-1');

    const queryKeys = queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
    expect(queryKeys).toEqual([['saved'], ['newer']]);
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
