import DataLoader from 'dataloader';
import { mapValues, memoize } from 'es-toolkit';
import { join, raw } from 'sql-template-tag';
import { queryRows, sql } from './queries.js';

// A batch runs on one connection, so a larger one would leave PostgreSQL's other cores idle.
const MAX_BATCH_SIZE = 8;

const LOADER_OPTIONS = {
  cache: false,
  maxBatchSize: MAX_BATCH_SIZE,
  // Collects the calls of one event loop iteration, so a call never waits for a later request.
  batchScheduleFn: setImmediate,
};

/**
 * Returns `(db, parameters) => rows` for a frequent SELECT. Concurrent calls share one statement,
 * which runs the query once per call: its round trip and start-up cost more than its rows.
 *
 * @param {Record<string, string>} parameterTypes The SQL type of each parameter. A value that is
 *   invalid for its type fails the whole batch, so validate it first.
 * @param {(parameters: object) => object} buildQuery Called once, with an SQL expression for each
 *   parameter. An undefined parameter is NULL.
 */
export function createBatchedQuery(parameterTypes, buildQuery) {
  const names = Object.keys(parameterTypes);
  const query = buildQuery(mapValues(parameterTypes, (_type, name) => raw(`batch."${name}"`)));
  const columns = join(names.map((name) => raw(`"${name}"`)));

  async function runBatch(db, calls) {
    const arrays = names.map(
      (name) => sql`${calls.map((call) => call[name])}::${raw(parameterTypes[name])}[]`,
    );
    // OFFSET 0 keeps the plan that the query has on its own.
    const rows = await queryRows(
      db,
      sql`
        SELECT batch.call_number, result.*
        FROM unnest(${join(arrays)}) WITH ORDINALITY AS batch (${columns}, call_number)
        CROSS JOIN LATERAL (${query} OFFSET 0) AS result`,
    );

    const rowsByCall = calls.map(() => []);
    for (const { callNumber, ...row } of rows) rowsByCall[callNumber - 1].push(row);
    return rowsByCall;
  }

  const getLoader = memoize(
    (db) => new DataLoader((calls) => runBatch(db, calls), LOADER_OPTIONS),
    { cache: new WeakMap() },
  );
  return (db, parameters) => getLoader(db).load(parameters);
}

/** Like `createBatchedQuery`, but the function resolves to the first row, or null. */
export function createBatchedRowQuery(parameterTypes, buildQuery) {
  const selectRows = createBatchedQuery(parameterTypes, buildQuery);
  return async (db, parameters) => {
    const rows = await selectRows(db, parameters);
    return rows[0] ?? null;
  };
}
