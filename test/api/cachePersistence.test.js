import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions, MAX_CACHE_LENGTH } from '../../src/api/cachePersistence';
import { endSession, startSession } from '../../src/stores/session';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function addQuery(queryClient, name, data, { meta, updatedAt } = {}) {
  queryClient.setQueryDefaults([name], { meta });
  queryClient.setQueryData([name], data, { updatedAt });
}

async function saveAndRestore(queryClient, restoringUserId = 'maya') {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(queryClient, 'maya') });
  const restoredClient = createClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(restoredClient, restoringUserId),
  });
  return restoredClient;
}

beforeEach(() =>
  startSession({ token: 'token', user: { id: 'maya' }, workspace: { id: 'bakery' } }),
);

test('writes nothing after the session has ended', async () => {
  const queryClient = createClient();
  addQuery(queryClient, 'home', { newLeadCount: 3 });
  endSession();

  await persistQueryClientSave({ queryClient, ...createPersistOptions(queryClient, 'maya') });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('restores data as stale', async () => {
  const queryClient = createClient();
  addQuery(queryClient, 'home', { newLeadCount: 3 });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['home'])).toMatchObject({
    data: { newLeadCount: 3 },
    isInvalidated: true,
  });
});

test('restores nothing for another user', async () => {
  const queryClient = createClient();
  addQuery(queryClient, 'home', { newLeadCount: 3 });

  const restoredClient = await saveAndRestore(queryClient, 'jonas');

  expect(restoredClient.getQueryData(['home'])).toBeUndefined();
});

test('keeps data whose last refetch failed', async () => {
  const queryClient = createClient();
  addQuery(queryClient, 'home', { newLeadCount: 3 });
  await queryClient.prefetchQuery({
    queryKey: ['home'],
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['home'])).toEqual({ newLeadCount: 3 });
});

test('keeps the first 50 rows of a live list, without its cursors', async () => {
  const queryClient = createClient();
  const rows = Array.from({ length: 500 }, (_, id) => ({ id }));
  const list = { value: rows, revision: 9, nextCursor: 'cursor' };
  addQuery(queryClient, 'leads', list, { meta: { live: {} } });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['leads'])).toEqual({
    value: rows.slice(0, 50),
    revision: null,
    nextCursor: null,
  });
});

test('drops the least recently fetched query beyond the size limit', async () => {
  const queryClient = createClient();
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  addQuery(queryClient, 'older', largeText, { updatedAt: 1 });
  addQuery(queryClient, 'newer', largeText, { updatedAt: 2 });

  const restoredClient = await saveAndRestore(queryClient);

  const restoredQueries = restoredClient.getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual([['newer']]);
});

test('omits a query with meta.persist false', async () => {
  const queryClient = createClient();
  addQuery(queryClient, 'search', ['nora'], { meta: { persist: false } });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['search'])).toBeUndefined();
});
