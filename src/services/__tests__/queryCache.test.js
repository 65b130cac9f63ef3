import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryKeys } from '../../config/queryKeys';
import { createQueryClient, refetchAfterEvent } from '../queryCache';

const QUERY_KEY = queryKeys.incident('incident-1');

/** Observes a query whose fetches stay pending until the test settles them through `fetches`. */
function observeQuery(options) {
  const queryClient = createQueryClient();
  const fetches = [];
  const queryFn = () => new Promise((resolve, reject) => fetches.push({ resolve, reject }));
  new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn, ...options }).subscribe(jest.fn());

  async function refetchAndRead() {
    await refetchAfterEvent(queryClient, 'incident.updated');
    return queryClient.getQueryData(QUERY_KEY);
  }

  return { fetches, refetchAndRead };
}

describe('refetchAfterEvent', () => {
  it('waits for the fetch of a concurrent event that replaces its own', async () => {
    const { fetches, refetchAndRead } = observeQuery({ initialData: 'outdated' });
    const result = refetchAndRead();
    await waitFor(() => expect(fetches).toHaveLength(1));

    refetchAndRead();
    await waitFor(() => expect(fetches).toHaveLength(2));
    refetchAndRead();
    await waitFor(() => expect(fetches).toHaveLength(3));
    fetches[2].resolve('current');

    expect(await result).toBe('current');
  });

  it('discards a first fetch that began before the event', async () => {
    const { fetches, refetchAndRead } = observeQuery();

    const result = refetchAndRead();
    await waitFor(() => expect(fetches).toHaveLength(2));
    fetches[0].resolve('outdated');
    fetches[1].resolve('current');

    expect(await result).toBe('current');
  });

  it('resolves with the cached data in place when the refetch fails', async () => {
    const { fetches, refetchAndRead } = observeQuery({ initialData: 'outdated' });

    const result = refetchAndRead();
    await waitFor(() => expect(fetches).toHaveLength(1));
    fetches[0].reject(new Error('offline'));

    expect(await result).toBe('outdated');
  });
});

describe('a fetched list', () => {
  const PAGES = [{ items: [{ id: 'incident-1', status: 'in_progress' }] }, { items: [] }];
  const LIST_OPTIONS = {
    queryKey: queryKeys.incidents('lease-1'),
    queryFn: ({ pageParam }) => PAGES[pageParam],
    initialPageParam: 0,
    getNextPageParam: () => 1,
  };

  it('updates the cached detail of an item', async () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(QUERY_KEY, { id: 'incident-1', status: 'received' });

    await queryClient.fetchInfiniteQuery(LIST_OPTIONS);

    expect(queryClient.getQueryData(QUERY_KEY).status).toBe('in_progress');
  });

  it('leaves the details of its earlier pages when it gains a page', async () => {
    const queryClient = createQueryClient();
    await queryClient.fetchInfiniteQuery(LIST_OPTIONS);
    queryClient.setQueryData(QUERY_KEY, { id: 'incident-1', status: 'resolved' });

    await new InfiniteQueryObserver(queryClient, LIST_OPTIONS).fetchNextPage();

    expect(queryClient.getQueryData(QUERY_KEY).status).toBe('resolved');
  });

  it('caches no detail of an item that was never opened', async () => {
    const queryClient = createQueryClient();

    await queryClient.fetchInfiniteQuery(LIST_OPTIONS);

    expect(queryClient.getQueryState(QUERY_KEY)).toBeUndefined();
  });
});
