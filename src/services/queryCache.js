import { QueryCache, QueryClient } from '@tanstack/react-query';
import { RESOURCES_BY_EVENT } from '../config/queryKeys';
import { isNotAvailableError } from './apiError';

// Realtime events refetch what changes, so this only bounds staleness when the socket is down.
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
// A mutation's variables can hold a sign-in code or a signature.
const MUTATION_RETENTION_MS = 500;

/** Copies a fetched list's items over their cached details, so that both agree offline. */
function updateCachedDetails(queryClient, { queryKey: [resource, kind], state }) {
  if (kind !== 'list') return;
  // Fetching a next page leaves the earlier ones as old as they were.
  const fetchedPages = state.fetchMeta?.fetchMore ? state.data.pages.slice(-1) : state.data.pages;
  for (const item of fetchedPages.flatMap((page) => page.items)) {
    // An updater that returns undefined creates no query.
    queryClient.setQueryData([resource, 'detail', item.id], (detail) => detail && item);
  }
}

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: (_data, query) => updateCachedDetails(queryClient, query),
    }),
    defaultOptions: {
      // "always" fails a request offline instead of pausing it, so that nothing is sent later.
      mutations: { networkMode: 'always', gcTime: MUTATION_RETENTION_MS },
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT,
      },
    },
  });
  return queryClient;
}

/** A concurrent event replaces the fetches in flight, so this also waits for their replacements. */
async function waitForFetches(queryClient, predicate) {
  const queries = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  const fetches = queries.map((query) => query.promise).filter(Boolean);
  if (fetches.length === 0) return;

  await Promise.allSettled(fetches);
  await waitForFetches(queryClient, predicate);
}

function refetchMatchingQueries(queryClient, predicate) {
  // A first fetch in flight may predate the change, and invalidation alone would not restart it.
  // Both calls share one tick, so that an earlier caller never finds a cancelled query idle.
  queryClient.cancelQueries({ predicate });
  queryClient.invalidateQueries({ predicate });
  return waitForFetches(queryClient, predicate);
}

/** Refetches what `eventType` changes. Mutations call it too, since the socket can be down. */
export function refetchAfterEvent(queryClient, eventType) {
  const resources = RESOURCES_BY_EVENT[eventType] ?? [];
  return refetchMatchingQueries(queryClient, (query) => resources.includes(query.queryKey[0]));
}

/** A file never changes, so it is fetched again only after a failure. */
export function refetchAllResources(queryClient) {
  return refetchMatchingQueries(
    queryClient,
    (query) => query.queryKey[0] !== 'files' || query.state.status === 'error',
  );
}

function findCachedListItem(queryClient, { resource, id }) {
  const listQueries = queryClient.getQueryCache().findAll({ queryKey: [resource, 'list'] });
  for (const { state } of listQueries) {
    const items = state.data?.pages.flatMap((page) => page.items);
    const item = items?.find((candidate) => candidate.id === id);
    if (item) return { item, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Query options that open a detail screen at once, offline too, from a cached list's item. */
export function seedFromCachedLists(queryClient, reference) {
  return {
    initialData: () => findCachedListItem(queryClient, reference)?.item,
    initialDataUpdatedAt: () => findCachedListItem(queryClient, reference)?.updatedAt,
    refetchOnMount: 'always',
  };
}

/** Query options for a list that a screen does not show, but whose items its rows open. */
export function buildPreloadOptions(isEnabled) {
  return { enabled: isEnabled, notifyOnChangeProps: [] };
}

/** Cached data outlives a failed refetch. It is undefined once the server has withdrawn access. */
export function getVisibleData(query) {
  return isNotAvailableError(query.error) ? undefined : query.data;
}
