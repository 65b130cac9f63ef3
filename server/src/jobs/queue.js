import { executeStatement, sql } from '../db/queries.js';

/**
 * Queues the job `name` with `transaction`. A job that throws is retried with backoff, so it must
 * be safe to repeat. `payload` holds ids only, so that the queue keeps no personal data.
 * A queued job with the same `deduplicationKey` is replaced and keeps its run time.
 */
export function enqueueJob(transaction, { name, payload, delayMinutes = 0, deduplicationKey }) {
  return executeStatement(
    transaction,
    sql`
      SELECT 1 FROM graphile_worker.add_job(
        ${name},
        ${payload}::json,
        run_at => now() + make_interval(mins => ${delayMinutes}),
        job_key => ${deduplicationKey},
        job_key_mode => 'preserve_run_at'
      )`,
  );
}
