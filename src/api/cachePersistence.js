import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { createUserStorage, getUserStorageKey } from '../stores/userStorage';

// Increment when the shape of any cached response changes incompatibly.
const CACHE_VERSION = '1';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1_000;
const WRITE_INTERVAL_MS = 1_000;
const MAX_ROW_COUNT = 50;
// At most 1.2 MB as UTF-8. Android cannot read a stored value above about 2 MB.
export const MAX_CACHE_LENGTH = 400_000;

/** Drops a live query's cursors, so that it reloads once it is restored. */
function trimLiveData({ value }) {
  return {
    value: Array.isArray(value) ? value.slice(0, MAX_ROW_COUNT) : value,
    revision: null,
    nextCursor: null,
  };
}

function trimQuery({ meta, state, ...query }) {
  return {
    ...query,
    state: {
      ...state,
      data: meta?.live ? trimLiveData(state.data) : state.data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Keeps the queries on screen, then the most recently fetched ones that fit. */
function serializeCache(queryClient, { clientState, ...header }) {
  const getPriority = ({ queryHash, state }) =>
    queryClient.getQueryCache().get(queryHash)?.isActive()
      ? Number.MAX_SAFE_INTEGER
      : state.dataUpdatedAt;
  const candidates = [...clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .map(trimQuery);

  const queries = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...header, clientState: { queries, mutations: [] } });
}

function getCacheKey(userId) {
  return getUserStorageKey(userId, 'queryCache');
}

export function clearPersistedCache(userId) {
  return AsyncStorage.removeItem(getCacheKey(userId));
}

/** A query opts out of the device cache with `meta: {persist: false}`. */
export function createPersistOptions(queryClient, userId) {
  return {
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    persister: createAsyncStoragePersister({
      storage: createUserStorage(userId),
      key: getCacheKey(userId),
      throttleTime: WRITE_INTERVAL_MS,
      serialize: (cache) => serializeCache(queryClient, cache),
    }),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default would drop cached data whose last refetch failed.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
    },
  };
}
