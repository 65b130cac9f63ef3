import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { orderBy } from 'es-toolkit/array';
import { getVisibleData } from './queryCache';

/** Raise it when a cached response changes shape. Phones then drop their cache and refetch. */
const CACHE_VERSION = '1';
// Android cannot read an AsyncStorage value over 2 MB.
const MAX_CACHE_BYTES = 1_500_000;
const MAX_CACHED_PAGE_COUNT = 4;
const ESSENTIAL_RESOURCES = ['account', 'home'];

function isEssential(query) {
  return ESSENTIAL_RESOURCES.includes(query.queryKey[0]);
}

function trimPages(data) {
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  };
}

/** Keeps the last good data and its time, without the error of a later refetch. */
function prepareQuery(query) {
  const data = trimPages(query.state.data);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the essential queries, then the most recent ones that fit in MAX_CACHE_BYTES. */
export function serializeCache(persistedClient) {
  const candidates = orderBy(
    persistedClient.clientState.queries.map(prepareQuery),
    [isEssential, (query) => query.state.dataUpdatedAt],
    ['desc', 'desc'],
  );

  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

function shouldPersistQuery(query) {
  return getVisibleData(query.state) !== undefined && query.queryKey[0] !== 'files';
}

export function createPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'palier.cache',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
