import { runOnce } from 'graphile-worker';
import { expect, vi } from 'vitest';
import { jobs, QUEUED_JOB_NAMES } from '../../src/jobs/jobs.js';
import { buildWorkerOptions } from '../../src/jobs/worker.js';
import { server } from './testServer.js';

const JOB_UNLOCK_TIMEOUT_MS = 10_000;

/** The worker records a failure after it returns, and a job that is still locked cannot run. */
function waitUntilJobsAreUnlocked({ lockedAfter }) {
  return vi.waitFor(async () => {
    const { rows } = await server.dependencies.db.query(
      'SELECT id FROM graphile_worker.jobs WHERE locked_at >= $1',
      [lockedAfter],
    );
    expect(rows).toEqual([]);
  }, JOB_UNLOCK_TIMEOUT_MS);
}

/** Runs the queued jobs that are due within `afterMinutes`, retries of failed jobs included. */
export async function runQueuedJobs({ afterMinutes = 0 } = {}) {
  await server.dependencies.db.query(
    `SELECT graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at <= now() + make_interval(mins => $1)),
      run_at => now()
    )`,
    [afterMinutes],
  );
  const startTime = new Date();
  await runOnce(buildWorkerOptions(server.dependencies));
  await waitUntilJobsAreUnlocked({ lockedAfter: startTime });
}

export function retryFailedJobs() {
  return runQueuedJobs({ afterMinutes: 60 });
}

export function runScheduledJob(name) {
  return jobs.find((job) => job.name === name && job.schedule).run(server.dependencies);
}

/** Runs the cleanup of unattached files `hours` later, then the job that deletes their content. */
export async function runFileCleanupAfter({ hours }) {
  server.clock.advanceTime({ hours });
  await runScheduledJob('delete_unattached_files');
  await runQueuedJobs();
}

export function runPaymentExpiryAfter(duration) {
  server.clock.advanceTime(duration);
  return runScheduledJob('expire_pending_payments');
}

/** Counts the jobs that are waiting, running or failed, without the scheduled ones. */
export async function countQueuedJobs() {
  const { rowCount } = await server.dependencies.db.query(
    'SELECT FROM graphile_worker.jobs WHERE task_identifier = ANY($1)',
    [QUEUED_JOB_NAMES],
  );
  return rowCount;
}
