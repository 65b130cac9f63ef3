import { onTestFinished } from 'vitest';
import { queryColumn, sql } from '../../src/db/queries.js';
import { server } from './testServer.js';
import { waitUntil } from './waitUntil.js';

/** Blocks each query on `tableName`, which holds a request or a job in progress. */
export async function lockTable(tableName) {
  const { db } = server.dependencies;
  const transaction = await db.connect();
  onTestFinished(() => transaction.release(true));
  await transaction.query(`BEGIN; LOCK TABLE ${tableName}`);

  async function findBlockedBackendId() {
    const [backendId] = await queryColumn(
      db,
      sql`
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND ${transaction.processID} = ANY(pg_blocking_pids(pid))`,
    );
    return backendId;
  }

  return {
    waitForBlockedQuery: () => waitUntil(findBlockedBackendId),
    release: () => transaction.query('ROLLBACK'),
  };
}
