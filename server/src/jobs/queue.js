import { executeStatement, sql } from '../db/queries.js';

// The worker runs the lowest number first.
const DEFAULT_PRIORITY = 0;
const BULK_PRIORITY = 1;
const MIN_BULK_JOB_COUNT = 100;

/**
 * Queues the job `name` with `transaction`. A job that throws or lasts over a minute runs again,
 * so it must be safe to repeat. `payload` holds ids only, so that the queue keeps no personal data.
 */
export function enqueueJob(transaction, { name, payload }) {
  return enqueueJobs(transaction, { name, payloads: [payload] });
}

/** Queues the job `name` once per payload, in one statement. */
export async function enqueueJobs(transaction, { name, payloads, maxAttemptCount }) {
  if (payloads.length === 0) return;

  // Without a lower priority, the push for a reply would wait behind thousands of reminders.
  const priority = payloads.length >= MIN_BULK_JOB_COUNT ? BULK_PRIORITY : DEFAULT_PRIORITY;
  const specs = payloads.map((payload) => ({
    identifier: name,
    payload,
    max_attempts: maxAttemptCount,
    priority,
  }));
  await executeStatement(
    transaction,
    sql`
      SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
        SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})
      ))`,
  );
}
