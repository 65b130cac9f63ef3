import { subSeconds } from 'date-fns/subSeconds';
import { executeStatement, sql } from '../db/queries.js';

const JOB_LOCK_TIMEOUT_SECONDS = 60;

/**
 * Unlocks the jobs of each worker that has held one of `jobNames` past the timeout.
 * graphile-worker keeps the jobs of a killed process locked for four hours.
 */
export function unlockAbandonedJobs({ db, clock }, { jobNames }) {
  const lockedBefore = subSeconds(clock.getCurrentTime(), JOB_LOCK_TIMEOUT_SECONDS);
  return executeStatement(
    db,
    sql`
      SELECT graphile_worker.force_unlock_workers(ARRAY(
        SELECT locked_by FROM graphile_worker.jobs
        WHERE locked_at < ${lockedBefore} AND task_identifier = ANY(${jobNames})
      ))`,
  );
}
