import { range } from 'es-toolkit/math';
import { createPersistOptions, serializeCache } from '../cachePersistence';

function buildQuery(resource, state) {
  return { queryKey: [resource], state: { status: 'success', dataUpdatedAt: 0, ...state } };
}

function persistQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

it('drops the oldest queries beyond 1.5 MB, but never Home', () => {
  // Each emoji takes four bytes, so each query takes 600 kB.
  const data = '🏠'.repeat(150_000);

  const queries = persistQueries([
    buildQuery('home', { data, dataUpdatedAt: 1 }),
    buildQuery('ledger', { data, dataUpdatedAt: 2 }),
    buildQuery('messages', { data, dataUpdatedAt: 3 }),
  ]);

  expect(queries.map((query) => query.queryKey[0])).toEqual(['home', 'messages']);
});

it('keeps the first four pages of a list', () => {
  const [query] = persistQueries([
    buildQuery('ledger', { data: { pages: range(9), pageParams: range(9) } }),
  ]);

  expect(query.state.data).toEqual({ pages: [0, 1, 2, 3], pageParams: [0, 1, 2, 3] });
});

it('keeps the data and its time after a failed refetch', () => {
  const [query] = persistQueries([
    buildQuery('home', { data: 'cached', dataUpdatedAt: 7, status: 'error', error: {} }),
  ]);

  expect(query.state).toMatchObject({
    data: 'cached',
    dataUpdatedAt: 7,
    status: 'success',
    error: null,
  });
});

it.each([403, 404])('leaves out a record whose refetch answered %i', (status) => {
  const { shouldDehydrateQuery } = createPersistOptions(null).dehydrateOptions;
  const query = buildQuery('documents', { data: 'cached', status: 'error', error: { status } });

  expect(shouldDehydrateQuery(query)).toBe(false);
});
