import AsyncStorage from '@react-native-async-storage/async-storage';

import { CACHE_WRITE_INTERVAL_MS, openPersistedCache } from '../persistedCache';
import { createQueryClient, TRANSIENT_QUERY_OPTIONS } from '../queryClient';

async function openCache(userId = 'user-1') {
  const queryClient = createQueryClient();
  return { queryClient, ...(await openPersistedCache(queryClient, userId)) };
}

function flushWrites() {
  return jest.advanceTimersByTimeAsync(2 * CACHE_WRITE_INTERVAL_MS);
}

async function restoreQueryClient(userId) {
  await flushWrites();
  return (await openCache(userId)).queryClient;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-05-13T03:00:00Z') });
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

test('a cache that is years old is restored', async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['balance'], { remaining_days: 10 });
  await flushWrites();
  jest.setSystemTime(new Date('2030-01-01T00:00:00Z'));

  expect((await restoreQueryClient()).getQueryData(['balance'])).toEqual({ remaining_days: 10 });
});

test("another user's cache is not restored", async () => {
  const { queryClient } = await openCache('user-1');
  queryClient.setQueryData(['balance'], { remaining_days: 10 });

  expect((await restoreQueryClient('user-2')).getQueryData(['balance'])).toBeUndefined();
});

test('data whose refetch failed is restored without the error', async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['balance'], { remaining_days: 10 });
  await queryClient.prefetchQuery({
    queryKey: ['balance'],
    queryFn: () => Promise.reject(new Error('Network Error')),
    staleTime: 0,
  });

  expect((await restoreQueryClient()).getQueryState(['balance'])).toMatchObject({
    data: { remaining_days: 10 },
    error: null,
    errorUpdateCount: 1,
  });
});

test('a transient query is not stored', async () => {
  const { queryClient } = await openCache();
  await queryClient.prefetchQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['breaks'],
    queryFn: () => [],
  });

  expect((await restoreQueryClient()).getQueryData(['breaks'])).toBeUndefined();
});

test("past Android's row size, the years fetched longest ago are dropped", async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['balance'], { remaining_days: 10 }, { updatedAt: 1 });
  for (const year of [2025, 2026, 2027]) {
    queryClient.setQueryData(['notes', year], ['休'.repeat(300_000)], { updatedAt: year });
  }

  const restoredQueries = (await restoreQueryClient()).getQueryCache().getAll();

  expect(restoredQueries.map((query) => query.queryKey)).toEqual([
    ['balance'],
    ['notes', 2027],
    ['notes', 2026],
  ]);
});

test('removal discards a throttled write', async () => {
  const { queryClient, remove } = await openCache();
  queryClient.setQueryData(['balance'], { remaining_days: 10 });
  queryClient.setQueryData(['balance'], { remaining_days: 9 });

  await remove();
  await flushWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
